import { type ReactNode, type Ref, useCallback, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api";
import type { MapMarker, ZoneMapResponse } from "@/api/generated";
import { RoundButton, showToast } from "@/components";
import { useServices } from "@/services";
import { sizes, spacing } from "@/theme";
import type { MapCanvasProps } from "./canvasProps";
import { clamp, getViewBounds, type Size } from "./geometry/camera";
import { describeMarker, getClusterCamera, MAX_ZOOM, selectVisibleHotspots } from "./markers";
import { OutlineMap } from "./outline/OutlineMap";
import { type MapFilter, useRankedHotspots, useViewportMarkers } from "./queries";
import { StreetZoneMap } from "./street/StreetZoneMap";
import { useMapCamera } from "./useMapCamera";
import type { MapNavigation } from "./useMapNavigation";
import { NO_ZONE_RISKS } from "./zoneTints";

const ZOOM_RANGE = { min: 2.5, max: MAX_ZOOM };
const VIEWPORT_MARGIN = 2 * sizes.touchTarget;
/** The space kept for Google's logo or the scale bar. */
const CAPTION_HEIGHT = 40;

export type ZoneMapHandle = { showAllIndia: () => void };

type Props = {
  ref: Ref<ZoneMapHandle>;
  filter: MapFilter;
  overview: ZoneMapResponse | undefined;
  navigation: MapNavigation;
  viewSize: Size;
  bottomInset: number;
  /** Controls for the top right corner. */
  children: ReactNode;
};

/** Shows the street map where it is available and the outline map otherwise. */
export function ZoneMap({ ref, filter, overview, navigation, viewSize, ...props }: Props) {
  const { StreetMap } = useServices().maps;
  const isOffline = useIsOffline();
  const [prefersStreetMap, setPrefersStreetMap] = useState(true);
  const { home, target, current, moveCamera, setCurrentCamera } = useMapCamera(viewSize);
  useImperativeHandle(ref, () => ({ showAllIndia: () => moveCamera(home) }), [moveCamera, home]);

  const bounds = getViewBounds(current, viewSize, VIEWPORT_MARGIN);
  const markers = useViewportMarkers(filter, bounds, current.zoom, overview?.markers);
  const hotspots = selectVisibleHotspots(useRankedHotspots(filter), bounds, current.zoom);

  const canShowStreetMap = StreetMap !== undefined && !isOffline;
  const isStreetMapShown = canShowStreetMap && prefersStreetMap;
  const [wasStreetMapShown, setWasStreetMapShown] = useState(isStreetMapShown);
  if (wasStreetMapShown !== isStreetMapShown) {
    // The map that takes over starts where the other one was.
    setWasStreetMapShown(isStreetMapShown);
    moveCamera(current);
  }

  const handleTileTimeout = useCallback(() => {
    setPrefersStreetMap(false);
    showToast({ tone: "info", message: "The street map didn’t load, so this is the outline map." });
  }, []);

  function handleMarkerPress(marker: MapMarker) {
    const closerCamera = marker.bounds && getClusterCamera(marker.bounds, current, viewSize);
    if (!closerCamera) {
      navigation.openMarker(marker);
    } else if (isOffline) {
      // The server forms the clusters, so a closer view would show the same one.
      showToast({ tone: "info", message: `${describeMarker(marker)}. Reconnect to see each one.` });
    } else {
      moveCamera(closerCamera);
    }
  }

  function changeZoom(levelCount: number) {
    moveCamera({
      ...current,
      zoom: clamp(current.zoom + levelCount, ZOOM_RANGE.min, ZOOM_RANGE.max),
    });
  }

  const canvasProps: MapCanvasProps = {
    zones: overview?.zones ?? NO_ZONE_RISKS,
    markers,
    hotspots,
    targetCamera: target,
    zoomRange: ZOOM_RANGE,
    viewSize,
    bottomInset: props.bottomInset,
    onCameraChange: setCurrentCamera,
    onZonePress: navigation.openZone,
    onMarkerPress: handleMarkerPress,
    onHotspotPress: navigation.openHotspot,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      {isStreetMapShown ? (
        <StreetZoneMap {...canvasProps} StreetMap={StreetMap} onTileTimeout={handleTileTimeout} />
      ) : (
        <OutlineMap {...canvasProps} />
      )}
      <View style={styles.topControls}>{props.children}</View>
      <View style={[styles.buttons, { bottom: props.bottomInset + CAPTION_HEIGHT }]}>
        <RoundButton
          icon="add"
          label="Zoom in"
          isDisabled={current.zoom >= ZOOM_RANGE.max}
          onPress={() => changeZoom(1)}
        />
        <RoundButton
          icon="remove"
          label="Zoom out"
          isDisabled={current.zoom <= ZOOM_RANGE.min}
          onPress={() => changeZoom(-1)}
        />
      </View>
      {canShowStreetMap && (
        <View style={[styles.layerButton, { bottom: props.bottomInset + spacing.md }]}>
          <RoundButton
            icon="layers-outline"
            label={isStreetMapShown ? "Show the outline map" : "Show the street map"}
            onPress={() => setPrefersStreetMap(!isStreetMapShown)}
          />
        </View>
      )}
    </View>
  );
}

// The controls sit in the corners that India leaves free.
const styles = StyleSheet.create({
  topControls: { position: "absolute", top: spacing.md, right: spacing.gutter },
  buttons: { position: "absolute", left: spacing.md, gap: spacing.sm },
  layerButton: { position: "absolute", right: spacing.md },
});
