import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ChangeIndicator, Skeleton, SkeletonGroup, Text } from "@/components";
import { formatCompactMoney, formatMoney } from "@/lib/money";
import { formatCompactNumber } from "@/lib/numbers";
import { opacities, radii, spacing } from "@/theme";
import { describeComparison, formatComparisonSuffix, type Report } from "../reportText";
import type { ReportSelection } from "../selection";
import type { SliceTarget } from "../useReportNavigation";
import { buildChartData } from "./chartData";
import { DONUT_INNER_RADIUS, DONUT_RADIUS, Donut } from "./Donut";
import { Legend } from "./Legend";

// Above this font scale the total no longer fits in the donut's hole, and goes below the donut.
const MAX_INSET_FONT_SCALE = 1.15;
const MAX_TITLE_LENGTH = 9;
const SKELETON_ROW_WIDTHS = ["100%", "92%", "96%", "88%"] as const;

type Props = {
  report: Report;
  selection: ReportSelection;
  /** The figures are those of the previous filter. */
  isStale: boolean;
  onOpenSlice: (target: SliceTarget) => void;
};

export function ReportChart({ report, selection, isStale, onOpenSlice }: Props) {
  const data = useMemo(() => buildChartData(report), [report]);
  const isTotalInset = useWindowDimensions().fontScale <= MAX_INSET_FONT_SCALE;
  const comparisonNote = describeComparison(report, selection.period);

  return (
    <View aria-busy={isStale} style={[styles.chart, isStale && styles.stale]}>
      <View style={styles.donut}>
        <Donut sectors={data.sectors} onOpenSlice={onOpenSlice} />
        <View style={isTotalInset && styles.insetTotal}>
          <Total report={report} selection={selection} />
        </View>
      </View>
      {comparisonNote && (
        <Text variant="secondary" tone="muted" align="center">
          {comparisonNote}
        </Text>
      )}
      <Legend
        data={data}
        totalText={report.type === "sales" ? formatMoney(report.total) : undefined}
        onOpenSlice={onOpenSlice}
      />
    </View>
  );
}

function Total({ report, selection }: Pick<Props, "report" | "selection">) {
  const isSales = report.type === "sales";
  const total = isSales ? formatCompactMoney(report.total) : formatCompactNumber(report.total);
  const countLabel = selection.hideDismissed ? "Not dismissed" : "Total reports";
  return (
    <>
      <Text variant="secondary" tone="muted" align="center">
        {isSales ? "Total sales" : countLabel}
      </Text>
      <Text variant={total.length > MAX_TITLE_LENGTH ? "heading" : "title"} align="center">
        {total}
      </Text>
      {report.comparison && (
        <ChangeIndicator
          percent={report.comparison.changePercent}
          suffix={formatComparisonSuffix(selection.period)}
          isIncreaseGood={isSales}
          align="center"
        />
      )}
    </>
  );
}

export function ReportChartSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.donut}>
        <Skeleton width={DONUT_RADIUS * 2} height={DONUT_RADIUS * 2} radius={radii.pill} />
      </View>
      {SKELETON_ROW_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={spacing.lg} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  stale: { opacity: opacities.disabled },
  donut: { alignItems: "center", justifyContent: "center" },
  insetTotal: {
    position: "absolute",
    width: DONUT_INNER_RADIUS * 2 - spacing.sm,
    pointerEvents: "none",
  },
  skeleton: { gap: spacing.xl, paddingBottom: spacing.xl },
});
