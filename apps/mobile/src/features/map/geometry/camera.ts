import type { Coordinate, MapCamera } from "@/services/streetMap";
import { type Point, projectCoordinate, unprojectPoint } from "./mercator";

export type Size = { width: number; height: number };
export type Bounds = { south: number; west: number; north: number; east: number };
export type ZoomRange = { min: number; max: number };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  const latitudes = coordinates.map(({ lat }) => lat);
  const longitudes = coordinates.map(({ lng }) => lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

/** Returns the position of `coordinate` in a view of `size` that is centred on `camera`. */
export function toViewPoint(coordinate: Coordinate, camera: MapCamera, size: Size): Point {
  const point = projectCoordinate(coordinate, camera.zoom);
  const centre = projectCoordinate(camera, camera.zoom);
  return { x: point.x - centre.x + size.width / 2, y: point.y - centre.y + size.height / 2 };
}

export function toCoordinate(point: Point, camera: MapCamera, size: Size): Coordinate {
  const centre = projectCoordinate(camera, camera.zoom);
  return unprojectPoint(
    { x: centre.x + point.x - size.width / 2, y: centre.y + point.y - size.height / 2 },
    camera.zoom,
  );
}

/** Returns the area that a view of `size` shows, extended by `margin` points on each side. */
export function getViewBounds(camera: MapCamera, size: Size, margin: number): Bounds {
  const bounds = getBounds([
    toCoordinate({ x: -margin, y: -margin }, camera, size),
    toCoordinate({ x: size.width + margin, y: size.height + margin }, camera, size),
  ]);
  return { ...bounds, west: Math.max(bounds.west, -180), east: Math.min(bounds.east, 180) };
}

export function containsCoordinate(bounds: Bounds, { lat, lng }: Coordinate): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Returns the closest camera, up to `maxZoom`, that shows `bounds` with `padding` on each side. */
export function fitBounds(
  bounds: Bounds,
  size: Size,
  { padding, maxZoom = Number.POSITIVE_INFINITY }: { padding: number; maxZoom?: number },
): MapCamera {
  const topLeft = projectCoordinate({ lat: bounds.north, lng: bounds.west }, 0);
  const bottomRight = projectCoordinate({ lat: bounds.south, lng: bounds.east }, 0);
  const scale = Math.min(
    Math.max(size.width - 2 * padding, 1) / (bottomRight.x - topLeft.x),
    Math.max(size.height - 2 * padding, 1) / (bottomRight.y - topLeft.y),
  );
  const centre = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  return { ...unprojectPoint(centre, 0), zoom: Math.min(Math.log2(scale), maxZoom) };
}

/** Moves the map's content by `offset` points. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  const centre = projectCoordinate(camera, camera.zoom);
  const movedCentre = { x: centre.x - offset.x, y: centre.y - offset.y };
  return { ...unprojectPoint(movedCentre, camera.zoom), zoom: camera.zoom };
}

/** Changes the zoom while the location under `focalPoint` stays in position. */
export function zoomCamera(
  camera: MapCamera,
  zoom: number,
  focalPoint: Point,
  size: Size,
): MapCamera {
  const zoomedCamera = { ...camera, zoom };
  const movedPoint = toViewPoint(toCoordinate(focalPoint, camera, size), zoomedCamera, size);
  return panCamera(zoomedCamera, {
    x: focalPoint.x - movedPoint.x,
    y: focalPoint.y - movedPoint.y,
  });
}

export function clampCamera(camera: MapCamera, bounds: Bounds): MapCamera {
  return {
    lat: clamp(camera.lat, bounds.south, bounds.north),
    lng: clamp(camera.lng, bounds.west, bounds.east),
    zoom: camera.zoom,
  };
}

/** Returns the camera at `progress` (0 to 1), so that every location moves in a straight line. */
export function interpolateCamera(start: MapCamera, end: MapCamera, progress: number): MapCamera {
  const interpolateValue = (from: number, to: number) => from + (to - from) * progress;
  const viewSpan = interpolateValue(2 ** -start.zoom, 2 ** -end.zoom);
  return {
    lat: interpolateValue(start.lat, end.lat),
    lng: interpolateValue(start.lng, end.lng),
    zoom: -Math.log2(viewSpan),
  };
}
