import { fireEvent, screen } from "@testing-library/react-native";
import type { MapMarker, ZoneMapResponse } from "@/api/generated";
import { ZONES } from "@/lib/zones";
import { fakeApi, renderScreen } from "@/testing";
import { ZoneMapScreen } from "./ZoneMapScreen";

export const PERIOD = { from: "2026-04-01", to: "2026-06-30" };
/** The part of the map that the panel leaves uncovered. */
export const VIEW_SIZE = { width: 390, height: 440 };
const PANEL_HEIGHT = 340;

const PUNE_REPORT: MapMarker = {
  id: "a1",
  lat: 18.52,
  lng: 73.86,
  city: "Pune",
  reportCount: 1,
  bounds: null,
};

export const DELHI_CLUSTER: MapMarker = {
  id: "a2",
  lat: 28.65,
  lng: 77.23,
  city: "Delhi",
  reportCount: 21,
  bounds: { south: 28.4, west: 77, north: 28.9, east: 77.5 },
};

export function buildZoneMap(overrides: Partial<ZoneMapResponse> = {}): ZoneMapResponse {
  const risks = {
    North: { reportCount: 21, riskLevel: "high" },
    West: { reportCount: 5, riskLevel: "medium" },
  } as const;
  return {
    zones: ZONES.map((zone) => ({
      zone,
      ...(zone === "North" || zone === "West"
        ? risks[zone]
        : { reportCount: 0, riskLevel: "none" }),
    })),
    markers: [DELHI_CLUSTER, PUNE_REPORT],
    outsideIndiaCount: 0,
    ...overrides,
  };
}

export const DELHI_HOTSPOT = {
  id: "h1",
  lat: 28.65,
  lng: 77.23,
  city: "Delhi",
  isIncreasing: true,
};

/** Renders and lays out the screen, with default responses for the routes that have none. */
export async function renderZoneMap(options: Parameters<typeof renderScreen>[1] = {}) {
  if (!fakeApi.has("GET /reports/map")) fakeApi.on("GET /reports/map", buildZoneMap());
  if (!fakeApi.has("GET /hotspots")) fakeApi.on("GET /hotspots", { items: [] });
  await renderScreen(<ZoneMapScreen />, { params: PERIOD, ...options });

  const heights = { "zone-panel": PANEL_HEIGHT, "map-area": VIEW_SIZE.height + PANEL_HEIGHT };
  for (const [testId, height] of Object.entries(heights)) {
    const layout = { width: VIEW_SIZE.width, height };
    fireEvent(screen.getByTestId(testId), "layout", { nativeEvent: { layout } });
  }
}

export function getLastMapQuery() {
  return fakeApi.getRequests("GET /reports/map").at(-1)?.query;
}
