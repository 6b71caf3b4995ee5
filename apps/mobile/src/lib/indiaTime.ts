import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

// India has no daylight saving, so a fixed offset is exact. dayjs's timezone plugin misreads
// +05:30 under Hermes on iOS, and its `utcOffset` drifts around the device's own DST changes.
const INDIA_OFFSET_MINUTES = 330;
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const DATE_FORMAT = "YYYY-MM-DD";

/** An ISO 8601 instant, epoch milliseconds, a Date, or a YYYY-MM-DD date in India. */
export type TimeInput = string | number | Date;

/** Parses a YYYY-MM-DD date as midnight in UTC mode, where day arithmetic meets no DST. */
export function parseDate(date: string): Dayjs {
  return dayjs.utc(date);
}

/** Returns a UTC-mode value whose fields (date, hour, ...) are India's local time at `input`. */
export function toIndiaTime(input: TimeInput): Dayjs {
  if (typeof input === "string" && input.length === DATE_FORMAT.length) {
    return parseDate(input);
  }
  return dayjs.utc(input).add(INDIA_OFFSET_MINUTES, "minute");
}

/** Returns the ISO instant at which it is `time` (HH:mm) on `date` (YYYY-MM-DD) in India. */
export function toInstant(date: string, time: string): string {
  return dayjs.utc(`${date}T${time}`).subtract(INDIA_OFFSET_MINUTES, "minute").toISOString();
}

export function toIndiaDate(input: TimeInput): string {
  return toIndiaTime(input).format(DATE_FORMAT);
}

export function getIndiaToday(now: TimeInput = Date.now()): string {
  return toIndiaDate(now);
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, "day").format(DATE_FORMAT);
}

/** Counts India's calendar days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from: TimeInput, to: TimeInput): number {
  return toIndiaTime(to).startOf("day").diff(toIndiaTime(from).startOf("day"), "day");
}
