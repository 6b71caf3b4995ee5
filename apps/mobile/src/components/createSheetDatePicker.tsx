import type { ComponentType } from "react";
import { create } from "zustand";
import type { DatePicker, DatePickerRequest } from "@/services";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

export type DateInputProps = { request: DatePickerRequest; onChange(value: string): void };

type PickerState = {
  request: DatePickerRequest | null;
  resolve: ((value: string | null) => void) | null;
};

/** Wraps an inline date input in a sheet, so that it can be awaited like a system dialog. */
export function createSheetDatePicker(DateInput: ComponentType<DateInputProps>): DatePicker {
  const usePickerStore = create<PickerState>(() => ({ request: null, resolve: null }));

  // `request` is kept, so the sheet has content while it animates out.
  function closePicker(value: string | null) {
    usePickerStore.getState().resolve?.(value);
    usePickerStore.setState({ resolve: null });
  }

  function Host() {
    const { request, resolve } = usePickerStore();
    if (!request) return null;
    return (
      <Sheet
        isVisible={resolve !== null}
        title={request.title}
        onClose={() => closePicker(null)}
        footer={<Button label="Done" isFlexible onPress={() => closePicker(request.value)} />}
      >
        <DateInput
          request={request}
          onChange={(value) => usePickerStore.setState({ request: { ...request, value } })}
        />
      </Sheet>
    );
  }

  return {
    Host,
    pick(request) {
      closePicker(null);
      return new Promise((resolve) => usePickerStore.setState({ request, resolve }));
    },
  };
}
