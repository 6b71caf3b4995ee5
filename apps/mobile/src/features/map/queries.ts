import { useQuery } from "@tanstack/react-query";
import type { MapMarker } from "@/api/generated";
import { getZoneMapOptions, listHotspotsOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { DateRange } from "@/lib/periods";
import type { Bounds } from "./geometry/camera";

export const REFRESH_INTERVAL_MS = 60_000;
/** The zoom at which India fills a typical phone. */
const OVERVIEW_ZOOM = 4;
const ZOOM_STEPS_PER_LEVEL = 4;
const HOTSPOT_PAGE_SIZE = 200;
const NO_MARKERS: readonly MapMarker[] = [];

export type MapFilter = DateRange & { hideDismissed: boolean };

/** The zone counts and the markers for all of India, which are also the offline copy. */
export function useMapOverview(filter: MapFilter) {
  return useQuery({
    ...getZoneMapOptions({ query: { ...filter, zoom: OVERVIEW_ZOOM } }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** The markers clustered for one viewport. The previous ones stay while these load. */
export function useViewportMarkers(
  filter: MapFilter,
  bounds: Bounds,
  cameraZoom: number,
  overviewMarkers = NO_MARKERS,
) {
  // Rounded down, so that markers are never closer on screen than the server assumed.
  const zoom = Math.floor(cameraZoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL;
  const isOverview = zoom === OVERVIEW_ZOOM;

  const query = useQuery({
    ...getZoneMapOptions({ query: { ...filter, ...bounds, zoom } }),
    enabled: !isOverview,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
    meta: { isCachedOffline: false },
    placeholderData: (previousData, previousQuery) => {
      const previous = previousQuery?.queryKey[0].query;
      const hasSameFilter =
        previous?.from === filter.from &&
        previous.to === filter.to &&
        previous.hideDismissed === filter.hideDismissed;
      return hasSameFilter ? previousData : undefined;
    },
  });

  return isOverview ? overviewMarkers : (query.data?.markers ?? overviewMarkers);
}

export function useRankedHotspots({ from, to }: DateRange) {
  const query = useQuery({
    ...listHotspotsOptions({ query: { from, to, limit: HOTSPOT_PAGE_SIZE } }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return query.data?.items ?? [];
}
