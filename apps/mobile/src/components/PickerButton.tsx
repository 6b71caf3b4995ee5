import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { spacing } from "@/theme";
import { FieldBox } from "./FieldBox";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = {
  label: string;
  valueText: string | null | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
  hasError?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Looks like an input, and opens a picker when pressed. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  hasError,
  isDisabled,
  style,
}: Props) {
  const isClearShown = onClear !== undefined && Boolean(valueText) && !isDisabled;
  return (
    <FieldBox hasError={hasError} style={style}>
      <SpringPressable
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={styles.button}
      >
        <Text tone={valueText ? "primary" : "muted"} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        {!isClearShown && <Icon name={icon} size={18} tone="muted" />}
      </SpringPressable>
      {isClearShown && (
        <IconButton icon="close-circle" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { flexShrink: 1 },
});
