import { clamp } from "react-native-reanimated";

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** `x` and `y` are the offset of the content's centre from the viewport's. */
export type Zoom = Point & { scale: number };

export const MAX_SCALE = 5;
export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves by `offset`, but never so far that the content's edge comes inside the viewport. */
export function panBy(zoom: Zoom, offset: Point, viewport: Size): Zoom {
  "worklet";
  const maxX = (viewport.width * (zoom.scale - 1)) / 2;
  const maxY = (viewport.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + offset.x, -maxX, maxX),
    y: clamp(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Scales so that the content under `focus`, a point of the viewport, stays under it. */
export function zoomAround(zoom: Zoom, requestedScale: number, focus: Point, viewport: Size): Zoom {
  "worklet";
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const shrinkage = 1 - scale / zoom.scale;
  const offset = {
    x: (focus.x - viewport.width / 2 - zoom.x) * shrinkage,
    y: (focus.y - viewport.height / 2 - zoom.y) * shrinkage,
  };
  return panBy({ ...zoom, scale }, offset, viewport);
}
