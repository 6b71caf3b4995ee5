import { StyleSheet, View } from "react-native";
import { radii, spacing, type Tone, tones } from "@/theme";
import { Text } from "./Text";

type Props = { label: string; tone?: Tone };

export function Badge({ label, tone = "neutral" }: Props) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="caption" numberOfLines={1} style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
