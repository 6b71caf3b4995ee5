import { useState } from "react";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { type Option, OptionList } from "./OptionList";
import { PickerButton } from "./PickerButton";
import { Sheet } from "./Sheet";

export type SelectFieldProps<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  placeholder?: string;
  isSearchable?: boolean;
  isClearable?: boolean;
  isDisabled?: boolean;
};

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = "Choose",
  isSearchable,
  isClearable,
  isDisabled,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(nextValue: Value) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <FieldFrame {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={selectedOption?.label ?? (value || null)}
        placeholder={placeholder}
        icon="chevron-down"
        hasError={Boolean(fieldProps.error)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        isScrollable={false}
        isFullHeight={isSearchable}
      >
        <OptionList
          options={options}
          value={value}
          onSelect={selectValue}
          isSearchable={isSearchable}
        />
      </Sheet>
    </FieldFrame>
  );
}
