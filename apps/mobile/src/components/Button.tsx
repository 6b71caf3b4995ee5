import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";
import { accentGradient, colors, radii, sizes, spacing, textColors } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

const VARIANT_TONES = { primary: "onAccent", outlined: "primary", danger: "danger" } as const;

/** An action that a component offers as a button or a link. */
export type Action = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
};

type Props = Action & {
  variant?: keyof typeof VARIANT_TONES;
  isBusy?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
  accessibilityLabel = label,
}: Props) {
  const tone = VARIANT_TONES[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmedWhenDisabled={!isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== "primary" && styles.outlined,
        isFlexible && styles.flexible,
      ]}
    >
      {variant === "primary" && (
        <LinearGradient {...accentGradient} style={StyleSheet.absoluteFill} />
      )}
      {isBusy && <ActivityIndicator aria-hidden size="small" color={textColors[tone]} />}
      {!isBusy && icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="bodyStrong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    overflow: "hidden",
  },
  outlined: { borderWidth: sizes.border, borderColor: colors.borderStrong },
  flexible: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
