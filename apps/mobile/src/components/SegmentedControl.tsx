import { StyleSheet, View } from "react-native";
import { colors, fonts, radii, sizes, spacing } from "@/theme";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="secondaryStrong"
              tone={isSelected ? "onAccent" : "secondary"}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: spacing.xs - sizes.border,
    borderRadius: radii.md + spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: sizes.chip,
    justifyContent: "center",
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.text },
  label: { fontFamily: fonts.semibold, fontSize: 14 },
});
