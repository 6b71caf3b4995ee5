import { router } from "expo-router";
import type { ReactNode } from "react";
import { QueryBanner, QueryView } from "@/api";
import type { OfferResponse } from "@/api/generated";
import { Screen, ScreenHeader } from "@/components";
import { OfferSkeleton } from "../OfferSkeleton";
import { useOffer } from "../offerQueries";

type Props = { title: string; offerId: string; children: (offer: OfferResponse) => ReactNode };

/** Loads the offer that a form starts from. A later failure leaves the form and its input. */
export function OfferLoader({ title, offerId, children }: Props) {
  const query = useOffer(offerId);
  if (query.data) return children(query.data);
  return (
    <Screen
      layout="scroll"
      header={<ScreenHeader title={title} onBack={router.back} />}
      banner={<QueryBanner />}
    >
      <QueryView query={query} skeleton={<OfferSkeleton />} errorTitle="Couldn’t load this offer">
        {children}
      </QueryView>
    </Screen>
  );
}
