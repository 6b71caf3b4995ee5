import { router } from "expo-router";
import type { DateRange } from "@/lib/periods";
import { formatZoneTitle, type Zone } from "@/lib/zones";

export type AlertListFilter = DateRange & { hideDismissed: boolean };

/** Opens the counterfeit reports that match both `params` and `filter`. */
export function openAlertList(
  params: { title: string } & Record<string, string | number>,
  { from, to, hideDismissed }: AlertListFilter,
): void {
  router.navigate({
    pathname: "/alerts/list",
    params: { ...params, from, to, hideDismissed: String(hideDismissed) },
  });
}

/** A null `zone` opens the reports from outside India. */
export function openZoneAlerts(zone: Zone | null, filter: AlertListFilter): void {
  const title = formatZoneTitle(zone);
  openAlertList(zone ? { title, zone } : { title, outsideIndia: "true" }, filter);
}
