import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { createOffer, publishOffer, updateOffer } from "@/api/generated";
import { cacheOffer, invalidateOffers } from "../offerQueries";
import type { OfferFormValues } from "./offerFormValues";

type SaveRequest = { values: OfferFormValues; isPublishing: boolean };

/** Creates an offer, or updates the offer `editedOfferId`, and then publishes it if asked. */
export function useSaveOffer(editedOfferId?: string) {
  // Kept when publishing fails, so that a retry updates the draft and doesn't create another.
  const savedOfferId = useRef(editedOfferId);

  return useMutation({
    async mutationFn({ values, isPublishing }: SaveRequest) {
      const { data: offer } = savedOfferId.current
        ? await updateOffer({ path: { offer_id: savedOfferId.current }, body: values })
        : await createOffer({ body: values });
      savedOfferId.current = offer.id;
      if (!isPublishing) return offer;
      const { data: publishedOffer } = await publishOffer({ path: { offer_id: offer.id } });
      return publishedOffer;
    },
    onSuccess: cacheOffer,
    onError: invalidateOffers,
  });
}
