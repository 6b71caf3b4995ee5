const DAYS_PER_WEEK = 7;
const MAX_DAILY_BAR_COUNT = 45;

/** One bar a day, or for a long period one a week, counted back from the last day. */
export function getTrendBars(dailyCounts: readonly number[]) {
  if (dailyCounts.length <= MAX_DAILY_BAR_COUNT) {
    return { unit: "day", values: dailyCounts, recentBarCount: DAYS_PER_WEEK };
  }
  const values: number[] = [];
  for (let end = dailyCounts.length; end > 0; end -= DAYS_PER_WEEK) {
    const week = dailyCounts.slice(Math.max(end - DAYS_PER_WEEK, 0), end);
    values.unshift(week.reduce((sum, count) => sum + count));
  }
  return { unit: "week", values, recentBarCount: 1 };
}
