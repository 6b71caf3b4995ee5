import { StyleSheet } from "react-native";
import { sizes } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

type Props = { icon: IconName; label: string; onPress: () => void; isDisabled?: boolean };

/** A bare icon with a full-size touch target. */
export function IconButton({ icon, label, onPress, isDisabled }: Props) {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} tone="secondary" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
