import { router, Stack, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { QueryBanner } from "@/api";
import { Chip, RoundButton, Screen, ScreenHeader } from "@/components";
import {
  formatRelativePeriod,
  getCurrentPeriod,
  type Period,
  parseRange,
  toPeriod,
} from "@/lib/periods";
import { colors, sizes } from "@/theme";
import { MapFilterSheet } from "./MapFilterSheet";
import { ZonePanel } from "./panel/ZonePanel";
import { useMapOverview } from "./queries";
import { useLayoutSize } from "./useLayoutSize";
import { useMapNavigation } from "./useMapNavigation";
import { ZoneMap, type ZoneMapHandle } from "./ZoneMap";

function parsePeriod(params: unknown): Period {
  const range = parseRange(params);
  return range ? toPeriod(range) : getCurrentPeriod("month");
}

export function ZoneMapScreen() {
  const params = useLocalSearchParams();
  const [selection, setSelection] = useState(() => ({
    period: parsePeriod(params),
    hideDismissed: params.hideDismissed === "true",
  }));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [areaSize, handleAreaLayout] = useLayoutSize();
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const mapRef = useRef<ZoneMapHandle>(null);

  const { period, hideDismissed } = selection;
  const filter = { from: period.from, to: period.to, hideDismissed };
  const overview = useMapOverview(filter);
  const navigation = useMapNavigation(filter);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Zone map"
          onBack={router.back}
          right={
            <RoundButton
              icon="locate-outline"
              label="Show all of India"
              onPress={() => mapRef.current?.showAllIndia()}
            />
          }
        />
      }
      banner={<QueryBanner query={overview} />}
    >
      {/* From iOS 26 a drag anywhere would go back instead of panning the map. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View testID="map-area" style={styles.area} onLayout={handleAreaLayout}>
        {areaSize && panelSize && (
          <ZoneMap
            ref={mapRef}
            filter={filter}
            overview={overview.data}
            navigation={navigation}
            viewSize={{ width: areaSize.width, height: areaSize.height - panelSize.height }}
            bottomInset={panelSize.height}
          >
            <Chip
              label={formatRelativePeriod(period)}
              trailingIcon="chevron-down"
              onPress={() => setIsSheetVisible(true)}
            />
          </ZoneMap>
        )}
        <View testID="zone-panel" onLayout={handlePanelLayout}>
          <ZonePanel query={overview} hideDismissed={hideDismissed} navigation={navigation} />
        </View>
      </View>
      <MapFilterSheet
        isVisible={isSheetVisible}
        selection={selection}
        onChange={setSelection}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: "flex-end",
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
});
