import { StyleSheet } from "react-native";
import { sizes, spacing, type TextTone, typography } from "@/theme";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

const VERTICAL_HIT_SLOP = (sizes.touchTarget - typography.secondaryStrong.lineHeight) / 2;

type Props = Action & { tone?: TextTone; accessibilityLabel?: string };

export function TextButton({
  label,
  onPress,
  icon,
  tone = "link",
  isDisabled,
  accessibilityLabel = label,
}: Props) {
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={VERTICAL_HIT_SLOP}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="secondaryStrong" tone={tone}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
