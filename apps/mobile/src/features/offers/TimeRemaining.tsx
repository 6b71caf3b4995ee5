import { StyleSheet, View } from "react-native";
import type { OfferResponse } from "@/api/generated";
import { ProgressBar, Text } from "@/components";
import { spacing } from "@/theme";
import { formatTimeRemaining } from "./offerText";

export function TimeRemaining({ offer, now }: { offer: OfferResponse; now: number }) {
  const start = Date.parse(offer.startsAt);
  const elapsedFraction = (now - start) / (Date.parse(offer.endsAt) - start);
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar progress={elapsedFraction} label="Time elapsed" />
      </View>
      <Text variant="secondaryStrong" tone="secondary">
        {formatTimeRemaining(offer.endsAt, now)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  bar: { flex: 1 },
});
