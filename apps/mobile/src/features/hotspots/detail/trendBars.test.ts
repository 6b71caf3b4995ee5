import { getTrendBars } from "./trendBars";

test("a month has a bar for each day", () => {
  expect(getTrendBars(new Array(35).fill(1)).values).toHaveLength(35);
});

test("a long period has weekly bars, of which the last is the last 7 days", () => {
  expect(getTrendBars(new Array(51).fill(1)).values).toEqual([2, 7, 7, 7, 7, 7, 7, 7]);
});
