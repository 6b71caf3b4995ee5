import Svg, { Circle } from "react-native-svg";
import type { Coordinate } from "@/services/streetMap";
import { colors, spacing } from "@/theme";
import { fitBounds, toViewPoint } from "./geometry/camera";
import { INDIA_BOUNDS } from "./geometry/outlines";
import { ZoneLayer } from "./outline/ZoneLayer";
import { NO_ZONE_RISKS, type ZoneRisk } from "./zoneTints";

const ASPECT_RATIO = 0.88;

type Props = { height: number; zones?: readonly ZoneRisk[]; location?: Coordinate };

/** A decorative map of all India, tinted by `zones` and with a dot at `location`. */
export function IndiaThumbnail({ height, zones = NO_ZONE_RISKS, location }: Props) {
  const size = { width: Math.round(height * ASPECT_RATIO), height };
  const camera = fitBounds(INDIA_BOUNDS, size, { padding: spacing.xxs });
  const point = location && toViewPoint(location, camera, size);

  return (
    <Svg {...size} aria-hidden>
      <ZoneLayer zones={zones} camera={camera} size={size} fillOpacity={0.5} strokeWidth={0.6} />
      {point && <Circle cx={point.x} cy={point.y} r={3} fill={colors.danger} />}
    </Svg>
  );
}
