import { router, useLocalSearchParams } from "expo-router";
import { isNotFound, QueryBanner, QueryView, useIsOffline, usePullToRefresh } from "@/api";
import { Button, RoundButton, Screen, ScreenHeader } from "@/components";
import { useIsAdmin } from "@/features/session";
import { useNow } from "@/lib/useNow";
import { OfferActions } from "./OfferActions";
import { OfferDetails } from "./OfferDetails";
import { OfferSkeleton } from "./OfferSkeleton";
import { advanceOffer } from "./offerStatus";
import { useOffer, useOfferSummary } from "./queries";

export function OfferDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const now = useNow();
  const query = useOffer(id);
  const pullToRefresh = usePullToRefresh(query.refetch);
  // Refetches this offer when it starts or ends.
  useOfferSummary();

  const managedOffer =
    isAdmin && !isNotFound(query.error) && query.data && advanceOffer(query.data, now);
  const hasEnded = managedOffer && ["expired", "withdrawn"].includes(managedOffer.status);
  const duplicateAction = {
    label: "Duplicate",
    icon: "copy-outline",
    isDisabled: isOffline,
    onPress: () => router.navigate({ pathname: "/offers/new", params: { sourceId: id } }),
  } as const;

  return (
    <Screen
      layout="scroll"
      header={
        <ScreenHeader
          title="Offer"
          onBack={router.back}
          right={managedOffer && !hasEnded && <RoundButton {...duplicateAction} />}
        />
      }
      banner={<QueryBanner query={query} />}
      footer={
        hasEnded ? (
          <Button {...duplicateAction} isFlexible />
        ) : (
          managedOffer && <OfferActions offer={managedOffer} />
        )
      }
      {...pullToRefresh}
    >
      <QueryView query={query} skeleton={<OfferSkeleton />} errorTitle="Couldn’t load this offer">
        {(offer) => <OfferDetails offer={advanceOffer(offer, now)} now={now} />}
      </QueryView>
    </Screen>
  );
}
