import { queryOptions, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { View } from "react-native";
import { QueryView, useRefetchOnFocus } from "@/api";
import { listHotspots } from "@/api/generated";
import { IconTile, ListRow, RowGroup, SectionHeader, SkeletonList } from "@/components";
import { formatCount } from "@/lib/text";
import { HotspotRow } from "./HotspotRow";
import { HOTSPOT_RULE } from "./hotspotText";
import { DEFAULT_DAY_COUNT, getRecentRange } from "./recentRange";

const VISIBLE_HOTSPOT_COUNT = 5;

// The key has no dates, so that yesterday's copy is still found offline.
const topHotspotsOptions = queryOptions({
  queryKey: [{ _id: "listTopHotspots", tags: ["hotspots"] }],
  queryFn: async ({ signal }) => {
    const range = getRecentRange();
    const query = { ...range, limit: VISIBLE_HOTSPOT_COUNT };
    const { data } = await listHotspots({ query, signal });
    return { ...data, range };
  },
});

/** The top hotspots, with a query of their own so that the Dashboard's tiles never wait for it. */
export function HotspotsSection() {
  const query = useQuery(topHotspotsOptions);
  useRefetchOnFocus(query.refetch);

  return (
    <View>
      <SectionHeader
        title="Hotspots"
        action={{
          label: "Open map",
          onPress: () => router.navigate({ pathname: "/map", params: getRecentRange() }),
        }}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={3} />}
        errorTitle="Couldn’t load the hotspots"
      >
        {({ items, totalCount, range }) => (
          <RowGroup>
            {items.map((hotspot) => (
              <HotspotRow key={hotspot.id} hotspot={hotspot} range={range} />
            ))}
            {totalCount === 0 && (
              <ListRow
                title={`No hotspots in the last ${DEFAULT_DAY_COUNT} days`}
                subtitle={`One appears when ${HOTSPOT_RULE}.`}
                subtitleLines={0}
                leading={<IconTile icon="shield-checkmark-outline" tone="accent" />}
              />
            )}
            <ListRow
              title={
                totalCount > items.length
                  ? `See all ${formatCount(totalCount, "hotspot")}`
                  : "See other periods"
              }
              titleTone="link"
              isEmphasized={false}
              onPress={() => router.navigate("/hotspots")}
            />
          </RowGroup>
        )}
      </QueryView>
    </View>
  );
}
