import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme";

const MIN_BAR_HEIGHT = 3;

type Props = {
  values: readonly number[];
  /** A sentence that gives the trend to screen readers. */
  label: string;
  /** How many of the last bars take `color`; all of them by default. */
  highlightCount?: number;
  height?: number;
  color?: string;
};

export function BarChart({
  values,
  label,
  highlightCount = values.length,
  height = 48,
  color = colors.accent,
}: Props) {
  const maxValue = Math.max(...values, 1);
  const bars = values.map((value, index) => ({
    index,
    height: Math.max((value / maxValue) * height, MIN_BAR_HEIGHT),
    backgroundColor: value > 0 && index >= values.length - highlightCount ? color : colors.inactive,
  }));

  return (
    <View accessible role="img" aria-label={label} style={[styles.chart, { height }]}>
      {bars.map(({ index, ...barStyle }) => (
        <View key={index} style={styles.column}>
          <View style={[styles.bar, barStyle]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center" },
  bar: { width: "64%", maxWidth: spacing.xl, borderRadius: radii.sm },
});
