import { StyleSheet, View } from "react-native";
import type { HotspotTrend } from "@/api/generated";
import { BarChart, Card, Text } from "@/components";
import { formatDateRange, formatShortDate } from "@/lib/dates";
import { colors, spacing } from "@/theme";
import { describeTrend } from "../hotspotText";
import { getTrendBars } from "./trendBars";

type Props = { trend: HotspotTrend; isIncreasing: boolean };

export function TrendCard({ trend, isIncreasing }: Props) {
  const { unit, values, recentBarCount } = getTrendBars(trend.dailyCounts);
  const axisLabels = [
    formatShortDate(trend.firstDay),
    `Reports a ${unit}`,
    formatShortDate(trend.lastDay),
  ];

  return (
    <Card label="Trend">
      <Text>{describeTrend(trend)}</Text>
      <View style={styles.chart}>
        <BarChart
          values={values}
          label={`Reports a ${unit}, ${formatDateRange(trend.firstDay, trend.lastDay)}`}
          highlightCount={recentBarCount}
          height={56}
          color={isIncreasing ? colors.danger : colors.accent}
        />
      </View>
      <View aria-hidden style={styles.axis}>
        {axisLabels.map((label) => (
          <Text key={label} variant="caption" tone="muted">
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.md, marginBottom: spacing.sm },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
