import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import type { Coordinate } from "@/services/streetMap";
import { spacing } from "@/theme";
import type { MapCanvasProps } from "../canvasProps";
import { toViewPoint } from "../geometry/camera";
import { HotspotBadge } from "./HotspotBadge";
import { ReportMarker } from "./ReportMarker";
import { ScaleBar } from "./ScaleBar";
import { useAnimatedCamera } from "./useAnimatedCamera";
import { useMapGestures } from "./useMapGestures";
import { ZoneLayer } from "./ZoneLayer";

/** From this zoom the coast and borders are often out of view, so labels and a scale appear. */
const DETAIL_ZOOM = 5.5;
const ANCHOR_SIZE = 120;

/** The zone map drawn in SVG, which needs no key, tiles or connection. */
export function OutlineMap(props: MapCanvasProps) {
  const { zones, markers, hotspots, viewSize, bottomInset } = props;
  const { camera, moveCamera, getCamera } = useAnimatedCamera(props.targetCamera);
  const { panAndPinch, zoneTap } = useMapGestures(props, getCamera, moveCamera);
  const isDetailed = camera.zoom >= DETAIL_ZOOM;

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
    <GestureDetector gesture={panAndPinch}>
      <View testID="outline-map" collapsable={false} style={styles.map}>
        <GestureDetector gesture={zoneTap}>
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
