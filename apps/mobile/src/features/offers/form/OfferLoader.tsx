import type { ReactNode } from "react";
import { FormLoader } from "@/api";
import type { OfferResponse } from "@/api/generated";
import { OfferSkeleton } from "../OfferSkeleton";
import { useOffer } from "../queries";

type Props = { title: string; offerId: string; children: (offer: OfferResponse) => ReactNode };

export function OfferLoader({ offerId, ...props }: Props) {
  const query = useOffer(offerId);
  return (
    <FormLoader
      {...props}
      query={query}
      skeleton={<OfferSkeleton />}
      errorTitle="Couldn’t load this offer"
    />
  );
}
