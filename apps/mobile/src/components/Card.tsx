import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing, type TextTone } from "@/theme";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = {
  label?: string;
  labelTone?: TextTone;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** "horizontal" suits rows, which bring their own vertical padding. */
  padding?: "all" | "horizontal" | "none";
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Card({
  label,
  labelTone = "accent",
  onPress,
  accessibilityLabel,
  padding = "all",
  style,
  children,
}: Props) {
  const cardStyle = [styles.card, paddingStyles[padding], style];
  const content = (
    <>
      {label ? (
        <View style={[styles.labelRow, padding === "horizontal" && styles.labelAboveRows]}>
          <Text variant="label" tone={labelTone} style={styles.label}>
            {label}
          </Text>
          {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
        </View>
      ) : null}
      {children}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <SpringPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  labelRow: { flexDirection: "row", alignItems: "center", marginBottom: spacing.sm },
  labelAboveRows: { marginTop: spacing.lg, marginBottom: spacing.xxs },
  label: { flex: 1 },
});

const paddingStyles = StyleSheet.create({
  all: { padding: spacing.lg },
  horizontal: { paddingHorizontal: spacing.lg },
  none: {},
});
