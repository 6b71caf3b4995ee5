import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import type { Coordinate } from "@/services/streetMap";
import { spacing } from "@/theme";
import type { MapCanvasProps } from "../canvasProps";
import {
  clamp,
  clampCamera,
  panCamera,
  toCoordinate,
  toViewPoint,
  zoomCamera,
} from "../geometry/camera";
import { findZone, INDIA_BOUNDS } from "../geometry/outlines";
import { HotspotBadge } from "./HotspotBadge";
import { ReportMarker } from "./ReportMarker";
import { ScaleBar } from "./ScaleBar";
import { useAnimatedCamera } from "./useAnimatedCamera";
import { ZoneLayer } from "./ZoneLayer";

/** From this zoom the coast and borders are often out of view, so labels and a scale appear. */
const DETAIL_ZOOM = 5.5;
const MAX_TAP_DISTANCE = 10;

/** The zone map drawn in SVG, which needs no key, tiles or connection. */
export function OutlineMap(props: MapCanvasProps) {
  const { zones, markers, hotspots, viewSize, bottomInset, zoomRange } = props;
  const { camera, moveCamera, getCamera } = useAnimatedCamera(props.targetCamera);
  const isDetailed = camera.zoom >= DETAIL_ZOOM;

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      moveCamera(clampCamera(panCamera(getCamera(), { x: changeX, y: changeY }), INDIA_BOUNDS));
    })
    .onEnd(() => props.onCameraChange(getCamera()));

  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = clamp(getCamera().zoom + Math.log2(scaleChange), zoomRange.min, zoomRange.max);
      const zoomedCamera = zoomCamera(getCamera(), zoom, { x: focalX, y: focalY }, viewSize);
      moveCamera(clampCamera(zoomedCamera, INDIA_BOUNDS));
    })
    .onEnd(() => props.onCameraChange(getCamera()));

  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => {
      const zone = findZone(toCoordinate(point, getCamera(), viewSize));
      if (zone) props.onZonePress(zone);
    });

  function renderAt(coordinate: Coordinate, key: string, content: ReactNode) {
    const { x, y } = toViewPoint(coordinate, camera, viewSize);
    if (x < 0 || x > viewSize.width || y < 0 || y > viewSize.height + bottomInset) return null;
    return (
      <View
        key={key}
        style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        {content}
      </View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View testID="outline-map" collapsable={false} style={styles.map}>
        <GestureDetector gesture={tap}>
          <View aria-hidden collapsable={false}>
            <Svg width={viewSize.width} height={viewSize.height + bottomInset}>
              <ZoneLayer
                zones={zones}
                camera={camera}
                size={viewSize}
                fillOpacity={isDetailed ? 0.16 : 0.28}
                strokeWidth={1}
              />
            </Svg>
          </View>
        </GestureDetector>
        {markers.map((marker) =>
          renderAt(
            marker,
            marker.id,
            <ReportMarker marker={marker} hasLabel={isDetailed} onPress={props.onMarkerPress} />,
          ),
        )}
        {hotspots.map((hotspot) =>
          renderAt(
            hotspot,
            hotspot.id,
            <HotspotBadge hotspot={hotspot} onPress={props.onHotspotPress} />,
          ),
        )}
        {isDetailed && (
          <View style={[styles.scaleBar, { bottom: bottomInset + spacing.md }]}>
            <ScaleBar camera={camera} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const ANCHOR_SIZE = 120;

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  // Centres its content on the translated point, and is large enough to hold all of its touch area.
  anchor: {
    position: "absolute",
    top: -ANCHOR_SIZE / 2,
    left: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  scaleBar: { position: "absolute", left: spacing.gutter },
});
