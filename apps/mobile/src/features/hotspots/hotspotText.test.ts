import { describeTrend, formatRadius } from "./hotspotText";

const TODAY = "2027-01-10";

test.each([
  [0.04, "40 m"],
  [2.34, "2.3 km"],
])("formats a radius of %d km as %s", (radiusKm, expected) => {
  expect(formatRadius(radiusKm)).toBe(expected);
});

test.each([
  [9, 1.5, TODAY, "9 reports in the last 7 days, against 1.5 a week in the 4 weeks before."],
  [1, 0, TODAY, "1 report in the last 7 days, against none in the 4 weeks before."],
  [0, 0, TODAY, "No reports in the last 7 days or the 4 weeks before."],
  [
    4,
    2,
    "2026-12-31",
    "4 reports in the 7 days to 31 Dec, against 2 a week in the 4 weeks before.",
  ],
])("describes %d reports against %d a week, up to %s", (recentCount, weeklyMean, lastDay, text) => {
  const trend = { firstDay: "2026-11-01", lastDay, dailyCounts: [], recentCount, weeklyMean };

  expect(describeTrend(trend, TODAY)).toBe(text);
});
