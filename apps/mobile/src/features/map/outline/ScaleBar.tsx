import { StyleSheet, View } from "react-native";
import { Text } from "@/components";
import { formatNumber } from "@/lib/numbers";
import type { MapCamera } from "@/services/streetMap";
import { colors, sizes, spacing } from "@/theme";
import { getMetresPerPoint } from "../geometry/mercator";

const MAX_WIDTH = 72;

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([5, 2].find((step) => step * magnitude <= value) ?? 1) * magnitude;
}

export function ScaleBar({ camera }: { camera: MapCamera }) {
  const metresPerPoint = getMetresPerPoint(camera.lat, camera.zoom);
  const metres = roundDownToStep(MAX_WIDTH * metresPerPoint);

  return (
    <View aria-hidden style={styles.container}>
      <Text variant="caption" tone="muted" allowFontScaling={false}>
        {metres < 1000 ? `${metres} m` : `${formatNumber(metres / 1000)} km`}
      </Text>
      <View style={[styles.bar, { width: metres / metresPerPoint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  bar: {
    height: spacing.xs,
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.textMuted,
  },
});
