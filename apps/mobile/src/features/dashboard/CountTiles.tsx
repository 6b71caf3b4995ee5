import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { DashboardResponse, EndingOffers } from "@/api/generated";
import { StatTile } from "@/components";
import { formatUnreadCount } from "@/features/alerts/alertText";
import { formatDayDistance, formatTimeAgo } from "@/lib/dates";
import { formatNumber } from "@/lib/numbers";
import { useNow } from "@/lib/useNow";
import { spacing } from "@/theme";

function describeEndingOffers({ endsAt, offerCount }: EndingOffers, now: number): string {
  const presentVerb = offerCount === 1 ? "ends" : "end";
  // An offline copy can outlast the offers that it counts.
  const verb = Date.parse(endsAt) <= now ? "ended" : presentVerb;
  return `${formatNumber(offerCount)} ${verb} ${formatDayDistance(endsAt, now)}`;
}

export function CountTiles({ dashboard }: { dashboard: DashboardResponse }) {
  const now = useNow();
  const { latestUnreadAt, endingOffers } = dashboard;

  return (
    <View style={styles.row}>
      <StatTile
        label="Unread alerts"
        icon="notifications-outline"
        value={formatUnreadCount(dashboard.unreadAlertCount)}
        caption={latestUnreadAt ? `Latest ${formatTimeAgo(latestUnreadAt, now)}` : "All caught up"}
        onPress={() => router.navigate("/alerts")}
      />
      <StatTile
        label="Active offers"
        icon="pricetag-outline"
        value={formatNumber(dashboard.activeOfferCount)}
        caption={endingOffers ? describeEndingOffers(endingOffers, now) : "None live now"}
        onPress={() => router.navigate("/offers")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: spacing.md } });
