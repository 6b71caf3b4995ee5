import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, sizes } from "@/theme";

type Props = ViewProps & { isFocused?: boolean; hasError?: boolean };

/** The bordered box of an input or a picker. */
export function FieldBox({ isFocused, hasError, style, ...props }: Props) {
  return (
    <View
      style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
