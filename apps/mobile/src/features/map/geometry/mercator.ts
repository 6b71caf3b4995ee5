import { type Coordinate, WORLD_SIZE } from "@/services/streetMap";

export type Point = { x: number; y: number };

const EQUATOR_LENGTH_METRES = 40_075_017;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the Web Mercator position at `zoom`, in points from 0°N 0°E, with y pointing south. */
export function projectCoordinate({ lat, lng }: Coordinate, zoom: number): Point {
  const radius = (WORLD_SIZE * 2 ** zoom) / (2 * Math.PI);
  return { x: radius * toRadians(lng), y: -radius * Math.asinh(Math.tan(toRadians(lat))) };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const radius = (WORLD_SIZE * 2 ** zoom) / (2 * Math.PI);
  const radiansPerDegree = toRadians(1);
  return {
    lat: Math.atan(Math.sinh(-y / radius)) / radiansPerDegree,
    lng: x / radius / radiansPerDegree,
  };
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_METRES * Math.cos(toRadians(lat))) / (WORLD_SIZE * 2 ** zoom);
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
