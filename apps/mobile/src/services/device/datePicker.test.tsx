import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent } from "@testing-library/react-native";
import { Fragment } from "react";
import { Platform } from "react-native";
import { getButton, renderScreen } from "@/testing";
import type { DatePickerRequest } from "../types";
import { createDatePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === "android";
const DATE_REQUEST: DatePickerRequest = { mode: "date", title: "From", value: "2027-01-08" };

async function openPicker(request: DatePickerRequest) {
  const { pick, Host = Fragment } = createDatePicker();
  await renderScreen(<Host />);
  let result: Promise<string | null> | undefined;
  await act(async () => {
    result = pick(request);
  });
  const nativePicker = (isAndroid ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock;
  const nativeProps = nativePicker.mock.lastCall[0];

  return {
    nativeProps,
    chooseValue(date: Date) {
      act(() => nativeProps.onValueChange({}, date));
      if (!isAndroid) fireEvent.press(getButton("Done"));
      return result;
    },
    dismiss() {
      if (isAndroid) nativeProps.onDismiss();
      else fireEvent.press(getButton("Close"));
      return result;
    },
  };
}

test("opens on the requested calendar day in the device's time zone", async () => {
  const { nativeProps } = await openPicker(DATE_REQUEST);

  expect(nativeProps.value).toEqual(new Date(2027, 0, 8, 12));
});

test("resolves to the chosen day", async () => {
  const picker = await openPicker(DATE_REQUEST);

  expect(await picker.chooseValue(new Date(2027, 2, 31, 23, 59))).toBe("2027-03-31");
});

test("resolves to the chosen time", async () => {
  const picker = await openPicker({ mode: "time", title: "Starts", value: "09:00" });

  expect(await picker.chooseValue(new Date(2000, 0, 1, 18, 5))).toBe("18:05");
});

test("resolves to null when dismissed", async () => {
  const picker = await openPicker(DATE_REQUEST);

  expect(await picker.dismiss()).toBeNull();
});
