import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { createOffer, publishOffer, updateOffer } from "@/api/generated";
import { cacheOffer, invalidateOffers, shouldRetryWrite } from "../queries";
import type { OfferFormValues } from "./offerFormValues";

type SaveRequest = { values: OfferFormValues; isPublishing: boolean };

/** Creates an offer, or updates the offer `editedOfferId`, and then publishes it if asked. */
export function useSaveOffer(editedOfferId?: string) {
  // The same for every attempt of one form, so that a retry can't create a second offer.
  const [clientId] = useState(() => `${Date.now()}-${Math.random()}`);

  return useMutation({
    async mutationFn({ values, isPublishing }: SaveRequest) {
      const { data: offer } = editedOfferId
        ? await updateOffer({ path: { offer_id: editedOfferId }, body: values })
        : await createOffer({ body: { ...values, clientId } });
      if (!isPublishing) return offer;
      const { data: publishedOffer } = await publishOffer({ path: { offer_id: offer.id } });
      return publishedOffer;
    },
    retry: shouldRetryWrite,
    onSuccess: cacheOffer,
    onError: invalidateOffers,
  });
}
