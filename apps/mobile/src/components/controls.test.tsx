import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ServicesContext } from "@/services";
import { createFakeServices, pressButton } from "@/testing";
import { Button, ChangeIndicator, DateTimeField, OfflineBanner, SearchField, TextField } from ".";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-01-08T12:00:00+05:30") }));
afterEach(() => jest.useRealTimers());

test("a busy button ignores presses", () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} isBusy />);

  fireEvent.press(screen.getByRole("button", { name: "Save", busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test("a password is hidden until it is revealed", async () => {
  render(<TextField label="Password" value="secret" isPassword />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

describe("SearchField", () => {
  const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText("Search"), text);

  test("searches once, with trimmed text, after typing pauses", () => {
    const onSearch = jest.fn();
    render(<SearchField placeholder="Search" value="" onSearch={onSearch} />);

    typeText("am");
    typeText("amla ");
    act(() => jest.runOnlyPendingTimers());

    expect(onSearch.mock.calls).toEqual([["amla"]]);
  });

  test("keeps text typed after the query that its owner applies", () => {
    render(<SearchField placeholder="Search" value="" onSearch={jest.fn()} />);
    typeText("amla");
    act(() => jest.runOnlyPendingTimers());
    typeText("amla oil");

    screen.rerender(<SearchField placeholder="Search" value="amla" onSearch={jest.fn()} />);

    expect(screen.getByLabelText("Search")).toHaveDisplayValue("amla oil");
  });

  test("empties when its owner clears the query", () => {
    render(<SearchField placeholder="Search" value="amla" onSearch={jest.fn()} />);

    screen.rerender(<SearchField placeholder="Search" value="" onSearch={jest.fn()} />);

    expect(screen.getByLabelText("Search")).toHaveDisplayValue("");
  });
});

test.each([
  ["Starts, date", "2027-02-01", "2027-01-31T18:40:00.000Z"],
  ["Starts, time", "23:59", "2027-01-08T18:29:00.000Z"],
])("picking %s changes that part of the instant in India time", async (name, picked, expected) => {
  const onChange = jest.fn();
  render(
    <ServicesContext value={createFakeServices({ datePicker: { pick: async () => picked } })}>
      <DateTimeField label="Starts" value="2027-01-07T18:40:00Z" onChange={onChange} />
    </ServicesContext>,
  );

  await act(async () => fireEvent.press(screen.getByRole("button", { name })));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ["2027-01-08T10:42:00+05:30", "10:42 am"],
  ["2027-01-06T21:05:00+05:30", "6 Jan, 9:05 pm"],
])("the offline banner dates a copy from %s as %s", (instant, expected) => {
  render(<OfflineBanner updatedAt={Date.parse(instant)} />);

  expect(screen.getByText(`You’re offline. This is a copy from ${expected}.`)).toBeOnTheScreen();
});

test.each([
  [24.4, "▲ 24% on Q2"],
  [-8.44, "▼ 8.4% on Q2"],
  [0.01, "No change on Q2"],
])("a change of %d reads %s", (percent, expected) => {
  render(<ChangeIndicator percent={percent} suffix="on Q2" isIncreaseGood />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
