import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { invalidateTags } from "@/api";
import type { ReceivedInvitation } from "@/api/generated";
import { acceptInvitationMutation } from "@/api/generated/@tanstack/react-query.gen";
import { Avatar, Button, Card, ListRow, Text } from "@/components";
import { formatShortDate } from "@/lib/dates";
import { spacing } from "@/theme";
import { AuthErrorNotice } from "./AuthErrorNotice";

const ROLE_SUMMARIES = {
  admin: "As an admin, you can upload files, act on reports, post offers and manage the team.",
  analyst: "As an analyst, you can see everything, receive alerts and share reports.",
};

type Props = { invitation: ReceivedInvitation; isPrimary: boolean };

export function InvitationCard({ invitation, isPrimary }: Props) {
  const acceptance = useMutation({
    ...acceptInvitationMutation(),
    onSuccess: () => invalidateTags("auth"),
  });

  return (
    <Card padding="horizontal" style={styles.card}>
      <ListRow
        leading={<Avatar name={invitation.brandName} />}
        title={invitation.brandName}
        titleLines={2}
        subtitle={`From ${invitation.inviterEmail}`}
        subtitleLines={0}
      />
      <Text variant="secondary" tone="secondary">
        {ROLE_SUMMARIES[invitation.role]} Accept by {formatShortDate(invitation.expiresAt)}.
      </Text>
      <AuthErrorNotice error={acceptance.error} />
      <Button
        label="Accept invitation"
        accessibilityLabel={`Accept invitation from ${invitation.brandName}`}
        variant={isPrimary ? "primary" : "outlined"}
        isBusy={acceptance.isPending}
        onPress={() => acceptance.mutate({ path: { invitation_id: invitation.id } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
