import { StyleSheet, View } from "react-native";
import type { OfferResponse, OfferStatus } from "@/api/generated";
import { Badge, Card, KeyValueRow, RowGroup, Text } from "@/components";
import { formatDateTime } from "@/lib/dates";
import { spacing } from "@/theme";
import { ConsumerPreview } from "./ConsumerPreview";
import { STATUS_DISPLAYS } from "./offerStatus";
import { formatZones } from "./offerText";
import { TimeRemaining } from "./TimeRemaining";

const VISIBILITY_TEXTS: Record<OfferStatus, string> = {
  draft: "Only your team can see this",
  scheduled: "Consumers will see this when it starts",
  live: "Consumers can see this now",
  expired: "Consumers no longer see this",
  withdrawn: "Consumers no longer see this",
};

export function OfferDetails({ offer, now }: { offer: OfferResponse; now: number }) {
  const timestamps = [
    { label: "Starts", instant: offer.startsAt },
    { label: "Ends", instant: offer.endsAt },
    { label: "Published", instant: offer.publishedAt },
    { label: "Withdrawn on", instant: offer.withdrawnAt },
  ];

  return (
    <>
      <View style={styles.statusRow}>
        <Text variant="secondary" tone="muted" style={styles.visibility}>
          {VISIBILITY_TEXTS[offer.status]}
        </Text>
        <Badge {...STATUS_DISPLAYS[offer.status]} />
      </View>
      <ConsumerPreview {...offer} />
      {offer.status === "live" && (
        <Card>
          <TimeRemaining offer={offer} now={now} />
        </Card>
      )}
      <Card padding="horizontal">
        <RowGroup>
          <KeyValueRow label="Zones" value={formatZones(offer.zones)} />
          {timestamps.map(
            ({ label, instant }) =>
              instant && (
                <KeyValueRow key={label} label={label} value={formatDateTime(instant, now)} />
              ),
          )}
        </RowGroup>
      </Card>
      <Text variant="secondary" tone="muted" align="center">
        Times are in India time.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  visibility: { flex: 1 },
});
