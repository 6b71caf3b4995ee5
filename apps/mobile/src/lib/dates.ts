import { countDaysBetween, type TimeInput, toIndiaTime } from "./indiaTime";
import { formatCount } from "./text";

const MINUTES_PER_HOUR = 60;
const MAX_AGE_IN_HOURS = 12;
const MAX_AGE_IN_DAYS = 7;
const ADJACENT_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

/** "8 Jan 2027" */
export function formatDate(input: TimeInput): string {
  return toIndiaTime(input).format("D MMM YYYY");
}

/** "8 Jan" */
export function formatDayMonth(input: TimeInput): string {
  return toIndiaTime(input).format("D MMM");
}

/** "8 Jan" in the year of `now`, otherwise "8 Jan 2026". */
export function formatShortDate(input: TimeInput, now: TimeInput = Date.now()): string {
  const isCurrentYear = toIndiaTime(input).year() === toIndiaTime(now).year();
  return isCurrentYear ? formatDayMonth(input) : formatDate(input);
}

/** "10:42 am" */
export function formatTime(input: TimeInput): string {
  return toIndiaTime(input).format("h:mm a");
}

/** "Today", "Yesterday", "Tomorrow" or "8 Jan". */
export function formatDayHeading(input: TimeInput, now: TimeInput = Date.now()): string {
  return ADJACENT_DAY_NAMES.get(countDaysBetween(now, input)) ?? formatShortDate(input, now);
}

/** "Today, 10:42 am" or "8 Jan, 10:42 am". */
export function formatDateTime(input: TimeInput, now: TimeInput = Date.now()): string {
  return `${formatDayHeading(input, now)}, ${formatTime(input)}`;
}

/** "1 Oct – 31 Dec 2026", with the year and month written once when both ends share them. */
export function formatDateRange(from: TimeInput, to: TimeInput): string {
  const start = toIndiaTime(from);
  const end = toIndiaTime(to);
  if (start.isSame(end, "day")) return formatDate(to);
  if (start.isSame(end, "month")) return `${start.date()} – ${formatDate(to)}`;
  if (start.isSame(end, "year")) return `${formatDayMonth(from)} – ${formatDate(to)}`;
  return `${formatDate(from)} – ${formatDate(to)}`;
}

/** "today", "tomorrow", "yesterday", "in 10 days" or "3 days ago". */
export function formatDayDistance(input: TimeInput, now: TimeInput = Date.now()): string {
  const dayCount = countDaysBetween(now, input);
  const name = ADJACENT_DAY_NAMES.get(dayCount);
  if (name) return name.toLowerCase();
  const distance = formatCount(Math.abs(dayCount), "day");
  return dayCount > 0 ? `in ${distance}` : `${distance} ago`;
}

function countMinutesSince(input: TimeInput, now: TimeInput): number {
  return toIndiaTime(now).diff(toIndiaTime(input), "minute");
}

/** "38 min" or "2 h", rounded down. */
export function formatDuration(minuteCount: number): string {
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
}

/** For rows under a day heading: "Now", "4 min" or "2 h" today, and "6:12 pm" on other days. */
export function formatAge(input: TimeInput, now: TimeInput = Date.now()): string {
  const minuteCount = countMinutesSince(input, now);
  if (minuteCount < 1) return "Now";
  return countDaysBetween(input, now) === 0 ? formatDuration(minuteCount) : formatTime(input);
}

/** "just now", "4 min ago", "2 h ago", "yesterday", "3 days ago" or "on 8 Jan". */
export function formatTimeAgo(input: TimeInput, now: TimeInput = Date.now()): string {
  const minuteCount = countMinutesSince(input, now);
  const dayCount = countDaysBetween(input, now);
  if (minuteCount < 1) return "just now";
  if (dayCount === 0 || minuteCount < MAX_AGE_IN_HOURS * MINUTES_PER_HOUR) {
    return `${formatDuration(minuteCount)} ago`;
  }
  if (dayCount < MAX_AGE_IN_DAYS) return formatDayDistance(input, now);
  return `on ${formatShortDate(input, now)}`;
}
