import { StyleSheet, View } from "react-native";
import type { AlertResponse } from "@/api/generated";
import { Text } from "@/components";
import { formatDateTime } from "@/lib/dates";
import { joinFacts } from "@/lib/text";
import { formatZoneTitle } from "@/lib/zones";
import { spacing } from "@/theme";
import { AlertStatusBadge } from "../AlertStatusBadge";
import { formatAlertTitle, preventLineBreaks } from "../alertText";

export function AlertSummary({ alert }: { alert: AlertResponse }) {
  const zone = formatZoneTitle(alert.zone);
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {formatAlertTitle(alert)}
        </Text>
        <AlertStatusBadge status={alert.status} />
      </View>
      <Text variant="secondary" tone="muted">
        {joinFacts(alert.city, zone, preventLineBreaks(formatDateTime(alert.reportedAt)))}
      </Text>
      {alert.description ? (
        <Text tone="secondary" selectable style={styles.description}>
          “{alert.description}”
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  description: { marginTop: spacing.md },
});
