import { z } from "zod";
import { formatDateRange } from "./dates";
import { addDays, countDaysBetween, DATE_FORMAT, getIndiaToday, parseDate } from "./indiaTime";
import { formatCount, joinFacts } from "./text";

const CALENDAR_KINDS = ["month", "quarter", "halfYear"] as const;
export const PERIOD_KINDS = [...CALENDAR_KINDS, "custom"] as const;
const MAX_RANGE_DAYS = 366;

export type CalendarPeriodKind = (typeof CALENDAR_KINDS)[number];
export type PeriodKind = (typeof PERIOD_KINDS)[number];
/** YYYY-MM-DD dates in India; both ends are included. */
export type DateRange = { from: string; to: string };
export type Period = DateRange & { kind: PeriodKind };

const APRIL_MONTH_INDEX = 3;
const MONTH_COUNTS = { month: 1, quarter: 3, halfYear: 6 } as const;
const KIND_LABELS = {
  month: "Month",
  quarter: "Quarter",
  halfYear: "Half-year",
  custom: "Custom",
} as const;

export function formatPeriodKind(kind: PeriodKind): string {
  return KIND_LABELS[kind];
}

/** 0 for April, up to 11 for March. */
function getFinancialMonthIndex(date: string): number {
  return (parseDate(date).month() - APRIL_MONTH_INDEX + 12) % 12;
}

export function countRangeDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function getPeriodContaining(kind: CalendarPeriodKind, date: string): Period {
  const monthCount = MONTH_COUNTS[kind];
  const elapsedMonthCount = getFinancialMonthIndex(date) % monthCount;
  const start = parseDate(date).startOf("month").subtract(elapsedMonthCount, "month");
  const end = start.add(monthCount, "month").subtract(1, "day");
  return { kind, from: start.format(DATE_FORMAT), to: end.format(DATE_FORMAT) };
}

export function getCurrentPeriod(kind: CalendarPeriodKind, today = getIndiaToday()): Period {
  return getPeriodContaining(kind, today);
}

/** Returns the `kind` period around the last elapsed day of `period`; custom keeps the dates. */
export function changePeriodKind(
  period: Period,
  kind: PeriodKind,
  today = getIndiaToday(),
): Period {
  if (kind === "custom") return { ...period, kind };
  return getPeriodContaining(kind, hasNextPeriod(period, today) ? period.to : today);
}

/** Returns the adjacent period; a custom range moves by its own length. */
export function shiftPeriod(period: Period, direction: -1 | 1): Period {
  const { kind, from, to } = period;
  if (kind === "custom") {
    const dayCount = countRangeDays(period) * direction;
    return { kind, from: addDays(from, dayCount), to: addDays(to, dayCount) };
  }
  return getPeriodContaining(kind, addDays(direction === 1 ? to : from, direction));
}

/** Whether the period after `period` has started. */
export function hasNextPeriod(period: Period, today = getIndiaToday()): boolean {
  return period.to < today;
}

/** Recognises a range that is exactly a month, quarter or half-year; any other is custom. */
export function toPeriod({ from, to }: DateRange): Period {
  const candidates = CALENDAR_KINDS.map((kind) => getPeriodContaining(kind, from));
  const match = candidates.find((period) => period.from === from && period.to === to);
  return match ?? { kind: "custom", from, to };
}

function formatFinancialYear(date: string): string {
  const start = parseDate(date).subtract(APRIL_MONTH_INDEX, "month");
  return `FY ${start.year()}–${start.add(1, "year").format("YY")}`;
}

/** "Jan", "Q3", "H2", or the dates of a custom range. */
export function formatShortPeriod({ kind, from, to }: Period): string {
  if (kind === "custom") return formatDateRange(from, to);
  if (kind === "month") return parseDate(from).format("MMM");
  const ordinal = Math.floor(getFinancialMonthIndex(from) / MONTH_COUNTS[kind]) + 1;
  return `${kind === "quarter" ? "Q" : "H"}${ordinal}`;
}

/** "January 2027", "Q3 · FY 2026–27", "H2 · FY 2026–27", or the dates of a custom range. */
export function formatPeriod(period: Period): string {
  if (period.kind === "custom") return formatShortPeriod(period);
  if (period.kind === "month") return parseDate(period.from).format("MMMM YYYY");
  return joinFacts(formatShortPeriod(period), formatFinancialYear(period.from));
}

/** Like `formatPeriod`, but "Last 30 days" for a custom range that ends `today`. */
export function formatRelativePeriod(period: Period, today = getIndiaToday()): string {
  if (period.kind !== "custom" || period.to !== today) return formatPeriod(period);
  return period.from === today ? "Today" : `Last ${countRangeDays(period)} days`;
}

/** Returns the message that a user sees for an invalid range, or null for a valid one. */
export function validateRange(range: DateRange): string | null {
  const dayCount = countRangeDays(range);
  if (dayCount < 1) return "The start date must be on or before the end date.";
  if (dayCount > MAX_RANGE_DAYS) {
    return `A range can cover up to ${MAX_RANGE_DAYS} days. This one covers ${formatCount(dayCount, "day")}.`;
  }
  return null;
}

const rangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

/** Reads `from` and `to` from route parameters; null unless they form a valid range. */
export function parseRange(params: unknown): DateRange | null {
  const range = rangeSchema.safeParse(params).data;
  return range && validateRange(range) === null ? range : null;
}
