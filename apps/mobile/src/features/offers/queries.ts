import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { forgetQuery, invalidateAffectedQueries, isUnreachableError, queryClient } from "@/api";
import type { OfferResponse } from "@/api/generated";
import {
  getOfferOptions,
  getOfferQueryKey,
  getOfferSummaryOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { DAY_MS } from "@/lib/indiaTime";

// setTimeout fires at once when its delay overflows 32 bits, which is about 25 days.
const MAX_TIMER_DELAY_MS = DAY_MS;

export function invalidateOffers(): void {
  void invalidateAffectedQueries("offer.updated");
}

/** Shows `offer` on its detail screen at once, and refetches the lists. */
export function cacheOffer(offer: OfferResponse): void {
  queryClient.setQueryData(getOfferQueryKey({ path: { offer_id: offer.id } }), offer);
  invalidateOffers();
}

export function forgetOffer(offerId: string): void {
  forgetQuery(getOfferQueryKey({ path: { offer_id: offerId } }));
  invalidateOffers();
}

/** A write without a response may have succeeded. Offer writes are idempotent, so repeat it. */
export function shouldRetryWrite(failureCount: number, error: unknown): boolean {
  return failureCount === 0 && isUnreachableError(error);
}

export function useOffer(offerId: string) {
  return useQuery(getOfferOptions({ path: { offer_id: offerId } }));
}

/** Returns the counts by status, and refetches every offer query when an offer starts or ends. */
export function useOfferSummary() {
  const { data: summary, dataUpdatedAt } = useQuery(getOfferSummaryOptions());
  const secondsUntilNextChange = summary?.secondsUntilNextChange ?? null;

  useEffect(() => {
    if (secondsUntilNextChange === null) return;
    const delayMs = dataUpdatedAt + secondsUntilNextChange * 1000 - Date.now();
    const timer = setTimeout(invalidateOffers, Math.min(delayMs, MAX_TIMER_DELAY_MS));
    return () => clearTimeout(timer);
  }, [secondsUntilNextChange, dataUpdatedAt]);

  return summary;
}
