import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing, type TextTone } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const RING_SIZE = 64;
const MAX_TEXT_WIDTH = 300;

type Props = {
  icon: IconName;
  tone: TextTone;
  title: string;
  message: string;
  children?: ReactNode;
};

/** The layout shared by the empty, no-results and error states. */
export function StateMessage({ icon, tone, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      <Text tone="muted" align="center" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  text: { width: "100%", maxWidth: MAX_TEXT_WIDTH },
  actions: { minWidth: 160, maxWidth: "100%", gap: spacing.sm, marginTop: spacing.md },
});
