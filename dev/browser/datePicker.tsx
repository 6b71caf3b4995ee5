import { createSheetDatePicker, type DateInputProps } from "@/components/createSheetDatePicker";
import { colors, fonts, radii, spacing } from "@/theme";

function BrowserDateInput({ request, onChange }: DateInputProps) {
  return (
    <input
      data-testid="date-picker-input"
      type={request.mode}
      defaultValue={request.value}
      min={request.minimumDate}
      max={request.maximumDate}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      key={request.mode + request.title}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radii.md,
        background: colors.raised,
        color: colors.text,
        colorScheme: "dark",
        font: `17px ${fonts.regular}`,
      }}
    />
  );
}

export const datePicker = createSheetDatePicker(BrowserDateInput);
