import { addDays, getIndiaToday } from "@/lib/indiaTime";
import type { DateRange } from "@/lib/periods";

/** The period of the Dashboard, which a rising notice refers to as well. */
export const DEFAULT_DAY_COUNT = 30;

export function getRecentRange(dayCount = DEFAULT_DAY_COUNT, today = getIndiaToday()): DateRange {
  return { from: addDays(today, 1 - dayCount), to: today };
}
