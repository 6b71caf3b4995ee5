import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { DateField, type DateFieldProps } from "./DateField";
import { SelectField, type SelectFieldProps } from "./SelectField";
import { SwitchRow, type SwitchRowProps } from "./SwitchRow";
import { TextField, type TextFieldProps } from "./TextField";

/** The props of a field, with its value and error replaced by a react-hook-form binding. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  "value" | "error" | "onChange" | "onChangeText" | "onValueChange" | "onBlur" | "ref"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

function usePickerBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? "";
  return { value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<string>, Values, Output>) {
  const binding = usePickerBinding(control, name);
  return <SelectField<string> {...props} {...binding} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  const binding = usePickerBinding(control, name);
  return <DateField {...props} {...binding} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onValueChange={field.onChange} />;
}
