import { clamp } from "react-native-reanimated";

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** `x` and `y` are the offset of the content's centre from the viewport's. */
export type Zoom = Point & { scale: number };
/** `content` is the photo's size at scale 1. */
export type Frame = { viewport: Size; content: Size };

export const MAX_SCALE = 5;
export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Returns the frame of a photo that is scaled to fit inside `viewport`. */
export function fitFrame(photo: Size, viewport: Size): Frame {
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return {
    viewport: { width: viewport.width, height: viewport.height },
    content: { width: photo.width * scale, height: photo.height * scale },
  };
}

/** Moves by `offset` as far as the content's edge. Content smaller than the viewport is centred. */
export function panBy(zoom: Zoom, offset: Point, { viewport, content }: Frame): Zoom {
  "worklet";
  const maxX = Math.max(content.width * zoom.scale - viewport.width, 0) / 2;
  const maxY = Math.max(content.height * zoom.scale - viewport.height, 0) / 2;
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + offset.x, -maxX, maxX),
    y: clamp(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Scales so that the content under `focus`, a point of the viewport, stays under it. */
export function zoomAround(zoom: Zoom, requestedScale: number, focus: Point, frame: Frame): Zoom {
  "worklet";
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const shrinkage = 1 - scale / zoom.scale;
  const offset = {
    x: (focus.x - frame.viewport.width / 2 - zoom.x) * shrinkage,
    y: (focus.y - frame.viewport.height / 2 - zoom.y) * shrinkage,
  };
  return panBy({ ...zoom, scale }, offset, frame);
}
