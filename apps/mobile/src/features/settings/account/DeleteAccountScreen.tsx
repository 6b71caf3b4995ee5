import { router } from "expo-router";
import { invalidateTags, QueryView, useIsOffline } from "@/api";
import { deleteAccount } from "@/api/generated";
import { Button, Card, IconTile, ListRow, Notice, RowGroup, SkeletonList } from "@/components";
import { endSession, useSession } from "@/features/session";
import { SettingsPage } from "../SettingsPage";
import { useTeamMembers } from "../team/useTeamMembers";
import { useConfirmation } from "../useConfirmation";

export function DeleteAccountScreen() {
  const { user, member, brand } = useSession();
  const isOffline = useIsOffline();
  const members = useTeamMembers();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const otherMembers = members.items?.filter(({ id }) => id !== member.id);
  const isSoleMember = otherMembers?.length === 0;
  const needsSuccessor =
    !isSoleMember && !members.hasNextPage && otherMembers?.every(({ role }) => role !== "admin");

  async function deleteOwnAccount() {
    try {
      await deleteAccount({ body: { brandName: isSoleMember ? brand.name : null } });
    } catch (error) {
      void invalidateTags("members", "auth");
      throw error;
    }
    endSession();
  }

  function confirmDeletion() {
    requestConfirmation({
      title: isSoleMember ? "Delete your account and brand?" : "Delete your account?",
      message: "You can’t undo this.",
      confirmLabel: "Delete",
      successMessage: "Account deleted",
      confirmationText: isSoleMember ? brand.name : undefined,
      isDestructive: true,
      runAction: deleteOwnAccount,
    });
  }

  return (
    <SettingsPage
      title="Delete account"
      query={members}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          onPress={confirmDeletion}
          isDisabled={isOffline || !otherMembers || needsSuccessor}
          isFlexible
        />
      }
    >
      <QueryView
        query={members}
        skeleton={<SkeletonList rowCount={2} leadingSize={40} />}
        errorTitle="Couldn’t check your team"
      >
        {() => (
          <>
            {needsSuccessor && (
              <Notice
                tone="warning"
                title="You’re the only admin"
                message="Make someone else an admin, or remove the other members, before you go."
                action={{ label: "Open Team", onPress: () => router.navigate("/settings/team") }}
              />
            )}
            <Card label="What happens" labelTone="danger" padding="horizontal">
              <RowGroup>
                <ListRow
                  leading={<IconTile icon="person-outline" tone="danger" />}
                  title="Your account is erased"
                  subtitle={`${user.email} is signed out on every phone.`}
                  subtitleLines={0}
                />
                <ListRow
                  leading={
                    <IconTile icon="business-outline" tone={isSoleMember ? "danger" : "accent"} />
                  }
                  title={isSoleMember ? "Your brand is erased too" : "Your brand stays"}
                  subtitle={
                    isSoleMember
                      ? `You’re the only member of ${brand.name}. Its files, counterfeit reports, offers, consumers and API keys go with you. Download what you need first.`
                      : `The rest of the team keeps ${brand.name} and all its records.`
                  }
                  subtitleLines={0}
                />
              </RowGroup>
            </Card>
          </>
        )}
      </QueryView>
      {confirmationDialog}
    </SettingsPage>
  );
}
