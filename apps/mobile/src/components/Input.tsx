import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { colors, fonts, MAX_FONT_SCALE, spacing, typography } from "@/theme";
import { FieldBox } from "./FieldBox";
import { Icon, type IconName } from "./Icon";
import { useOptimisticValue } from "./useOptimisticValue";

const MULTILINE_MIN_HEIGHT = 104;

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
};

export function Input({ icon, trailing, hasError, onFocus, onBlur, style, ...props }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [text, changeText] = useOptimisticValue(props.value, props.onChangeText);

  return (
    <FieldBox isFocused={isFocused} hasError={hasError}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} tone="muted" />
        </View>
      )}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        value={text}
        onChangeText={changeText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.editable === false && styles.readOnly,
          style,
        ]}
      />
      {trailing}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  readOnly: { color: colors.textMuted },
});
