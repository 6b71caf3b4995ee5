import { useRouter } from "expo-router";
import { useMemo } from "react";
import type { MapMarker } from "@/api/generated";
import { formatZone, type Zone } from "@/lib/zones";
import type { MapHotspot } from "./markers";
import type { MapFilter } from "./queries";

/** Opens the screens behind the map, with the map's filter applied to them. */
export function useMapNavigation({ from, to, hideDismissed }: MapFilter) {
  const router = useRouter();

  return useMemo(() => {
    function openReportList(params: Record<string, string | number>) {
      router.navigate({
        pathname: "/alerts/list",
        params: { ...params, from, to, hideDismissed: String(hideDismissed) },
      });
    }

    return {
      openZone: (zone: Zone) => openReportList({ title: `${formatZone(zone)} zone`, zone }),
      openOutsideIndia: () => openReportList({ title: formatZone(null), outsideIndia: "true" }),
      openMarker: ({ id, city, bounds }: MapMarker) =>
        bounds ? openReportList({ title: city, ...bounds }) : router.navigate(`/alerts/${id}`),
      openHotspot: ({ id }: MapHotspot) =>
        router.navigate({ pathname: "/hotspots/[id]", params: { id, from, to } }),
    };
  }, [router, from, to, hideDismissed]);
}

export type MapNavigation = ReturnType<typeof useMapNavigation>;
