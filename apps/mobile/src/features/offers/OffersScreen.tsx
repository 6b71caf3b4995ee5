import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { PagedList, QueryBanner, useCursorList, useIsOffline, useRefetchOnFocus } from "@/api";
import type { OfferStatus } from "@/api/generated";
import { listOffersInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Button, EmptyState, NoResultsState, Screen, ScreenHeader } from "@/components";
import { useIsAdmin } from "@/features/session";
import { useNow } from "@/lib/useNow";
import { spacing } from "@/theme";
import { OfferCard } from "./OfferCard";
import { OfferSkeleton } from "./OfferSkeleton";
import { advanceOffer } from "./offerStatus";
import { invalidateOffers } from "./queries";
import { StatusFilter } from "./StatusFilter";

export function OffersScreen() {
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const now = useNow();
  const [status, setStatus] = useState<OfferStatus>();
  // Offline, every filter reads the copy of the whole list.
  const list = useCursorList(
    listOffersInfiniteOptions({ query: { status: isOffline ? undefined : status } }),
  );
  useRefetchOnFocus(invalidateOffers);

  const offers = list.items
    ?.map((offer) => advanceOffer(offer, now))
    .filter((offer) => !status || offer.status === status);
  const hasNoOffers = !status && offers?.length === 0;
  const newOfferAction = {
    label: "New offer",
    icon: "add",
    isDisabled: isOffline,
    onPress: () => router.navigate("/offers/new"),
  } as const;

  const emptyState = status ? (
    <NoResultsState
      message={`You have no ${status} offers.`}
      onClear={() => setStatus(undefined)}
    />
  ) : (
    <EmptyState
      icon="pricetag-outline"
      title="No offers yet"
      message={
        isAdmin
          ? "Publish an offer and consumers see it in their app at once."
          : "Offers that your admins create will appear here."
      }
      action={isAdmin ? newOfferAction : undefined}
    />
  );

  return (
    <Screen
      isTab
      header={<ScreenHeader title="Offers" />}
      banner={<QueryBanner query={list} />}
      footer={isAdmin && !hasNoOffers && <Button {...newOfferAction} isFlexible />}
    >
      {!hasNoOffers && <StatusFilter status={status} onChange={setStatus} />}
      <PagedList
        key={status}
        list={list}
        data={offers}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item }) => <OfferCard offer={item} now={now} />}
        skeleton={<OfferSkeleton cardCount={3} />}
        empty={emptyState}
        errorTitle="Couldn’t load your offers"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.sm, paddingBottom: spacing.xs } });
