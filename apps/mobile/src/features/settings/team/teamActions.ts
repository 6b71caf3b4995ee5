import { ignoreNotFound, invalidateTags } from "@/api";
import {
  changeMemberRole,
  createInvitation,
  type InvitationResponse,
  type MemberResponse,
  removeMember,
  revokeInvitation,
} from "@/api/generated";
import type { IconName } from "@/components";
import { endSession } from "@/features/session";
import { ROLE_DISPLAYS } from "../roles";
import type { Confirmation } from "../useConfirmation";

export type TeamAction = Confirmation & { label: string; icon: IconName };

const refreshTeam = () => invalidateTags("members", "auth");

export function listMemberActions(member: MemberResponse, isSelf: boolean): TeamAction[] {
  const path = { member_id: member.id };
  const role = member.role === "admin" ? "analyst" : "admin";
  const roleChange: TeamAction = {
    label: `Make ${role}`,
    icon: "swap-horizontal-outline",
    title: `Make ${isSelf ? "yourself" : "this member"} an ${role}?`,
    message: `${member.email} becomes an ${role}. ${ROLE_DISPLAYS[role].summary}`,
    confirmLabel: `Make ${role}`,
    successMessage: "Role changed",
    runAction: () => changeMemberRole({ path, body: { role } }).then(refreshTeam),
  };
  const removal: TeamAction = isSelf
    ? {
        label: "Leave the team",
        icon: "exit-outline",
        title: "Leave the team?",
        message: "You’ll be signed out, and will need a new invitation to come back.",
        confirmLabel: "Leave",
        successMessage: "You left the team",
        isDestructive: true,
        runAction: () => removeMember({ path }).then(endSession),
      }
    : {
        label: "Remove from team",
        icon: "person-remove-outline",
        title: "Remove this member?",
        message: `${member.email} is signed out at once and loses access to your brand.`,
        confirmLabel: "Remove",
        successMessage: "Member removed",
        isDestructive: true,
        runAction: () => removeMember({ path }).catch(ignoreNotFound).then(refreshTeam),
      };
  return [roleChange, removal];
}

export function listInvitationActions({ id, email, role }: InvitationResponse): TeamAction[] {
  return [
    {
      label: "Send again",
      icon: "mail-outline",
      title: "Send the invitation again?",
      message: `${email} gets a new email and another 7 days to accept.`,
      confirmLabel: "Send",
      successMessage: "Invitation sent",
      runAction: () => createInvitation({ body: { email, role } }).then(refreshTeam),
    },
    {
      label: "Revoke invitation",
      icon: "close-circle-outline",
      title: "Revoke this invitation?",
      message: `${email} will no longer be able to join.`,
      confirmLabel: "Revoke",
      successMessage: "Invitation revoked",
      isDestructive: true,
      runAction: () => revokeInvitation({ path: { invitation_id: id } }).then(refreshTeam),
    },
  ];
}
