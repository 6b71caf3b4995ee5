import type { OfferResponse, OfferStatus } from "@/api/generated";
import type { Tone } from "@/theme";

export const OFFER_STATUSES = ["live", "scheduled", "draft", "expired", "withdrawn"] as const;

export const STATUS_DISPLAYS: Record<OfferStatus, { label: string; tone: Tone }> = {
  live: { label: "Live", tone: "accent" },
  scheduled: { label: "Scheduled", tone: "info" },
  draft: { label: "Draft", tone: "caution" },
  expired: { label: "Expired", tone: "neutral" },
  withdrawn: { label: "Withdrawn", tone: "warning" },
};

export function isPublished(status: OfferStatus): boolean {
  return status === "scheduled" || status === "live";
}

/** Moves a fetched offer's status forward to `now`, so that an offline copy doesn't stay live. */
export function advanceOffer(offer: OfferResponse, now: number): OfferResponse {
  if (!isPublished(offer.status)) return offer;
  if (Date.parse(offer.endsAt) <= now) return { ...offer, status: "expired" };
  if (Date.parse(offer.startsAt) <= now) return { ...offer, status: "live" };
  return offer;
}
