import type { HotspotResponse, HotspotTrend, StatusCount } from "@/api/generated";
import { STATUS_DISPLAYS } from "@/features/alerts/alertStatuses";
import { formatDayMonth } from "@/lib/dates";
import { getIndiaToday } from "@/lib/indiaTime";
import { formatNumber } from "@/lib/numbers";
import { formatCount, joinFacts } from "@/lib/text";

export const HOTSPOT_RULE = "3 or more people report counterfeits within 5\u00a0km of each other";

export function formatHotspotName(hotspot: HotspotResponse): string {
  return hotspot.city ?? hotspot.state ?? `${hotspot.lat.toFixed(2)}, ${hotspot.lng.toFixed(2)}`;
}

export function formatHotspotSize({ reportCount, reporterCount }: HotspotResponse): string {
  return `${formatCount(reportCount, "report")} from ${formatCount(reporterCount, "person", "people")}`;
}

export function formatRadius(radiusKm: number): string {
  return radiusKm < 1 ? `${Math.round(radiusKm * 1000)} m` : `${radiusKm.toFixed(1)} km`;
}

export function formatStatusCounts(counts: readonly StatusCount[]): string {
  return joinFacts(
    ...counts.map(
      ({ status, reportCount }) =>
        `${formatNumber(reportCount)} ${STATUS_DISPLAYS[status].label.toLowerCase()}`,
    ),
  );
}

/** States the two figures that decide whether a hotspot is rising. */
export function describeTrend(trend: HotspotTrend, today = getIndiaToday()): string {
  const { recentCount, weeklyMean, lastDay } = trend;
  const recent = recentCount === 0 ? "No reports" : formatCount(recentCount, "report");
  const days = lastDay < today ? `the 7 days to ${formatDayMonth(lastDay)}` : "the last 7 days";
  if (recentCount === 0 && weeklyMean === 0) return `${recent} in ${days} or the 4 weeks before.`;
  const baseline = weeklyMean === 0 ? "none" : `${weeklyMean} a week`;
  return `${recent} in ${days}, against ${baseline} in the 4 weeks before.`;
}
