import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { type ReactElement, useState } from "react";
import { BackHandler, Platform } from "react-native";
import {
  ActionSheet,
  ConfirmDialog,
  dismissOverlays,
  OverlayProvider,
  SelectField,
  Sheet,
  showToast,
  Text,
  TextField,
} from ".";

const DIALOG_PROPS = {
  title: "Delete the brand?",
  message: "It is final.",
  confirmLabel: "Delete",
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderWithOverlays(element: ReactElement) {
  return render(element, { wrapper: OverlayProvider });
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function FileMenu() {
  const [isMenuVisible, setIsMenuVisible] = useState(true);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);
  return (
    <>
      <Text>Screen</Text>
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title="Menu"
        actions={[
          { label: "Remove", icon: "trash-outline", onPress: () => setIsDialogVisible(true) },
        ]}
      />
      <ConfirmDialog
        {...DIALOG_PROPS}
        isVisible={isDialogVisible}
        onConfirm={closeDialog}
        onCancel={closeDialog}
      />
    </>
  );
}

function CodeSheet() {
  const [code, setCode] = useState("");
  return (
    <Sheet isVisible title="Batch" onClose={jest.fn()}>
      <TextField label="Code" value={code} onChangeText={(text) => setCode(text.toUpperCase())} />
    </Sheet>
  );
}

test("the screen is hidden from screen readers only while a sheet is open", () => {
  renderWithOverlays(<FileMenu />);
  expect(screen.queryByText("Screen")).toBeNull();

  pressButton("Close");

  expect(screen.getByText("Screen")).toBeOnTheScreen();
});

test("a closed sheet is unmounted after its exit animation", () => {
  renderWithOverlays(<FileMenu />);

  pressButton("Close");
  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText("Menu", { includeHiddenElements: true })).toBeNull();
});

test("a dialog opens while the sheet that asked for it is still closing", () => {
  renderWithOverlays(<FileMenu />);

  pressButton("Remove");

  expect(screen.getByText(DIALOG_PROPS.title)).toBeOnTheScreen();
  expect(screen.queryByText("Menu")).toBeNull();
});

test("dismissOverlays closes an open sheet through its owner", () => {
  renderWithOverlays(<FileMenu />);

  act(dismissOverlays);

  expect(screen.getByText("Screen")).toBeOnTheScreen();
});

test("an overlay disappears with the screen that owns it", () => {
  renderWithOverlays(<FileMenu />);

  screen.rerender(<Text>Next screen</Text>);

  expect(screen.queryByText("Menu", { includeHiddenElements: true })).toBeNull();
});

test("an open sheet handles the hardware back button, on Android only", () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  renderWithOverlays(<FileMenu />);

  act(() => {
    for (const [, handleBack] of addListener.mock.calls)
      handleBack({ type: "hardwareBackPress", timeStamp: 0 });
  });

  expect(screen.queryByText("Menu") === null).toBe(Platform.OS === "android");
});

test("a select field works inside a sheet", () => {
  const onChange = jest.fn();
  const options = ["Goa", "Kerala"].map((name) => ({ value: name, label: name }));
  renderWithOverlays(
    <Sheet isVisible title="Address" onClose={jest.fn()}>
      <SelectField label="State" options={options} value={null} onChange={onChange} isSearchable />
    </Sheet>,
  );

  pressButton("State");
  fireEvent.changeText(screen.getByLabelText("Search"), "ker");
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText("Goa")).toBeNull();
  pressButton("Kerala");

  expect(onChange).toHaveBeenCalledWith("Kerala");
  expect(screen.getByText("Address")).toBeOnTheScreen();
});

test("a field in a sheet shows the value that its owner accepts", () => {
  renderWithOverlays(<CodeSheet />);

  fireEvent.changeText(screen.getByLabelText("Code"), "ah-22");

  expect(screen.getByLabelText("Code")).toHaveDisplayValue("AH-22");
});

test("a typed confirmation enables its button only on a match", () => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderWithOverlays(
    <ConfirmDialog {...DIALOG_PROPS} {...handlers} isVisible confirmationText="Kesari" />,
  );
  const field = screen.getByLabelText("Type Kesari to confirm");

  fireEvent.changeText(field, "Kesar");
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  fireEvent.changeText(field, "Kesari ");
  expect(screen.getByRole("button", { name: "Delete" })).toBeEnabled();
});

test("a toast is reachable above an open sheet, and leaves by itself", () => {
  renderWithOverlays(<FileMenu />);

  act(() => showToast({ message: "Saved" }));
  expect(screen.getByRole("alert")).toHaveTextContent(/Saved/);
  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText("Saved")).toBeNull();
});
