import { useLocalSearchParams } from "expo-router";
import { AdminOnly } from "@/features/session";
import { OfferForm } from "./OfferForm";
import { OfferLoader } from "./OfferLoader";
import { getOfferValues } from "./offerFormValues";

const TITLE = "Edit offer";

export function EditOfferScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AdminOnly>
      <OfferLoader title={TITLE} offerId={id}>
        {(offer) => (
          <OfferForm title={TITLE} initialValues={getOfferValues(offer)} editedOffer={offer} />
        )}
      </OfferLoader>
    </AdminOnly>
  );
}
