import type { OfferResponse, OfferStatus, Zone } from "@/api/generated";
import {
  formatDateRange,
  formatDayDistance,
  formatDuration,
  formatShortDate,
  formatTime,
} from "@/lib/dates";
import { countDaysBetween, DAY_MS, MINUTE_MS } from "@/lib/indiaTime";
import { formatCount, joinFacts } from "@/lib/text";
import { formatZone } from "@/lib/zones";

/** The toast after a change, by the status that the offer then has. */
export const SAVED_MESSAGES: Record<OfferStatus, string> = {
  draft: "Draft saved",
  scheduled: "Offer scheduled",
  live: "Your offer is live",
  expired: "Offer ended",
  withdrawn: "Offer withdrawn",
};

export function formatZones(zones: readonly Zone[]): string {
  return zones.length === 0 ? "All zones" : joinFacts(...zones.map(formatZone));
}

/** "tomorrow, 9:00 am" within a day of `now`, otherwise "17 Jan". */
function formatMoment(instant: string, now: number): string {
  if (Math.abs(countDaysBetween(now, instant)) > 1) return formatShortDate(instant, now);
  return `${formatDayDistance(instant, now)}, ${formatTime(instant)}`;
}

export function describeSchedule(offer: OfferResponse, now: number): string {
  switch (offer.status) {
    case "draft":
      return formatDateRange(offer.startsAt, offer.endsAt);
    case "scheduled":
      return `Starts ${formatMoment(offer.startsAt, now)}`;
    case "live":
      return `Ends ${formatMoment(offer.endsAt, now)}`;
    case "expired":
    case "withdrawn":
      return `Ended ${formatMoment(offer.withdrawnAt ?? offer.endsAt, now)}`;
  }
}

/** "4 days left", "30 h left" or "12 min left". */
export function formatTimeRemaining(endsAt: string, now: number): string {
  const minuteCount = Math.max(Math.ceil((Date.parse(endsAt) - now) / MINUTE_MS), 1);
  const dayCount = Math.floor((minuteCount * MINUTE_MS) / DAY_MS);
  return `${dayCount >= 2 ? formatCount(dayCount, "day") : formatDuration(minuteCount)} left`;
}
