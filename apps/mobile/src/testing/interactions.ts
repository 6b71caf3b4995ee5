import { act, fireEvent, screen } from "@testing-library/react-native";

type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole("button", { name });

export const findButton = (name: Name) => screen.findByRole("button", { name });

/** Waits for the button, presses it, and flushes the updates that the press starts. */
export async function pressButton(name: Name): Promise<void> {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
