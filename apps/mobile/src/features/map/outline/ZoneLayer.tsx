import { useMemo } from "react";
import { G, Path } from "react-native-svg";
import type { MapCamera } from "@/services/streetMap";
import { type Size, toViewPoint } from "../geometry/camera";
import { PATH_ZOOM } from "../geometry/outlines";
import { tintZones, type ZoneRisk } from "../zoneTints";

type Props = {
  zones: readonly ZoneRisk[];
  camera: MapCamera;
  size: Size;
  fillOpacity: number;
  strokeWidth: number;
};

/** Draws the zones inside an `Svg`. A camera change updates one transform, not the paths. */
export function ZoneLayer({ zones, camera, size, fillOpacity, strokeWidth }: Props) {
  const paths = useMemo(
    () =>
      tintZones(zones, fillOpacity).map(({ zone, path, fillColor, strokeColor }) => (
        <Path key={zone} testID={`zone-${zone}`} d={path} fill={fillColor} stroke={strokeColor} />
      )),
    [zones, fillOpacity],
  );
  const origin = toViewPoint({ lat: 0, lng: 0 }, camera, size);
  const scale = 2 ** (camera.zoom - PATH_ZOOM);

  return (
    <G
      transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}
      strokeWidth={strokeWidth / scale}
      strokeLinejoin="round"
    >
      {paths}
    </G>
  );
}
