import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Icon, SpringPressable, Text } from "@/components";
import { sizes, spacing } from "@/theme";
import type { CheckDescription } from "./describeCheck";

export function CheckRow({ icon, statement, href }: CheckDescription) {
  const content = (
    <>
      <Icon name={icon} size={18} tone="warning" />
      <Text style={styles.statement}>{statement}</Text>
    </>
  );

  if (!href) return <View style={styles.row}>{content}</View>;
  return (
    <SpringPressable
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={() => router.navigate(href)}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={16} tone="muted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.chip,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  statement: { flex: 1 },
});
