import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PagedList, QueryBanner, useCursorList, useIsOffline } from "@/api";
import { listConsumersInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import {
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  NoResultsState,
  Notice,
  RoundButton,
  Screen,
  ScreenHeader,
  SearchField,
  SkeletonList,
} from "@/components";
import { useIsAdmin } from "@/features/session";
import { formatCount } from "@/lib/text";
import { spacing } from "@/theme";
import { GreetingSheet } from "../greeting/GreetingSheet";
import { ConsumerRow } from "./ConsumerRow";
import { matchesSearch } from "./offlineSearch";

export function ConsumersScreen() {
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const [search, setSearch] = useState("");
  const [isUpcomingOnly, setIsUpcomingOnly] = useState(false);
  const [greetedId, setGreetedId] = useState<string | null>(null);

  // Offline, a search filters the copy of the unsearched list.
  const isOfflineSearch = isOffline && search !== "";
  const serverSearch = (!isOffline && search) || undefined;
  const query = { search: serverSearch, upcomingOccasions: isUpcomingOnly || undefined };
  const list = useCursorList(listConsumersInfiniteOptions({ query }), {
    placeholderData: serverSearch ? keepPreviousData : undefined,
    meta: { isCachedOffline: !serverSearch },
  });
  const consumers = list.items?.filter((item) => !isOfflineSearch || matchesSearch(item, search));
  const addAction = {
    label: "Add consumer",
    icon: "person-add-outline",
    onPress: () => router.navigate("/consumers/new"),
    isDisabled: isOffline,
  } as const;

  function renderEmptyState() {
    if (search) {
      const message = isUpcomingOnly ? `No upcoming occasion matches “${search}”.` : undefined;
      return <NoResultsState query={search} message={message} onClear={() => setSearch("")} />;
    }
    if (isUpcomingOnly) {
      return (
        <EmptyState
          icon="gift-outline"
          title="No occasions coming up"
          message="Nobody has a birthday or an anniversary in the next 30 days."
          secondaryAction={{ label: "Show everyone", onPress: () => setIsUpcomingOnly(false) }}
        />
      );
    }
    return (
      <EmptyState
        icon="people-outline"
        title="No consumers yet"
        message="People who join your consumer app appear here, with those an admin adds."
        action={isAdmin ? { ...addAction, label: "Add a consumer" } : undefined}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Consumers"
          onBack={router.back}
          right={isAdmin && <RoundButton {...addAction} />}
        />
      }
      banner={<QueryBanner query={list} />}
    >
      <View style={styles.filters}>
        <SearchField
          placeholder="Search name, email, phone or city"
          value={search}
          onSearch={setSearch}
        />
        <ChipRow isInset>
          <Chip label="All" isSelected={!isUpcomingOnly} onPress={() => setIsUpcomingOnly(false)} />
          <Chip
            label="Upcoming occasions"
            icon="gift-outline"
            isSelected={isUpcomingOnly}
            onPress={() => setIsUpcomingOnly(true)}
          />
        </ChipRow>
        {isOfflineSearch && list.hasNextPage && list.items && (
          <Notice
            message={`Searching only the ${formatCount(list.items.length, "consumer")} saved on this phone.`}
          />
        )}
      </View>
      <PagedList
        // A new filter starts at the top of its list.
        key={`${isUpcomingOnly}:${search}`}
        // The notice already says that an offline search can't reach further pages.
        list={isOfflineSearch ? { ...list, hasNextPage: false } : list}
        data={consumers}
        skeleton={<SkeletonList rowCount={9} leadingSize={40} />}
        empty={renderEmptyState()}
        errorTitle="Couldn’t load your consumers"
        keyExtractor={(consumer) => consumer.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ConsumerRow
            consumer={item}
            onGreet={isUpcomingOnly && item.canGreet ? () => setGreetedId(item.id) : undefined}
            isGreetingDisabled={isOffline}
          />
        )}
      />
      <GreetingSheet
        consumer={list.items?.find(({ id }) => id === greetedId)}
        onClose={() => setGreetedId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
