import type { CounterfeitSummary, SalesSummary } from "@/api/generated";
import { formatMoney } from "@/lib/money";
import { formatNumber } from "@/lib/numbers";
import { formatZone, type RiskLevel } from "@/lib/zones";
import { chartColors, colors, zoneColors } from "@/theme";
import type { Report } from "../reportText";
import type { SliceTarget } from "../useReportNavigation";

export type Sector = { color: string; share: number; target: SliceTarget };
export type LegendEntry = Sector & { label: string; valueText: string; riskLevel?: RiskLevel };

export type ChartData = {
  sectors: Sector[];
  entries: LegendEntry[];
  /** The categories that the chart draws as one "Other" sector. */
  groupedEntries: LegendEntry[];
};

export const OTHER_COLOR = colors.textMuted;

export function buildChartData(report: Report): ChartData {
  return report.type === "sales" ? buildSalesData(report) : buildCounterfeitData(report);
}

function buildSalesData({ slices }: SalesSummary): ChartData {
  const allEntries = slices.map(({ label, value, share, isGrouped }, index) => ({
    label,
    share,
    valueText: formatMoney(value),
    color: (!isGrouped && chartColors[index]) || OTHER_COLOR,
    target: { category: label },
  }));
  const entries = allEntries.slice(0, slices.filter(({ isGrouped }) => !isGrouped).length);
  const groupedEntries = allEntries.slice(entries.length);
  const other: Sector = {
    color: OTHER_COLOR,
    share: groupedEntries.reduce((sum, { share }) => sum + share, 0),
    target: {},
  };
  return { sectors: [...entries, other].filter(isVisible), entries, groupedEntries };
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
