import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = {
  label: string;
  isSelected?: boolean;
  onPress?: () => void;
  /** Makes the whole chip a remove button, in place of `onPress`. */
  onRemove?: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: "secondary" | "danger";
  isDisabled?: boolean;
};

export function Chip({
  label,
  isSelected,
  onPress,
  onRemove,
  icon,
  trailingIcon = onRemove && "close",
  tone = "secondary",
  isDisabled,
}: Props) {
  const contentTone = isSelected ? "onAccent" : tone;
  return (
    <SpringPressable
      aria-label={onRemove ? `Remove ${label}` : label}
      aria-selected={isSelected}
      disabled={isDisabled}
      haptic="selection"
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={() => (onRemove ?? onPress)?.()}
      style={[styles.chip, tone === "danger" && styles.danger, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} tone={contentTone} />}
      <Text variant="secondaryStrong" tone={contentTone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={contentTone} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  danger: { borderColor: colors.danger },
  label: { flexShrink: 1 },
});
