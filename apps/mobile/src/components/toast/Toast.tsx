import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "@/theme";
import { Icon } from "../Icon";
import { SpringPressable } from "../SpringPressable";
import { Text } from "../Text";
import { hideToast, type ToastOptions } from "./toastStore";

const TONE_OPTIONS = {
  success: { icon: "checkmark-circle", iconTone: "accent", durationMs: 3000 },
  error: { icon: "alert-circle", iconTone: "danger", durationMs: 6000 },
  info: { icon: "information-circle", iconTone: "link", durationMs: 6000 },
} as const;

export function Toast({ message, title, tone = "success", icon, onPress }: ToastOptions) {
  const { icon: defaultIcon, iconTone, durationMs } = TONE_OPTIONS[tone];

  useEffect(() => {
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return (
    <SpringPressable
      role={onPress ? "button" : "alert"}
      onPress={() => {
        hideToast();
        onPress?.();
      }}
      style={styles.toast}
    >
      <Icon name={icon ?? defaultIcon} tone={iconTone} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? "secondary" : "body"} tone={title ? "secondary" : "primary"}>
          {message}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  text: { flex: 1 },
});
