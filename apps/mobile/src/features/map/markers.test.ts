import { INDIA_BOUNDS } from "./geometry/outlines";
import { getClusterCamera, MAX_ZOOM, type MapHotspot, selectVisibleHotspots } from "./markers";

const SIZE = { width: 390, height: 400 };
const CAMERA = { lat: 22, lng: 80, zoom: 4 };

function buildHotspot(id: string, lat: number, lng: number): MapHotspot {
  return { id, lat, lng, city: id, isIncreasing: false };
}

describe("getClusterCamera", () => {
  it("zooms in by at least a level on a cluster that already fills the view", () => {
    expect(getClusterCamera(INDIA_BOUNDS, CAMERA, SIZE)?.zoom).toBe(5);
  });

  it("gives no camera for reports a few metres apart", () => {
    const bounds = { south: 19, west: 72.9, north: 19.0002, east: 72.9002 };

    expect(getClusterCamera(bounds, CAMERA, SIZE)).toBeNull();
  });

  it("gives no camera at the maximum zoom", () => {
    expect(getClusterCamera(INDIA_BOUNDS, { ...CAMERA, zoom: MAX_ZOOM }, SIZE)).toBeNull();
  });
});

describe("selectVisibleHotspots", () => {
  const delhi = buildHotspot("Delhi", 28.65, 77.23);
  const meerut = buildHotspot("Meerut", 28.98, 77.71);

  it("keeps the higher-ranked of two overlapping hotspots", () => {
    expect(selectVisibleHotspots([delhi, meerut], INDIA_BOUNDS, 4)).toEqual([delhi]);
  });

  it("shows both once the zoom separates them", () => {
    expect(selectVisibleHotspots([delhi, meerut], INDIA_BOUNDS, 8)).toEqual([delhi, meerut]);
  });

  it("leaves out hotspots beyond the view", () => {
    const bounds = { ...INDIA_BOUNDS, west: 77.5 };

    expect(selectVisibleHotspots([delhi, meerut], bounds, 8)).toEqual([meerut]);
  });

  it("stops at the twelve highest-ranked", () => {
    const hotspots = Array.from({ length: 20 }, (_, index) =>
      buildHotspot(String(index), 10 + index, 78),
    );

    expect(selectVisibleHotspots(hotspots, INDIA_BOUNDS, 8)).toEqual(hotspots.slice(0, 12));
  });
});
