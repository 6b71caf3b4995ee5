import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RefreshIndicator, Text, TextButton } from "@/components";
import { colors, spacing } from "@/theme";
import { usePullToRefresh } from "../refreshHooks";
import type { CursorList } from "../useCursorList";
import { QueryFallback, type QueryFallbackProps } from "./QueryView";

type PagedListProps<Row> = QueryFallbackProps &
  Omit<FlashListProps<Row>, "data" | "ListEmptyComponent" | "onEndReached"> & {
    empty: ReactNode;
    ref?: Ref<FlashListRef<Row>>;
  } & (
    | { list: CursorList<Row>; data?: undefined }
    // `data` replaces the items with rows derived from them, such as day headings.
    | { list: CursorList<unknown>; data: readonly Row[] | undefined }
  );

/** A cursor list with pull to refresh, further pages on scroll, and every state without rows. */
export function PagedList<Row>({
  list,
  data,
  skeleton,
  empty,
  errorTitle,
  errorMessages,
  contentContainerStyle,
  ListFooterComponent,
  ...listProps
}: PagedListProps<Row>) {
  const { isRefreshing, onRefresh } = usePullToRefresh(list.refetch);
  const requestNextPage = useNextPageRequest(list);
  const fallback = <QueryFallback query={list} {...{ skeleton, errorTitle, errorMessages }} />;

  return (
    <FlashList
      // Scroll anchoring would leave a newly prepended row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshIndicator refreshing={isRefreshing} onRefresh={onRefresh} />}
      {...listProps}
      data={data ?? (list.items as Row[] | undefined)}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      onEndReached={requestNextPage}
      ListEmptyComponent={<View style={styles.placeholder}>{list.items ? empty : fallback}</View>}
      ListFooterComponent={list.hasNextPage ? <NextPageFooter list={list} /> : ListFooterComponent}
    />
  );
}

/** FlashList reports its end once, so a request made during a refetch is held until that ends. */
function useNextPageRequest({ hasNextPage, isFetching, fetchNextPage }: CursorList<unknown>) {
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (!isRequested || isFetching) return;
    setIsRequested(false);
    if (hasNextPage) void fetchNextPage();
  }, [isRequested, isFetching, hasNextPage, fetchNextPage]);

  return () => setIsRequested(true);
}

function NextPageFooter({ list }: { list: CursorList<unknown> }) {
  if (list.isFetching) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.footer} />
    );
  }
  return (
    <View style={styles.footer}>
      {list.isFetchNextPageError && (
        <Text variant="secondary" tone="muted">
          Couldn’t load more.
        </Text>
      )}
      <TextButton
        label={list.isFetchNextPageError ? "Retry" : "Load more"}
        onPress={() => list.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  placeholder: { flexGrow: 1 },
  footer: { minHeight: 64, alignItems: "center", justifyContent: "center" },
});
