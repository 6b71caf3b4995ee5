import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PagedList, QueryBanner, useCursorList } from "@/api";
import { listHotspotsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import {
  Divider,
  EmptyState,
  RoundButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SkeletonList,
  Text,
} from "@/components";
import { spacing } from "@/theme";
import { HotspotRow } from "./HotspotRow";
import { HOTSPOT_RULE } from "./hotspotText";
import { DEFAULT_DAY_COUNT, getRecentRange } from "./recentRange";

const PAGE_SIZE = 50;
const PERIOD_OPTIONS = [
  { value: "7", label: "7 days" },
  { value: "30", label: "30 days" },
  { value: "90", label: "90 days" },
  { value: "365", label: "1 year" },
];

export function HotspotsScreen() {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const range = getRecentRange(dayCount);
  const list = useCursorList(
    listHotspotsInfiniteOptions({ query: { ...range, limit: PAGE_SIZE } }),
  );

  const mapButton = (
    <RoundButton
      icon="map-outline"
      label="Open map"
      onPress={() => router.navigate({ pathname: "/map", params: range })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Hotspots" onBack={router.back} right={mapButton} />}
      banner={<QueryBanner query={list} />}
    >
      <View style={styles.controls}>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={String(dayCount)}
          onChange={(value) => setDayCount(Number(value))}
        />
      </View>
      <PagedList
        list={list}
        keyExtractor={(hotspot) => hotspot.id}
        renderItem={({ item }) => <HotspotRow hotspot={item} range={range} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          list.items?.length ? (
            <Text variant="secondary" tone="muted">
              Places where {HOTSPOT_RULE}, with the most people first.
            </Text>
          ) : null
        }
        skeleton={<SkeletonList />}
        errorTitle="Couldn’t load the hotspots"
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="No hotspots in this period"
            message={`One appears when ${HOTSPOT_RULE}.`}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
