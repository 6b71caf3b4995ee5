import type { AlertDetailResponse } from "@/api/generated";

export function buildAlert(overrides: Partial<AlertDetailResponse> = {}): AlertDetailResponse {
  return {
    id: "a1",
    brandId: "b1",
    productSku: "KH-HO-200",
    productName: "Amla Hair Oil",
    batch: null,
    shopName: null,
    description: "The cap has no seal.",
    consumerId: null,
    consumerName: null,
    lat: 12.9716,
    lng: 77.5946,
    city: "Bengaluru",
    state: "Karnataka",
    zone: "South",
    photoUrl: null,
    thumbnailUrl: null,
    photoError: null,
    status: "new",
    note: null,
    history: [],
    read: true,
    reportedAt: "2026-03-10T10:42:00+05:30",
    ...overrides,
  };
}
