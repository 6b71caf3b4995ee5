import type { ConsumerResponse } from "@/api/generated";
import { addDays, getIndiaToday } from "@/lib/indiaTime";

export function buildConsumer(overrides: Partial<ConsumerResponse> = {}): ConsumerResponse {
  return {
    id: "c1",
    brandId: "brand-1",
    externalId: null,
    name: "Asha Verma",
    email: "asha@example.com",
    phone: "+919876543210",
    city: "Pune",
    state: "Maharashtra",
    zone: "West",
    birthday: "1990-03-14",
    anniversary: null,
    consent: true,
    consentChangedAt: "2024-04-01T04:30:00Z",
    consentSource: "consumerApp",
    source: "manual",
    createdAt: "2024-03-01T04:30:00Z",
    isMinor: false,
    canGreet: true,
    upcomingOccasions: [{ kind: "birthday", date: addDays(getIndiaToday(), 10) }],
    ...overrides,
  };
}
