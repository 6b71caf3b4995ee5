import type { CounterfeitSummary, SalesSlice, SalesSummary } from "@/api/generated";
import { formatMoney } from "@/lib/money";
import { formatNumber } from "@/lib/numbers";
import { formatZone, type RiskLevel } from "@/lib/zones";
import { chartColors, colors, zoneColors } from "@/theme";
import { type Report, sumSlices } from "../reportText";
import type { SliceTarget } from "../useReportNavigation";

export type Sector = { color: string; share: number; target: SliceTarget };
export type LegendEntry = Sector & { label: string; valueText: string; riskLevel?: RiskLevel };

export type ChartData = {
  sectors: Sector[];
  entries: LegendEntry[];
  /** The categories that the chart draws as one "Other" sector. */
  groupedEntries: LegendEntry[];
};

const OTHER_COLOR = colors.textMuted;

export function buildChartData(report: Report): ChartData {
  return report.type === "sales" ? buildSalesData(report) : buildCounterfeitData(report);
}

function buildSalesData({ slices }: SalesSummary): ChartData {
  const grouped = slices.filter(({ isGrouped }) => isGrouped);
  const entries = slices
    .filter(({ isGrouped }) => !isGrouped)
    .map((slice, index) => buildCategoryEntry(slice, chartColors[index]));
  if (grouped.length > 0) {
    const label = `Other (${formatNumber(grouped.length)})`;
    entries.push({ ...buildCategoryEntry({ label, ...sumSlices(grouped) }), target: {} });
  }
  const groupedEntries = grouped.map((slice) => buildCategoryEntry(slice));
  return { sectors: entries.filter(isVisible), entries, groupedEntries };
}

function buildCategoryEntry(
  { label, value, share }: Pick<SalesSlice, "label" | "value" | "share">,
  color: string = OTHER_COLOR,
): LegendEntry {
  return { label, share, valueText: formatMoney(value), color, target: { category: label } };
}

function buildCounterfeitData({ zones }: CounterfeitSummary): ChartData {
  const entries = zones.map(({ zone, reportCount, share, riskLevel }) => ({
    label: formatZone(zone),
    share,
    valueText: formatNumber(reportCount),
    riskLevel,
    color: zoneColors[zone],
    target: { zone },
  }));
  return { sectors: entries.filter(isVisible), entries, groupedEntries: [] };
}

function isVisible({ share }: Sector): boolean {
  return share > 0;
}
