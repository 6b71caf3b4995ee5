import type { CounterfeitSummary, ReportType, SalesSlice, SalesSummary } from "@/api/generated";
import { formatDateRange } from "@/lib/dates";
import { roundDecimal } from "@/lib/decimals";
import { countRangeDays, formatShortPeriod, type Period, shiftPeriod } from "@/lib/periods";
import { formatCount } from "@/lib/text";

export type Report = SalesSummary | CounterfeitSummary;

export const REPORT_TYPE_LABELS: Record<ReportType, string> = {
  sales: "Sales",
  counterfeit: "Counterfeit",
};

export function hasData(report: Report): boolean {
  return Number(report.total) > 0;
}

/** Adds slices up. Their values have two decimal places, and are added as whole paise. */
export function sumSlices(slices: SalesSlice[]) {
  const paise = slices.reduce((sum, { value }) => sum + BigInt(value.replace(".", "")), 0n);
  return {
    value: roundDecimal(String(paise), 2, 2),
    share: slices.reduce((sum, { share }) => sum + share, 0),
    recordCount: slices.reduce((sum, { recordCount }) => sum + recordCount, 0),
  };
}

/** "on Q2". It has to fit inside the donut, so a custom range has no dates. */
export function formatComparisonSuffix(period: Period): string {
  return period.kind === "custom" ? "" : `on ${formatShortPeriod(shiftPeriod(period, -1))}`;
}

/** Names the dates behind the change, unless they are a whole month, quarter or half-year. */
export function describeComparison({ comparison }: Report, period: Period): string | null {
  if (!comparison) return null;
  const dates = formatDateRange(comparison.from, comparison.to);
  if (comparison.isPartial) {
    return `${formatCount(countRangeDays(comparison), "day")} so far, compared with ${dates}`;
  }
  return period.kind === "custom" ? `Compared with ${dates}` : null;
}
