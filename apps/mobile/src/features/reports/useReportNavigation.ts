import { router } from "expo-router";
import { useMemo } from "react";
import type { Zone } from "@/lib/zones";
import { openZoneAlerts } from "./alertLists";
import type { ReportQuery } from "./selection";

/** What a slice stands for. No `category` means "Other", and a null `zone` is outside India. */
export type SliceTarget = { category?: string } | { zone: Zone | null };

/** Opens the screens behind a report, with the report's period and filter. */
export function useReportNavigation({ from, to, hideDismissed = false }: ReportQuery) {
  return useMemo(
    () => ({
      openSlice: (target: SliceTarget) =>
        "zone" in target
          ? openZoneAlerts(target.zone, { from, to, hideDismissed })
          : router.navigate({ pathname: "/reports/records", params: { ...target, from, to } }),
      openMap: () =>
        router.navigate({
          pathname: "/map",
          params: { from, to, hideDismissed: String(hideDismissed) },
        }),
    }),
    [from, to, hideDismissed],
  );
}
