import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import {
  invalidateTags,
  isNotFound,
  PagedList,
  QueryBanner,
  QueryView,
  useCursorList,
  useIsOffline,
  usePullToRefresh,
} from "@/api";
import {
  getHotspotOptions,
  listHotspotAlertsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import {
  Button,
  Divider,
  EmptyState,
  RefreshIndicator,
  Screen,
  ScreenHeader,
  SkeletonList,
} from "@/components";
import { AlertRow } from "@/features/alerts/AlertRow";
import { useIsAdmin } from "@/features/session";
import { parseRange } from "@/lib/periods";
import { joinFacts } from "@/lib/text";
import { HotspotEvidenceSheet } from "./detail/HotspotEvidenceSheet";
import { HotspotOverview } from "./detail/HotspotOverview";
import { HotspotSkeleton } from "./detail/HotspotSkeleton";
import { HotspotStatusSheet } from "./detail/HotspotStatusSheet";
import { getRecentRange } from "./recentRange";

export function HotspotScreen() {
  const params = useLocalSearchParams<{ id: string }>();
  const range = parseRange(params) ?? getRecentRange();
  const request = { path: { hotspot_id: params.id }, query: range };
  const query = useQuery(getHotspotOptions(request));
  const alerts = useCursorList(listHotspotAlertsInfiniteOptions(request));
  const { isRefreshing, onRefresh } = usePullToRefresh(() => invalidateTags("hotspots"));
  const [visibleSheet, setVisibleSheet] = useState<"status" | "evidence" | null>(null);
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();

  const isMissing = isNotFound(query.error);
  const editableHotspot = isAdmin && !isMissing ? query.data : undefined;
  const closeSheet = () => setVisibleSheet(null);

  const footer = editableHotspot && (
    <>
      <Button
        variant="outlined"
        label="Set status"
        onPress={() => setVisibleSheet("status")}
        isDisabled={isOffline}
        isFlexible
      />
      <Button
        label="Evidence pack"
        onPress={() => setVisibleSheet("evidence")}
        isDisabled={isOffline}
        isFlexible
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Hotspot" onBack={router.back} />}
      banner={<QueryBanner query={query} />}
      footer={footer}
    >
      {isMissing ? (
        <EmptyState
          icon="shield-checkmark-outline"
          title="No longer a hotspot"
          message="Leaving out dismissed reports, fewer than 3 people reported here in this period."
          action={{ label: "See current hotspots", onPress: () => router.dismissTo("/hotspots") }}
        />
      ) : (
        <QueryView
          query={query}
          skeleton={<HotspotSkeleton />}
          errorTitle="Couldn’t load this hotspot"
        >
          {(hotspot) => (
            <PagedList
              list={alerts}
              keyExtractor={(alert) => alert.id}
              renderItem={({ item }) => (
                <AlertRow
                  alert={item}
                  location={joinFacts(item.city, item.shopName) || undefined}
                />
              )}
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={<HotspotOverview hotspot={hotspot} range={range} />}
              refreshControl={<RefreshIndicator refreshing={isRefreshing} onRefresh={onRefresh} />}
              skeleton={<SkeletonList rowCount={3} />}
              errorTitle="Couldn’t load the reports"
              empty={null}
            />
          )}
        </QueryView>
      )}
      {editableHotspot && (
        <>
          <HotspotStatusSheet
            hotspot={editableHotspot}
            range={range}
            isVisible={visibleSheet === "status"}
            onClose={closeSheet}
          />
          <HotspotEvidenceSheet
            hotspot={editableHotspot}
            range={range}
            isVisible={visibleSheet === "evidence"}
            onClose={closeSheet}
          />
        </>
      )}
    </Screen>
  );
}
