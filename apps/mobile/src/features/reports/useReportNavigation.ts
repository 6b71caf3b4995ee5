import { useRouter } from "expo-router";
import { useMemo } from "react";
import { formatZone, type Zone } from "@/lib/zones";
import type { ReportQuery } from "./selection";

/** What a slice stands for. No `category` means "Other", and a null `zone` is outside India. */
export type SliceTarget = { category?: string } | { zone: Zone | null };

/** Opens the screens behind a report, with the report's period and filter. */
export function useReportNavigation({ from, to, hideDismissed = false }: ReportQuery) {
  const router = useRouter();

  return useMemo(() => {
    const filter = { from, to, hideDismissed: String(hideDismissed) };

    function openSlice(target: SliceTarget) {
      if ("zone" in target) {
        const { zone } = target;
        const params = zone
          ? { title: `${formatZone(zone)} zone`, zone }
          : { title: formatZone(null), outsideIndia: "true" };
        router.push({ pathname: "/alerts/list", params: { ...params, ...filter } });
      } else {
        router.push({ pathname: "/reports/records", params: { ...target, from, to } });
      }
    }

    return { openSlice, openMap: () => router.push({ pathname: "/map", params: filter }) };
  }, [router, from, to, hideDismissed]);
}
