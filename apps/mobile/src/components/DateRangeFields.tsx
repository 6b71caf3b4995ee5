import { StyleSheet, View } from "react-native";
import type { DateRange } from "@/lib/periods";
import { spacing } from "@/theme";
import { DateField } from "./DateField";

const FIELD_MIN_WIDTH = 150;

type Props = {
  range: DateRange;
  onChange: (range: DateRange) => void;
  /** Keeps both dates inside this range, and in order. */
  bounds?: DateRange;
};

export function DateRangeFields({ range: { from, to }, onChange, bounds }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <DateField
          label="From"
          value={from}
          minimumDate={bounds?.from}
          maximumDate={bounds && to}
          onChange={(date) => date && onChange({ from: date, to })}
        />
      </View>
      <View style={styles.field}>
        <DateField
          label="To"
          value={to}
          minimumDate={bounds && from}
          maximumDate={bounds?.to}
          onChange={(date) => date && onChange({ from, to: date })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  field: { flexGrow: 1, flexBasis: FIELD_MIN_WIDTH },
});
