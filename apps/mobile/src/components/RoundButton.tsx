import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "@/theme";
import { Dot } from "./Dot";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  initials?: string;
  isDisabled?: boolean;
  /** Marks a button whose setting is in effect, such as an applied filter. */
  hasIndicator?: boolean;
};

export function RoundButton({ label, onPress, icon, initials, isDisabled, hasIndicator }: Props) {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={(sizes.touchTarget - sizes.roundButton) / 2}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon ? (
        <Icon name={icon} />
      ) : (
        <Text variant="secondaryStrong" tone="accent" allowFontScaling={false}>
          {initials}
        </Text>
      )}
      {hasIndicator && (
        <View style={styles.indicator}>
          <Dot size={10} />
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  indicator: { position: "absolute", top: 0, right: 0 },
});
