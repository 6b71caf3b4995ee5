import type { HotspotDetailResponse } from "@/api/generated";
import { getRecentRange } from "./recentRange";

export function buildHotspot(overrides?: Partial<HotspotDetailResponse>): HotspotDetailResponse {
  const { from, to } = getRecentRange(35);
  return {
    id: "h1",
    city: "Delhi",
    state: "Delhi",
    zone: "North",
    lat: 28.65,
    lng: 77.21,
    radiusKm: 2.4,
    reportCount: 14,
    reporterCount: 12,
    isIncreasing: true,
    topProduct: "Amla Hair Oil",
    trend: {
      firstDay: from,
      lastDay: to,
      dailyCounts: new Array(35).fill(0),
      recentCount: 9,
      weeklyMean: 1.5,
    },
    topProducts: [{ value: "HO-200", name: "Amla Hair Oil", reportCount: 11 }],
    topBatches: [{ value: "AH-2291", reportCount: 10 }],
    topShops: [{ value: "Gupta General Store", reportCount: 7 }],
    statusCounts: [
      { status: "new", reportCount: 6 },
      { status: "confirmed", reportCount: 8 },
    ],
    points: [{ lat: 28.65, lng: 77.21 }],
    ...overrides,
  };
}
