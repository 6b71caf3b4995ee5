import { StyleSheet, View } from "react-native";
import { radii, spacing, type Tone, tones } from "@/theme";
import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  info: "information-circle-outline",
  accent: "checkmark-circle-outline",
  caution: "warning-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

type Props = { tone?: Tone; icon?: IconName; title?: string; message: string; action?: Action };

export function Notice({ tone = "info", icon, title, message, action }: Props) {
  const { foreground, background } = tones[tone];
  const isError = tone === "danger";
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
      <View style={styles.content}>
        {title ? (
          <Text variant="secondaryStrong" style={{ color: foreground }}>
            {title}
          </Text>
        ) : null}
        <Text
          role={isError ? "alert" : undefined}
          aria-live={isError ? "polite" : undefined}
          variant="secondary"
          tone={title ? "secondary" : "primary"}
        >
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  content: { flex: 1, gap: spacing.xxs },
  action: { flexDirection: "row", marginTop: spacing.sm },
});
