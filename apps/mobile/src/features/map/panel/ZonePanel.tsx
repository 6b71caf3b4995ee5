import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { QueryView } from "@/api";
import type { ZoneMapResponse } from "@/api/generated";
import { RowGroup, Skeleton, SkeletonGroup, SpringPressable, Text } from "@/components";
import { formatCount } from "@/lib/text";
import { ZONES } from "@/lib/zones";
import { colors, radii, sizes, spacing } from "@/theme";
import type { MapNavigation } from "../useMapNavigation";
import { RefreshStatus } from "./RefreshStatus";
import { ZoneRow } from "./ZoneRow";

// On a short screen the list scrolls, and half a row shows that there is more.
const MIN_LIST_HEIGHT = 3.5 * sizes.touchTarget;
const HEIGHT_RESERVED_FOR_MAP = 520;

type Props = {
  query: UseQueryResult<ZoneMapResponse, unknown>;
  hideDismissed: boolean;
  navigation: MapNavigation;
};

function formatTotal({ zones, outsideIndiaCount }: ZoneMapResponse): string {
  const total = zones.reduce((sum, { reportCount }) => sum + reportCount, 0);
  const count = total === 0 ? "No reports" : formatCount(total, "report");
  return outsideIndiaCount > 0 ? `${count} in India` : count;
}

/** The floating zone list, which is also the map's accessible form. */
export function ZonePanel({ query, hideDismissed, navigation }: Props) {
  const [isExpanded, setIsExpanded] = useState(true);
  const { height } = useWindowDimensions();
  const listStyle = { maxHeight: Math.max(MIN_LIST_HEIGHT, height - HEIGHT_RESERVED_FOR_MAP) };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-spacing.md, spacing.md])
    .onEnd(({ translationY }) => setIsExpanded(translationY < 0));

  return (
    <View style={styles.panel}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <SpringPressable
            aria-expanded={isExpanded}
            accessibilityHint={isExpanded ? "Hides the zone list" : "Shows the zone list"}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.header}
          >
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <Text variant="heading">{query.data ? formatTotal(query.data) : "Zones"}</Text>
              {query.data && (
                <RefreshStatus updatedAt={query.dataUpdatedAt} hasFailed={query.isError} />
              )}
            </View>
            {hideDismissed && (
              <Text variant="secondary" tone="muted">
                Dismissed reports are hidden
              </Text>
            )}
          </SpringPressable>
        </View>
      </GestureDetector>
      {isExpanded && (
        <ScrollView style={query.isError && !query.data ? undefined : listStyle}>
          <QueryView query={query} skeleton={<ZoneSkeleton />} errorTitle="Couldn’t load the map">
            {(zoneMap) => <ZoneList zoneMap={zoneMap} navigation={navigation} />}
          </QueryView>
        </ScrollView>
      )}
    </View>
  );
}

function ZoneList({
  zoneMap,
  navigation,
}: {
  zoneMap: ZoneMapResponse;
  navigation: MapNavigation;
}) {
  const zones = [...zoneMap.zones].sort((first, second) => second.reportCount - first.reportCount);
  const maxCount = Math.max(...zones.map(({ reportCount }) => reportCount), 1);

  return (
    <View style={styles.list}>
      <RowGroup>
        {zones.map(({ zone, reportCount, riskLevel }) => (
          <ZoneRow
            key={zone}
            zone={zone}
            reportCount={reportCount}
            maxCount={maxCount}
            riskLevel={riskLevel}
            onPress={() => navigation.openZone(zone)}
          />
        ))}
        {zoneMap.outsideIndiaCount > 0 && (
          <ZoneRow
            zone={null}
            reportCount={zoneMap.outsideIndiaCount}
            maxCount={maxCount}
            onPress={() => navigation.openZone(null)}
          />
        )}
      </RowGroup>
    </View>
  );
}

function ZoneSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <RowGroup>
        {ZONES.map((zone) => (
          <View key={zone} style={styles.skeletonRow}>
            <Skeleton width="25%" />
            <Skeleton width="35%" height={spacing.xs} />
            <Skeleton width="18%" height={22} radius={radii.pill} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    overflow: "hidden",
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs },
  handle: {
    alignSelf: "center",
    width: sizes.chip,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  list: { paddingHorizontal: spacing.lg },
  skeletonRow: {
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
