import type { MapMarker } from "@/api/generated";
import { formatCount } from "@/lib/text";
import type { Coordinate, MapCamera } from "@/services/streetMap";
import { sizes } from "@/theme";
import { type Bounds, containsCoordinate, fitBounds, type Size } from "./geometry/camera";
import { getDistance, projectCoordinate } from "./geometry/mercator";

export const MAX_ZOOM = 15;
const MAX_HOTSPOT_COUNT = 12;
const CLUSTER_PADDING = 64;

export type MapHotspot = Coordinate & {
  id: string;
  city: string | null;
  isIncreasing: boolean;
};

export function describeMarker({ reportCount, city }: MapMarker): string {
  return reportCount === 1
    ? `Report in ${city}`
    : `${formatCount(reportCount, "report")} near ${city}`;
}

export function describeHotspot({ city, isIncreasing }: MapHotspot): string {
  return `${isIncreasing ? "Rising hotspot" : "Hotspot"}${city ? ` in ${city}` : ""}`;
}

/** Returns a closer camera on a cluster, or null when no zoom level would separate its reports. */
export function getClusterCamera(bounds: Bounds, camera: MapCamera, size: Size): MapCamera | null {
  const diagonalAtMaxZoom = getDistance(
    projectCoordinate({ lat: bounds.north, lng: bounds.west }, MAX_ZOOM),
    projectCoordinate({ lat: bounds.south, lng: bounds.east }, MAX_ZOOM),
  );
  if (diagonalAtMaxZoom <= sizes.touchTarget || camera.zoom >= MAX_ZOOM) return null;

  const fitted = fitBounds(bounds, size, { padding: CLUSTER_PADDING });
  return { ...fitted, zoom: Math.min(Math.max(fitted.zoom, camera.zoom + 1), MAX_ZOOM) };
}

/** Returns the top-ranked hotspots within `bounds`, leaving out those that would overlap. */
export function selectVisibleHotspots(
  rankedHotspots: readonly MapHotspot[],
  bounds: Bounds,
  zoom: number,
): MapHotspot[] {
  const selected: MapHotspot[] = [];
  for (const hotspot of rankedHotspots) {
    if (selected.length === MAX_HOTSPOT_COUNT) break;
    const point = projectCoordinate(hotspot, zoom);
    const isOverlapping = selected.some(
      (other) => getDistance(point, projectCoordinate(other, zoom)) < sizes.touchTarget,
    );
    if (containsCoordinate(bounds, hotspot) && !isOverlapping) selected.push(hotspot);
  }
  return selected;
}
