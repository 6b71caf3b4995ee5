import {
  changePeriodKind,
  formatPeriod,
  formatRelativePeriod,
  getPeriodContaining,
  hasNextPeriod,
  shiftPeriod,
  toPeriod,
  validateRange,
} from "./periods";

const TODAY = "2027-01-10";

test.each([
  ["month", "2028-02-10", "2028-02-01", "2028-02-29", "February 2028"],
  ["quarter", "2026-04-01", "2026-04-01", "2026-06-30", "Q1 · FY 2026–27"],
  ["quarter", "2026-12-31", "2026-10-01", "2026-12-31", "Q3 · FY 2026–27"],
  ["quarter", "2027-03-31", "2027-01-01", "2027-03-31", "Q4 · FY 2026–27"],
  ["halfYear", "2026-09-30", "2026-04-01", "2026-09-30", "H1 · FY 2026–27"],
  ["halfYear", "2027-01-10", "2026-10-01", "2027-03-31", "H2 · FY 2026–27"],
] as const)("the %s containing %s runs from %s to %s", (kind, date, from, to, label) => {
  const period = getPeriodContaining(kind, date);

  expect(period).toEqual({ kind, from, to });
  expect(formatPeriod(period)).toBe(label);
});

test("the quarter after Q4 is Q1 of the next financial year", () => {
  const period = shiftPeriod(getPeriodContaining("quarter", TODAY), 1);

  expect(formatPeriod(period)).toBe("Q1 · FY 2027–28");
});

test("the month before March ends on the last day of February", () => {
  expect(shiftPeriod(getPeriodContaining("month", "2027-03-31"), -1).to).toBe("2027-02-28");
});

test("a custom range shifts by its own length", () => {
  const period = shiftPeriod({ kind: "custom", from: "2027-01-01", to: "2027-01-10" }, -1);

  expect(period).toEqual({ kind: "custom", from: "2026-12-22", to: "2026-12-31" });
});

test("only a finished period has a next one", () => {
  expect(hasNextPeriod(getPeriodContaining("month", "2026-12-01"), TODAY)).toBe(true);
  expect(hasNextPeriod(getPeriodContaining("month", TODAY), TODAY)).toBe(false);
});

test("changing the current quarter to a month gives this month, not a future one", () => {
  const period = changePeriodKind(getPeriodContaining("quarter", TODAY), "month", TODAY);

  expect(formatPeriod(period)).toBe("January 2027");
});

test("changing a past month to a quarter stays in the past", () => {
  const period = changePeriodKind(getPeriodContaining("month", "2026-05-01"), "quarter", TODAY);

  expect(formatPeriod(period)).toBe("Q1 · FY 2026–27");
});

test.each([
  ["2026-04-01", "2026-04-30", "month"],
  ["2026-04-01", "2026-06-30", "quarter"],
  ["2026-04-01", "2026-09-30", "halfYear"],
  ["2026-05-01", "2026-07-31", "custom"],
])("toPeriod recognises %s to %s as %s", (from, to, kind) => {
  expect(toPeriod({ from, to }).kind).toBe(kind);
});

test.each([
  ["2026-01-01", "2026-01-01"],
  ["2026-01-01", "2027-01-01"],
])("the range %s to %s is valid", (from, to) => {
  expect(validateRange({ from, to })).toBeNull();
});

test("a range of 367 days is refused with its length", () => {
  expect(validateRange({ from: "2026-01-01", to: "2027-01-02" })).toMatch(/366 days.*367 days/);
});

test("a range that ends before it starts is refused", () => {
  expect(validateRange({ from: "2026-01-02", to: "2026-01-01" })).toMatch(/on or before/);
});

test.each([
  ["2026-12-12", "2027-01-10", "Last 30 days"],
  ["2027-01-10", "2027-01-10", "Today"],
  ["2026-12-12", "2027-01-09", "12 Dec 2026 – 9 Jan 2027"],
])("formatRelativePeriod names %s to %s as %s", (from, to, expected) => {
  expect(formatRelativePeriod({ kind: "custom", from, to }, "2027-01-10")).toBe(expected);
});
