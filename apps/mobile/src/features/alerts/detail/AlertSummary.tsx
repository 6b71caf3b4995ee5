import { StyleSheet, View } from "react-native";
import type { AlertResponse } from "@/api/generated";
import { Text } from "@/components";
import { formatDateTime } from "@/lib/dates";
import { joinFacts, preventLineBreaks } from "@/lib/text";
import { formatZoneTitle } from "@/lib/zones";
import { spacing } from "@/theme";
import { AlertStatusBadge } from "../AlertStatusBadge";
import { formatAlertTitle } from "../alertText";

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
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  title: { flexGrow: 1, maxWidth: "100%" },
  description: { marginTop: spacing.md },
});
