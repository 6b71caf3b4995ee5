import type { AlertStatus } from "@/api/generated";
import { joinFacts } from "@/lib/text";
import { formatZone, isZone, type Zone } from "@/lib/zones";
import { STATUS_DISPLAYS } from "../alertStatuses";
import type { AlertQuery } from "../queries";

export type FeedFilter = {
  isUnreadOnly: boolean;
  statuses: AlertStatus[];
  /** The member null selects the reports outside India. */
  zones: (Zone | null)[];
};

export const EMPTY_FILTER: FeedFilter = { isUnreadOnly: false, statuses: [], zones: [] };

export function isFilterApplied({ isUnreadOnly, statuses, zones }: FeedFilter): boolean {
  return isUnreadOnly || statuses.length > 0 || zones.length > 0;
}

/** "Unread · New or Confirmed · West". */
export function formatFilter({ isUnreadOnly, statuses, zones }: FeedFilter): string {
  return joinFacts(
    isUnreadOnly && "Unread",
    statuses.map((status) => STATUS_DISPLAYS[status].label).join(" or "),
    zones.map(formatZone).join(" or "),
  );
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function toAlertQuery(filter: FeedFilter, search: string): AlertQuery {
  return {
    search: search || undefined,
    unread: filter.isUnreadOnly || undefined,
    status: filter.statuses,
    zone: filter.zones.filter(isZone),
    outsideIndia: filter.zones.includes(null) || undefined,
  };
}
