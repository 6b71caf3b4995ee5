import { useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { invalidateTags, QueryBanner, useIsOffline, useRefetchOnFocus } from "@/api";
import { getUnreadAlertCountOptions } from "@/api/generated/@tanstack/react-query.gen";
import { RoundButton, Screen, ScreenHeader, SearchField, Text } from "@/components";
import { NotificationPermissionPrompt } from "@/features/push/NotificationPermissionPrompt";
import { spacing } from "@/theme";
import { AlertFeed, type AlertFeedRef } from "./feed/AlertFeed";
import { FeedEmptyState } from "./feed/FeedEmptyState";
import { FilterChips } from "./feed/FilterChips";
import { FilterSheet } from "./feed/FilterSheet";
import {
  EMPTY_FILTER,
  type FeedFilter,
  formatFilter,
  isFilterApplied,
  toAlertQuery,
} from "./feed/feedFilter";
import { useAlertList, useMarkAllRead } from "./queries";

// Also refreshes the unread count, which the tab badge shows.
const refreshAlerts = () => invalidateTags("alerts");

export function AlertsScreen() {
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const feed = useRef<AlertFeedRef>(null);
  const isOffline = useIsOffline();
  const list = useAlertList(toAlertQuery(filter, search));
  const unreadCount = useQuery(getUnreadAlertCountOptions()).data?.unreadAlertCount ?? 0;
  const markAllRead = useMarkAllRead();
  useRefetchOnFocus(refreshAlerts);

  function applySearch(nextSearch: string) {
    setSearch(nextSearch);
    feed.current?.scrollToTop();
  }

  function applyFilter(nextFilter: FeedFilter) {
    setFilter(nextFilter);
    feed.current?.scrollToTop();
  }

  const header = (
    <ScreenHeader
      title="Alerts"
      left={
        <RoundButton
          icon="checkmark-done-outline"
          label="Mark all read"
          isDisabled={unreadCount === 0 || isOffline || markAllRead.isPending}
          onPress={() => markAllRead.mutate({})}
        />
      }
      right={
        <RoundButton
          icon="options-outline"
          label="Filter alerts"
          hasIndicator={isFilterApplied(filter)}
          onPress={() => setIsFilterSheetVisible(true)}
        />
      }
    />
  );

  return (
    <Screen isTab header={header} banner={<QueryBanner query={list} />}>
      <View style={styles.search}>
        <SearchField
          placeholder="Search product, SKU or city"
          value={search}
          onSearch={applySearch}
        />
      </View>
      <FilterChips filter={filter} unreadCount={unreadCount} onChange={applyFilter} />
      <AlertFeed
        ref={feed}
        list={list}
        onRefresh={refreshAlerts}
        header={
          <View style={styles.listHeader}>
            <NotificationPermissionPrompt />
            {/* A selected chip can be scrolled out of view. */}
            {isFilterApplied(filter) && Boolean(list.items?.length) && (
              <Text variant="secondary" tone="muted">
                Showing {formatFilter(filter)}
              </Text>
            )}
          </View>
        }
        empty={
          <FeedEmptyState
            search={search}
            filter={filter}
            onClearSearch={() => setSearch("")}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
      />
      <FilterSheet
        isVisible={isFilterSheetVisible}
        filter={filter}
        onChange={applyFilter}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  listHeader: { gap: spacing.sm, paddingTop: spacing.xs },
});
