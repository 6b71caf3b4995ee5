import { StyleSheet, View } from "react-native";
import { formatDate, formatTime } from "@/lib/dates";
import { toIndiaDate, toIndiaTime, toInstant } from "@/lib/indiaTime";
import { useServices } from "@/services";
import { spacing } from "@/theme";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { PickerButton } from "./PickerButton";

type Props = FieldProps & {
  /** An ISO 8601 instant, shown and picked in India time. */
  value: string;
  onChange: (value: string) => void;
};

export function DateTimeField({ value, onChange, ...fieldProps }: Props) {
  const { datePicker } = useServices();
  const { label, error } = fieldProps;
  const date = toIndiaDate(value);
  const time = toIndiaTime(value).format("HH:mm");

  async function pickDate() {
    const pickedDate = await datePicker.pick({ mode: "date", title: label, value: date });
    if (pickedDate) onChange(toInstant(pickedDate, time));
  }

  async function pickTime() {
    const pickedTime = await datePicker.pick({ mode: "time", title: label, value: time });
    if (pickedTime) onChange(toInstant(date, pickedTime));
  }

  return (
    <FieldFrame {...fieldProps}>
      <View style={styles.row}>
        <PickerButton
          label={`${label}, date`}
          valueText={formatDate(value)}
          icon="calendar-outline"
          hasError={Boolean(error)}
          onPress={pickDate}
          style={styles.date}
        />
        <PickerButton
          label={`${label}, time`}
          valueText={formatTime(value)}
          icon="time-outline"
          hasError={Boolean(error)}
          onPress={pickTime}
          style={styles.time}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  date: { flex: 6 },
  time: { flex: 5 },
});
