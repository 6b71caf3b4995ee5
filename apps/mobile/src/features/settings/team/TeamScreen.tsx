import { router } from "expo-router";
import { useState } from "react";
import { invalidateTags, useCursorList, useIsOffline, usePullToRefresh } from "@/api";
import type { Role } from "@/api/generated";
import { listInvitationsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ActionSheet, Avatar, Button, IconTile, ListRow } from "@/components";
import { useIsAdmin, useSession } from "@/features/session";
import { formatDayDistance, formatShortDate } from "@/lib/dates";
import { joinFacts } from "@/lib/text";
import { ListCard } from "../ListCard";
import { ROLE_DISPLAYS } from "../roles";
import { SettingsPage } from "../SettingsPage";
import { useConfirmation } from "../useConfirmation";
import { listInvitationActions, listMemberActions, type TeamAction } from "./teamActions";
import { useTeamMembers } from "./useTeamMembers";

export function TeamScreen() {
  const ownMemberId = useSession().member.id;
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const members = useTeamMembers();
  const invitations = useCursorList(listInvitationsInfiniteOptions());
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const [menu, setMenu] = useState({ isVisible: false, title: "", actions: [] as TeamAction[] });

  function getRowProps(person: { email: string; role: Role }, fact: string, actions: TeamAction[]) {
    const openMenu = () => setMenu({ isVisible: true, title: person.email, actions });
    return {
      title: person.email,
      titleLines: 1,
      subtitle: joinFacts(ROLE_DISPLAYS[person.role].label, fact),
      onPress: isAdmin ? openMenu : undefined,
    };
  }

  return (
    <SettingsPage
      title="Team"
      query={members}
      footer={
        isAdmin && (
          <Button
            label="Invite a teammate"
            icon="person-add-outline"
            onPress={() => router.navigate("/settings/invite")}
            isDisabled={isOffline}
            isFlexible
          />
        )
      }
      {...usePullToRefresh(() => invalidateTags("members"))}
    >
      <ListCard
        list={members}
        label="Members"
        errorTitle="Couldn’t load your team"
        renderRow={(member) => {
          const isSelf = member.id === ownMemberId;
          const fact = isSelf ? "You" : `Joined ${formatShortDate(member.createdAt)}`;
          return (
            <ListRow
              leading={<Avatar name={member.email} size={36} />}
              {...getRowProps(member, fact, listMemberActions(member, isSelf))}
            />
          );
        }}
      />
      {members.items && (
        <ListCard
          list={invitations}
          label="Pending invitations"
          errorTitle="Couldn’t load invitations"
          renderRow={(invitation) => (
            <ListRow
              leading={<IconTile icon="mail-outline" tone="info" />}
              {...getRowProps(
                invitation,
                `Expires ${formatDayDistance(invitation.expiresAt)}`,
                listInvitationActions(invitation),
              )}
            />
          )}
        />
      )}
      <ActionSheet
        isVisible={menu.isVisible}
        onClose={() => setMenu({ ...menu, isVisible: false })}
        title={menu.title}
        actions={menu.actions.map((action) => ({
          ...action,
          isDisabled: isOffline,
          onPress: () => requestConfirmation(action),
        }))}
      />
      {confirmationDialog}
    </SettingsPage>
  );
}
