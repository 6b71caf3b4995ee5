import type { OccasionResponse, OfferResponse } from "@/api/generated";
import { formatShortDate } from "@/lib/dates";
import { getIndiaToday } from "@/lib/indiaTime";

export function formatWish(brandName: string, occasion?: OccasionResponse): string {
  if (!occasion) return `Warm wishes from ${brandName}`;
  const timing = occasion.date > getIndiaToday() ? " in advance" : "";
  return `Happy ${occasion.kind}${timing} from ${brandName}`;
}

/** Uses the whole name, since its first word may be an initial, a title or the family name. */
export function formatGreeting(consumerName: string, wish: string): string {
  return `Dear ${consumerName},\n${wish}!`;
}

export function formatOfferLine({ title, discountText, endsAt }: OfferResponse): string {
  return `${title}: ${discountText}, until ${formatShortDate(endsAt)}.`;
}
