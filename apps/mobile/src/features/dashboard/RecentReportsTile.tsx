import { router } from "expo-router";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { DashboardResponse } from "@/api/generated";
import { BarChart, Card, ChangeIndicator, Text } from "@/components";
import { IndiaThumbnail } from "@/features/map/IndiaThumbnail";
import { formatCompactNumber, formatNumber } from "@/lib/numbers";
import { formatCount } from "@/lib/text";
import { formatZone } from "@/lib/zones";
import { spacing } from "@/theme";

const HIGHLIGHTED_DAY_COUNT = 7;
const MAP_HEIGHT_PER_WINDOW_WIDTH = 0.33;
const MAX_MAP_HEIGHT = 132;

type Props = { dashboard: DashboardResponse };

function describeTile({ recentAlertCount, previousAlertCount, zones }: DashboardResponse): string {
  const highRiskZones = zones.filter(({ riskLevel }) => riskLevel === "high");
  return [
    `${formatCount(recentAlertCount, "counterfeit report")} in the last 30 days`,
    `${formatNumber(previousAlertCount)} in the previous 30 days`,
    ...highRiskZones.map(({ zone }) => `high risk in ${formatZone(zone)}`),
  ].join(", ");
}

export function RecentReportsTile({ dashboard }: Props) {
  const { width } = useWindowDimensions();
  const params = {
    type: "counterfeit",
    from: dashboard.recentFrom,
    to: dashboard.recentTo,
    hideDismissed: "false",
  };

  return (
    <Card
      label={"Counterfeit reports · 30\u00a0days"}
      accessibilityLabel={describeTile(dashboard)}
      onPress={() => router.navigate({ pathname: "/reports", params })}
    >
      <View style={styles.row}>
        <View style={styles.figures}>
          <View>
            <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
              {formatCompactNumber(dashboard.recentAlertCount)}
            </Text>
            <RecentChange dashboard={dashboard} />
          </View>
          <BarChart
            values={dashboard.dailyAlertCounts}
            highlightCount={HIGHLIGHTED_DAY_COUNT}
            label="Reports on each of the last 30 days"
          />
        </View>
        <IndiaThumbnail
          zones={dashboard.zones}
          height={Math.min(width * MAP_HEIGHT_PER_WINDOW_WIDTH, MAX_MAP_HEIGHT)}
        />
      </View>
    </Card>
  );
}

function RecentChange({ dashboard: { recentAlertCount, previousAlertCount } }: Props) {
  if (previousAlertCount === 0) {
    return (
      <Text variant="secondary" tone="muted">
        {recentAlertCount === 0 ? "No fakes reported" : "None in the previous 30 days"}
      </Text>
    );
  }
  return (
    <ChangeIndicator
      percent={(recentAlertCount / previousAlertCount - 1) * 100}
      suffix="on the previous 30 days"
      isIncreaseGood={false}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  figures: { flex: 1, justifyContent: "space-between", gap: spacing.sm },
});
