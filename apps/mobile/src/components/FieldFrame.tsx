import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Text } from "./Text";

export type FieldProps = { label: string; error?: string | null; hint?: string };

type Props = FieldProps & { accessory?: ReactNode; children: ReactNode };

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, accessory, children }: Props) {
  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <Text variant="secondaryStrong" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs + spacing.xxs },
  labelRow: { flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
});
