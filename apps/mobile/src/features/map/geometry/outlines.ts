import { ZONES, type Zone } from "@/lib/zones";
import type { Coordinate } from "@/services/streetMap";
import { getBounds } from "./camera";
import { projectCoordinate } from "./mercator";
import zoneOutlines from "./zoneOutlines.json";

type Ring = readonly Coordinate[];

/** The zoom level at which `ZoneOutline.path` is projected. */
export const PATH_ZOOM = 4;

export type ZoneOutline = { zone: Zone; rings: readonly Ring[]; path: string };

function formatPath(ring: Ring): string {
  const points = ring.map((coordinate) => projectCoordinate(coordinate, PATH_ZOOM));
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}Z`;
}

export const ZONE_OUTLINES: readonly ZoneOutline[] = ZONES.map((zone) => {
  const rings = zoneOutlines[zone].map((ring) => ring.map(([lng = 0, lat = 0]) => ({ lat, lng })));
  return { zone, rings, path: rings.map(formatPath).join("") };
});

export const INDIA_BOUNDS = getBounds(ZONE_OUTLINES.flatMap(({ rings }) => rings.flat()));

/** Even-odd ray casting; the ring's last vertex repeats its first. */
function ringContains(ring: Ring, { lat, lng }: Coordinate): boolean {
  const crossedEdges = ring.filter((start, index) => {
    const end = ring[index + 1];
    if (!end || start.lat > lat === end.lat > lat) return false;
    return lng < start.lng + ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng);
  });
  return crossedEdges.length % 2 === 1;
}

export function findZone(coordinate: Coordinate): Zone | undefined {
  return ZONE_OUTLINES.find(({ rings }) => rings.some((ring) => ringContains(ring, coordinate)))
    ?.zone;
}
