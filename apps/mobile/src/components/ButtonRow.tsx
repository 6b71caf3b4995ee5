import { StyleSheet, View, type ViewProps } from "react-native";
import { spacing } from "@/theme";

/** Lays flexible buttons side by side, and wraps them when their labels don't fit. */
export function ButtonRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
