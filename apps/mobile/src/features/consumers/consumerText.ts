import type { ConsumerResponse, OccasionResponse } from "@/api/generated";
import type { IconName } from "@/components";
import { formatDayDistance } from "@/lib/dates";
import { joinFacts } from "@/lib/text";
import { formatZoneTitle } from "@/lib/zones";

export const OCCASION_DISPLAYS = {
  birthday: { label: "Birthday", icon: "gift-outline" },
  anniversary: { label: "Anniversary", icon: "heart-outline" },
} satisfies Record<OccasionResponse["kind"], { label: string; icon: IconName }>;

/** "Birthday in 10 days" */
export function formatOccasion({ kind, date }: OccasionResponse): string {
  return `${OCCASION_DISPLAYS[kind].label} ${formatDayDistance(date)}`;
}

/** "+91 98765 43210" for "+919876543210". */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, "$1 $2 $3");
}

export function formatConsumerLocation({ city, state, zone }: ConsumerResponse): string {
  return joinFacts(city ?? state, zone && formatZoneTitle(zone));
}
