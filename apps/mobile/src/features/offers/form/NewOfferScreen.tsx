import { useLocalSearchParams } from "expo-router";
import { AdminOnly } from "@/features/session";
import { OfferForm } from "./OfferForm";
import { OfferLoader } from "./OfferLoader";
import { getBlankValues, getDuplicateValues } from "./offerFormValues";

const TITLE = "New offer";

/** A blank form, or with the `sourceId` parameter a copy of that offer. */
export function NewOfferScreen() {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  return (
    <AdminOnly>
      {sourceId ? (
        <OfferLoader title={TITLE} offerId={sourceId}>
          {(source) => <OfferForm title={TITLE} initialValues={getDuplicateValues(source)} />}
        </OfferLoader>
      ) : (
        <OfferForm title={TITLE} initialValues={getBlankValues()} />
      )}
    </AdminOnly>
  );
}
