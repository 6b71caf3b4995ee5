import { Switch } from "react-native";
import { colors, spacing } from "@/theme";
import { playHaptic } from "./haptics";
import { ListRow } from "./ListRow";
import { useOptimisticValue } from "./useOptimisticValue";

export type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ title, subtitle, value, onValueChange, isDisabled }: SwitchRowProps) {
  const [isOn, changeValue] = useOptimisticValue(value, onValueChange);

  function handleValueChange(nextValue: boolean) {
    playHaptic("selection");
    changeValue(nextValue);
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleLines={0}
      isEmphasized={false}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={handleValueChange}
          disabled={isDisabled}
          hitSlop={spacing.sm}
          trackColor={{ false: colors.inactive, true: colors.accent }}
          thumbColor={colors.text}
          ios_backgroundColor={colors.inactive}
        />
      }
    />
  );
}
