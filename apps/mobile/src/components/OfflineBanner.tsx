import { StyleSheet, View } from "react-native";
import { formatShortDate, formatTime } from "@/lib/dates";
import { countDaysBetween } from "@/lib/indiaTime";
import { spacing, tones } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

function formatCopyTime(updatedAt: number): string {
  const time = formatTime(updatedAt);
  const isToday = countDaysBetween(updatedAt, Date.now()) === 0;
  return isToday ? time : `${formatShortDate(updatedAt)}, ${time}`;
}

type Props = {
  /** When the data on screen was fetched, in epoch milliseconds. */
  updatedAt?: number;
};

export function OfflineBanner({ updatedAt }: Props) {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text variant="secondaryStrong" tone="warning" style={styles.text}>
        {updatedAt
          ? `You’re offline. This is a copy from ${formatCopyTime(updatedAt)}.`
          : "You’re offline."}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.background,
  },
  text: { flex: 1 },
});
