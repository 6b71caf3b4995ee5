import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { OfferResponse } from "@/api/generated";
import { Badge, Card, Text } from "@/components";
import { joinFacts } from "@/lib/text";
import { spacing } from "@/theme";
import { OfferCover } from "./OfferCover";
import { STATUS_DISPLAYS } from "./offerStatus";
import { describeSchedule, formatZones } from "./offerText";
import { TimeRemaining } from "./TimeRemaining";

export function OfferCard({ offer, now }: { offer: OfferResponse; now: number }) {
  const statusDisplay = STATUS_DISPLAYS[offer.status];
  const facts = joinFacts(formatZones(offer.zones), describeSchedule(offer, now));
  return (
    <Card
      padding="none"
      accessibilityLabel={[offer.title, offer.discountText, statusDisplay.label, facts].join(", ")}
      onPress={() => router.navigate(`/offers/${offer.id}`)}
      style={styles.card}
    >
      <OfferCover imageId={offer.imageId} discountText={offer.discountText} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {offer.title}
          </Text>
          <Badge {...statusDisplay} />
        </View>
        <Text variant="secondary" tone="muted">
          {facts}
        </Text>
        {offer.status === "live" && <TimeRemaining offer={offer} now={now} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  title: { flex: 1 },
});
