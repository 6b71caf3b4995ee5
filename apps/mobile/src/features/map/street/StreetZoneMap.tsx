import { type ComponentType, useEffect, useMemo, useState } from "react";
import type { StreetMapPin, StreetMapProps } from "@/services/streetMap";
import type { MapCanvasProps } from "../canvasProps";
import { describeHotspot, describeMarker } from "../markers";
import { tintZones } from "../zoneTints";
import { getClusterIcon, getHotspotIcon } from "./pinIcons";

export const TILE_TIMEOUT_MS = 10_000;
const FILL_OPACITY = 0.22;

type Props = MapCanvasProps & {
  StreetMap: ComponentType<StreetMapProps>;
  /** The map has no tile error event, so a timeout is the only sign that tiles failed. */
  onTileTimeout: () => void;
};

/** The zone map drawn over the device's street map. */
export function StreetZoneMap({ StreetMap, onTileTimeout, onZonePress, zones, ...props }: Props) {
  const [hasTiles, setHasTiles] = useState(false);

  useEffect(() => {
    if (hasTiles) return;
    const timer = setTimeout(onTileTimeout, TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTiles, onTileTimeout]);

  const polygons = useMemo(
    () =>
      tintZones(zones, FILL_OPACITY).flatMap(({ zone, rings, fillColor, strokeColor }, zIndex) =>
        rings.map((coordinates, index) => ({
          key: `${zone}-${index}`,
          coordinates,
          fillColor,
          strokeColor,
          zIndex,
          onPress: () => onZonePress(zone),
        })),
      ),
    [zones, onZonePress],
  );

  const reportPins = props.markers.map<StreetMapPin>((marker) => ({
    key: marker.reportCount === 1 ? marker.id : `cluster-${marker.id}`,
    coordinate: marker,
    label: describeMarker(marker),
    icon: getClusterIcon(marker.reportCount),
    zIndex: 2,
    onPress: () => props.onMarkerPress(marker),
  }));
  const hotspotPins = props.hotspots.map<StreetMapPin>((hotspot) => ({
    key: `hotspot-${hotspot.id}`,
    coordinate: hotspot,
    label: describeHotspot(hotspot),
    icon: getHotspotIcon(hotspot.isIncreasing),
    zIndex: 1,
    onPress: () => props.onHotspotPress(hotspot),
  }));

  return (
    <StreetMap
      polygons={polygons}
      pins={[...reportPins, ...hotspotPins]}
      targetCamera={props.targetCamera}
      zoomRange={props.zoomRange}
      width={props.viewSize.width}
      bottomInset={props.bottomInset}
      onCameraChange={props.onCameraChange}
      onTilesLoad={() => setHasTiles(true)}
    />
  );
}
