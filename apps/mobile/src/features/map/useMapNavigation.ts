import { router } from "expo-router";
import { useMemo } from "react";
import type { MapMarker } from "@/api/generated";
import { openAlertList, openZoneAlerts } from "@/features/reports/alertLists";
import type { Zone } from "@/lib/zones";
import type { MapHotspot } from "./markers";
import type { MapFilter } from "./queries";

/** Opens the screens behind the map, with the map's filter applied to them. */
export function useMapNavigation({ from, to, hideDismissed }: MapFilter) {
  return useMemo(() => {
    const filter = { from, to, hideDismissed };

    return {
      openZone: (zone: Zone | null) => openZoneAlerts(zone, filter),
      openMarker: ({ id, city, bounds }: MapMarker) =>
        bounds
          ? openAlertList({ title: city, ...bounds }, filter)
          : router.navigate(`/alerts/${id}`),
      openHotspot: ({ id }: MapHotspot) =>
        router.navigate({ pathname: "/hotspots/[id]", params: { id, from, to } }),
    };
  }, [from, to, hideDismissed]);
}

export type MapNavigation = ReturnType<typeof useMapNavigation>;
