import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, useCallback, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { type CursorList, PagedList, useIsOffline, usePullToRefresh } from "@/api";
import type { AlertResponse } from "@/api/generated";
import { Divider, RefreshIndicator, SectionHeader, SkeletonList } from "@/components";
import { useIsAdmin } from "@/features/session";
import { formatAge, formatDayHeading } from "@/lib/dates";
import { useNow } from "@/lib/useNow";
import { spacing } from "@/theme";
import { AlertRow } from "../AlertRow";
import { THUMBNAIL_SIZE } from "../AlertThumbnail";
import { type FeedRow, groupAlertsByDay } from "./dayGroups";
import { SwipeableAlertRow } from "./SwipeableAlertRow";

export type AlertFeedRef = FlashListRef<FeedRow>;

type Props = {
  ref?: Ref<AlertFeedRef>;
  list: CursorList<AlertResponse>;
  empty: ReactNode;
  header?: ReactElement;
  /** Answers a pull to refresh. Defaults to refetching `list`. */
  onRefresh?: () => Promise<unknown>;
};

/** Alerts under day headings, with swipe actions for an admin who is online. */
export function AlertFeed({ ref, list, empty, header, onRefresh = list.refetch }: Props) {
  const pull = usePullToRefresh(onRefresh);
  const now = useNow();
  const isOffline = useIsOffline();
  const canSwipe = useIsAdmin() && !isOffline;
  const openRow = useRef<SwipeableMethods>(null);
  const rows = useMemo(() => list.items && groupAlertsByDay(list.items), [list.items]);

  const replaceOpenRow = useCallback((row: SwipeableMethods | null) => {
    if (openRow.current !== row) openRow.current?.close();
    openRow.current = row;
  }, []);

  function renderRow({ item: row }: { item: FeedRow }) {
    if (row.type === "day") {
      return (
        <View style={styles.heading}>
          <SectionHeader variant="label" title={formatDayHeading(row.date, now)} />
        </View>
      );
    }
    const rowProps = { alert: row.alert, timeLabel: formatAge(row.alert.reportedAt, now) };
    return (
      <>
        {!row.isFirstOfDay && <Divider />}
        {canSwipe ? (
          <View style={styles.fullWidth}>
            <SwipeableAlertRow {...rowProps} onOpen={replaceOpenRow} />
          </View>
        ) : (
          <AlertRow {...rowProps} />
        )}
      </>
    );
  }

  return (
    <PagedList
      ref={ref}
      list={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onScrollBeginDrag={() => replaceOpenRow(null)}
      refreshControl={
        <RefreshIndicator refreshing={pull.isRefreshing} onRefresh={pull.onRefresh} />
      }
      ListHeaderComponent={header}
      skeleton={<SkeletonList rowCount={7} leadingSize={THUMBNAIL_SIZE} />}
      empty={empty}
      errorTitle="Couldn’t load your alerts"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
  fullWidth: { marginHorizontal: -spacing.gutter },
});
