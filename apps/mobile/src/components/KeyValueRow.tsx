import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/theme";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = { label: string; value: ReactNode; isMono?: boolean; onPress?: () => void };

export function KeyValueRow({ label, value, isMono, onPress }: Props) {
  const content = (
    <>
      <Text variant="secondary" tone="muted">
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
    // A value that is too long to share the label's line moves below it.
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.lg,
    paddingVertical: spacing.md - sizes.border,
  },
  value: { flexGrow: 1, maxWidth: "100%", alignItems: "flex-end" },
  valueText: { maxWidth: "100%" },
});
