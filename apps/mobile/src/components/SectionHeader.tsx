import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import type { Action } from "./Button";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

type Props = { title: string; action?: Action; variant?: "heading" | "label" };

export function SectionHeader({ title, action, variant = "heading" }: Props) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={variant}
        tone={variant === "label" ? "muted" : "primary"}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingTop: spacing.sm },
  title: { flex: 1 },
});
