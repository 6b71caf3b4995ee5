import { router } from "expo-router";
import { type PressableProps, StyleSheet, View } from "react-native";
import type { AlertResponse } from "@/api/generated";
import { Dot, SpringPressable, Text } from "@/components";
import { formatShortDate } from "@/lib/dates";
import { spacing } from "@/theme";
import { AlertStatusBadge } from "./AlertStatusBadge";
import { AlertThumbnail } from "./AlertThumbnail";
import { STATUS_DISPLAYS } from "./alertStatuses";
import { formatAlertLocation, formatAlertTitle } from "./alertText";

type Props = Pick<PressableProps, "disabled" | "accessibilityActions" | "onAccessibilityAction"> & {
  alert: AlertResponse;
  /** Defaults to the report's date. Under a day heading, pass its time instead. */
  timeLabel?: string;
  /** Defaults to the report's city and zone. */
  location?: string;
};

export function AlertRow({
  alert,
  timeLabel = formatShortDate(alert.reportedAt),
  location = formatAlertLocation(alert),
  ...pressableProps
}: Props) {
  const title = formatAlertTitle(alert);
  const facts = [title, location, timeLabel, STATUS_DISPLAYS[alert.status].label];

  return (
    <SpringPressable
      aria-label={(alert.read ? facts : ["Unread", ...facts]).join(", ")}
      onPress={() => router.navigate(`/alerts/${alert.id}`)}
      isDimmedWhenDisabled={false}
      style={styles.row}
      {...pressableProps}
    >
      <AlertThumbnail path={alert.thumbnailUrl} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant={alert.read ? "body" : "bodyStrong"} numberOfLines={2} style={styles.text}>
            {title}
          </Text>
          {!alert.read && <Dot />}
          <Text variant="secondary" tone="muted">
            {timeLabel}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" tone="muted" numberOfLines={2} style={styles.text}>
            {location}
          </Text>
          <AlertStatusBadge status={alert.status} />
        </View>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
