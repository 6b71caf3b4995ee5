import { formatDate } from "@/lib/dates";
import { getIndiaToday } from "@/lib/indiaTime";
import { useServices } from "@/services";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { PickerButton } from "./PickerButton";

export type DateFieldProps = FieldProps & {
  /** YYYY-MM-DD, as are the minimum and maximum. */
  value: string | null;
  onChange: (value: string | null) => void;
  minimumDate?: string;
  maximumDate?: string;
  isClearable?: boolean;
};

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isClearable,
  ...fieldProps
}: DateFieldProps) {
  const { datePicker } = useServices();

  async function pickDate() {
    const date = await datePicker.pick({
      mode: "date",
      title: fieldProps.label,
      value: value || getIndiaToday(),
      minimumDate,
      maximumDate,
    });
    if (date) onChange(date);
  }

  return (
    <FieldFrame {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={value ? formatDate(value) : null}
        placeholder="Choose a date"
        icon="calendar-outline"
        hasError={Boolean(fieldProps.error)}
        onPress={pickDate}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
    </FieldFrame>
  );
}
