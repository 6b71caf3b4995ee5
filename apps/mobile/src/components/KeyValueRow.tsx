import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/theme";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = { label: string; value: ReactNode; isMono?: boolean; onPress?: () => void };

export function KeyValueRow({ label, value, isMono, onPress }: Props) {
  const content = (
    <>
      <Text variant="secondary" tone="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === "string" || typeof value === "number" ? (
          <Text
            variant={isMono ? "mono" : "body"}
            tone={onPress ? "link" : "primary"}
            align="right"
            selectable={!onPress}
            style={styles.valueText}
          >
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <SpringPressable onPress={() => onPress()} style={styles.row}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { maxWidth: "50%" },
  value: { flex: 1, alignItems: "flex-end" },
  valueText: { maxWidth: "100%" },
});
