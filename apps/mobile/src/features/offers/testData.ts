import type { OfferResponse } from "@/api/generated";
import { DAY_MS } from "@/lib/indiaTime";

export function getInstantInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function buildOffer(overrides: Partial<OfferResponse> = {}): OfferResponse {
  return {
    id: "o1",
    brandId: "b1",
    title: "Sankranti hair care week",
    description: "Save on every hair oil.",
    discountText: "20% off",
    imageId: null,
    imageUrl: null,
    zones: [],
    status: "live",
    startsAt: getInstantInDays(overrides.status === "scheduled" ? 1 : -1),
    endsAt: getInstantInDays(4.5),
    publishedAt: null,
    withdrawnAt: null,
    createdAt: getInstantInDays(-2),
    ...overrides,
  };
}
