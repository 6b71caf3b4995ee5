import { StyleSheet, View } from "react-native";
import type { HotspotDetailResponse } from "@/api/generated";
import { Badge, SectionHeader, StatTile, Text } from "@/components";
import { MiniMap } from "@/features/map/MiniMap";
import { formatDateRange } from "@/lib/dates";
import { formatNumber } from "@/lib/numbers";
import type { DateRange } from "@/lib/periods";
import { joinFacts } from "@/lib/text";
import { formatZoneTitle } from "@/lib/zones";
import { spacing } from "@/theme";
import { formatHotspotName, formatRadius, formatStatusCounts } from "../hotspotText";
import { TopValuesCard } from "./TopValuesCard";
import { TrendCard } from "./TrendCard";

export const MAP_HEIGHT = 176;

type Props = { hotspot: HotspotDetailResponse; range: DateRange };

export function HotspotOverview({ hotspot, range }: Props) {
  const name = formatHotspotName(hotspot);
  const region = hotspot.state === name ? null : hotspot.state;
  const zone = formatZoneTitle(hotspot.zone);

  return (
    <View style={styles.overview}>
      <View>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            {name}
          </Text>
          {hotspot.isIncreasing && <Badge label="Rising" tone="danger" />}
        </View>
        <Text variant="secondary" tone="muted">
          {joinFacts(region, zone, formatDateRange(range.from, range.to))}
        </Text>
      </View>
      <MiniMap
        points={hotspot.points}
        height={MAP_HEIGHT}
        label={`Map of the reports in ${name}`}
      />
      <View style={styles.tiles}>
        <StatTile label="Reports" value={formatNumber(hotspot.reportCount)} isCompact />
        <StatTile label="People" value={formatNumber(hotspot.reporterCount)} isCompact />
        <StatTile label="Radius" value={formatRadius(hotspot.radiusKm)} isCompact />
      </View>
      <TrendCard trend={hotspot.trend} isIncreasing={hotspot.isIncreasing} />
      <TopValuesCard label="Top shops" counts={hotspot.topShops} total={hotspot.reportCount} />
      <TopValuesCard
        label="Top products"
        counts={hotspot.topProducts}
        total={hotspot.reportCount}
      />
      <TopValuesCard
        label="Top batches"
        counts={hotspot.topBatches}
        total={hotspot.reportCount}
        isMono
      />
      <View>
        <SectionHeader title="Reports" />
        <Text variant="secondary" tone="muted">
          {formatStatusCounts(hotspot.statusCounts)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: spacing.sm },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  title: { flexGrow: 1, maxWidth: "100%" },
  tiles: { flexDirection: "row", gap: spacing.sm },
});
