import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { Platform, StyleSheet } from "react-native";
import { createSheetDatePicker, type DateInputProps } from "@/components/createSheetDatePicker";
import { colors } from "@/theme";
import type { DatePicker, DatePickerRequest } from "../types";

// The pickers work in the device's time zone, so wall-clock text is converted in that zone both
// ways and comes back unshifted. A time is put on a fixed date that has no DST transition.
function toPickerProps({ mode, value, minimumDate, maximumDate }: DatePickerRequest) {
  return {
    mode,
    value: dayjs(mode === "date" ? `${value}T12:00` : `2000-01-01T${value}`).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf("day").toDate() : undefined,
  };
}

function toWallClockText(date: Date, mode: DatePickerRequest["mode"]): string {
  return dayjs(date).format(mode === "date" ? "YYYY-MM-DD" : "HH:mm");
}

function IosDateInput({ request, onChange }: DateInputProps) {
  return (
    <DateTimePicker
      {...toPickerProps(request)}
      display={request.mode === "date" ? "inline" : "spinner"}
      themeVariant="dark"
      accentColor={colors.accent}
      style={styles.picker}
      onValueChange={(_event, date) => onChange(toWallClockText(date, request.mode))}
    />
  );
}

function openAndroidDialog(request: DatePickerRequest): Promise<string | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...toPickerProps(request),
      onValueChange: (_event, date) => resolve(toWallClockText(date, request.mode)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

export function createDatePicker(): DatePicker {
  return Platform.OS === "android"
    ? { pick: openAndroidDialog }
    : createSheetDatePicker(IosDateInput);
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
