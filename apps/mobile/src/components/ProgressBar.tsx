import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme";

type Props = {
  /** From 0 to 1; values outside that range are clamped. */
  progress: number;
  label: string;
  color?: string;
};

export function ProgressBar({ progress, label, color = colors.accent }: Props) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: "100%", borderRadius: radii.pill },
});
