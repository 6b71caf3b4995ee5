import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import type { Coordinate } from "@/services/streetMap";
import { colors, radii, sizes, spacing, withOpacity } from "@/theme";
import { fitBounds, getBounds, type Size, toViewPoint } from "./geometry/camera";
import { IndiaThumbnail } from "./IndiaThumbnail";
import { ScaleBar } from "./outline/ScaleBar";
import { ZoneLayer } from "./outline/ZoneLayer";
import { useLayoutSize } from "./useLayoutSize";
import { NO_ZONE_RISKS } from "./zoneTints";

// The outlines have no streets, so a lone point is shown with enough coast and border to locate it.
const SINGLE_POINT_ZOOM = 4.6;
const MAX_ZOOM = 14;
const MAX_THUMBNAIL_HEIGHT = 104;

type Props = { points: readonly Coordinate[]; height: number; label?: string };

/** A static map fitted to `points`, beside a thumbnail that shows where in India they are. */
export function MiniMap({ points, height, label = "Map of the reported location" }: Props) {
  const [size, handleLayout] = useLayoutSize();
  const thumbnailHeight = Math.min(height - 2 * spacing.md, MAX_THUMBNAIL_HEIGHT);

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { height }]}>
      <View testID="mini-map" style={styles.detail} onLayout={handleLayout}>
        {size && points.length > 0 && <FittedPoints points={points} size={size} />}
      </View>
      <View style={styles.thumbnail}>
        <IndiaThumbnail height={thumbnailHeight} location={points[0]} />
      </View>
    </View>
  );
}

function FittedPoints({ points, size }: { points: readonly Coordinate[]; size: Size }) {
  const pointsByKey = new Map(points.map((point) => [`${point.lat},${point.lng}`, point]));
  const maxZoom = pointsByKey.size === 1 ? SINGLE_POINT_ZOOM : MAX_ZOOM;
  const camera = fitBounds(getBounds(points), size, { padding: spacing.xl, maxZoom });
  const circles = [...pointsByKey].map(([key, point]) => ({
    key,
    ...toViewPoint(point, camera, size),
  }));

  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <ZoneLayer
          zones={NO_ZONE_RISKS}
          camera={camera}
          size={size}
          fillOpacity={0.4}
          strokeWidth={1}
        />
        {circles.map(({ key, x, y }) => (
          <Circle key={key} cx={x} cy={y} r={14} fill={withOpacity(colors.danger, 0.16)} />
        ))}
        {circles.map(({ key, x, y }) => (
          <Circle
            key={key}
            testID="mini-map-point"
            cx={x}
            cy={y}
            r={4.5}
            fill={colors.danger}
            stroke={colors.text}
          />
        ))}
      </Svg>
      <View style={styles.scaleBar}>
        <ScaleBar camera={camera} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  detail: { flex: 1 },
  thumbnail: {
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
  },
  scaleBar: { position: "absolute", left: spacing.md, bottom: spacing.sm },
});
