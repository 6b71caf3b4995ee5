import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import type { MapCamera } from "@/services/streetMap";
import type { MapCanvasProps } from "../canvasProps";
import { clamp, clampCamera, panCamera, toCoordinate, zoomCamera } from "../geometry/camera";
import { findZone, INDIA_BOUNDS } from "../geometry/outlines";

const MAX_TAP_DISTANCE = 10;

export function useMapGestures(
  { viewSize, zoomRange, onCameraChange, onZonePress }: MapCanvasProps,
  getCamera: () => MapCamera,
  moveCamera: (camera: MapCamera) => void,
) {
  return useMemo(() => {
    const moveWithinIndia = (camera: MapCamera) => moveCamera(clampCamera(camera, INDIA_BOUNDS));

    const pan = Gesture.Pan()
      .withTestId("map-pan")
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        moveWithinIndia(panCamera(getCamera(), { x: changeX, y: changeY }));
      })
      .onEnd(() => onCameraChange(getCamera()));

    const pinch = Gesture.Pinch()
      .withTestId("map-pinch")
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => {
        const camera = getCamera();
        const zoom = clamp(camera.zoom + Math.log2(scaleChange), zoomRange.min, zoomRange.max);
        moveWithinIndia(zoomCamera(camera, zoom, { x: focalX, y: focalY }, viewSize));
      })
      .onEnd(() => onCameraChange(getCamera()));

    const zoneTap = Gesture.Tap()
      .withTestId("map-tap")
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((point) => {
        const zone = findZone(toCoordinate(point, getCamera(), viewSize));
        if (zone) onZonePress(zone);
      });

    return { panAndPinch: Gesture.Simultaneous(pan, pinch), zoneTap };
  }, [viewSize, zoomRange, onCameraChange, onZonePress, getCamera, moveCamera]);
}
