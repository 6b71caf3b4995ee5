import { StyleSheet, View } from "react-native";
import type { AlertDetailResponse } from "@/api/generated";
import { type Action, Dot, SectionHeader, Text } from "@/components";
import { useSession } from "@/features/session";
import { formatDateTime } from "@/lib/dates";
import { joinFacts, preventLineBreaks } from "@/lib/text";
import { colors, sizes, spacing, type Tone, tones } from "@/theme";
import { formatStatusChange, STATUS_DISPLAYS } from "../alertStatuses";

type Props = { alert: AlertDetailResponse; action?: Action };

/** What happened to the alert, newest first. */
export function AlertHistory({ alert, action }: Props) {
  const ownEmail = useSession().user.email;

  function formatAuthor(email: string | null) {
    return email === ownEmail ? "You" : (email ?? "A former member");
  }

  return (
    <>
      <SectionHeader title="History" action={action} />
      <View>
        {[...alert.history].reverse().map(({ id, status, note, authorEmail, createdAt }) => (
          <HistoryEntry
            key={id}
            title={status ? formatStatusChange(status) : "Note added"}
            caption={joinFacts(
              formatAuthor(authorEmail),
              preventLineBreaks(formatDateTime(createdAt)),
            )}
            tone={status ? STATUS_DISPLAYS[status].tone : "neutral"}
            note={note}
          />
        ))}
        <HistoryEntry
          title="Reported in the consumer app"
          caption={formatDateTime(alert.reportedAt)}
          tone={STATUS_DISPLAYS.new.tone}
          isLast
        />
      </View>
    </>
  );
}

type EntryProps = {
  title: string;
  caption: string;
  tone: Tone;
  note?: string | null;
  isLast?: boolean;
};

function HistoryEntry({ title, caption, tone, note, isLast }: EntryProps) {
  return (
    <View style={styles.entry}>
      <View style={styles.marker}>
        <Dot color={tones[tone].foreground} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <Text>{title}</Text>
        {note ? (
          <Text tone="secondary" selectable>
            “{note}”
          </Text>
        ) : null}
        <Text variant="secondary" tone="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spacing.md },
  marker: { alignItems: "center", gap: spacing.sm, paddingTop: spacing.sm },
  connector: { flex: 1, width: sizes.border, backgroundColor: colors.borderStrong },
  content: { flex: 1, gap: spacing.xxs },
  spaced: { paddingBottom: spacing.lg },
});
