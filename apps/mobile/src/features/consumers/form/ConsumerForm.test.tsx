import { act, screen, waitFor } from "@testing-library/react-native";
import { invalidateTags } from "@/api";
import {
  apiError,
  fakeApi,
  fillField,
  getButton,
  getPathname,
  pressButton,
  renderScreen,
} from "@/testing";
import { buildConsumer } from "../testData";
import { EditConsumerScreen } from "./EditConsumerScreen";
import { NewConsumerScreen } from "./NewConsumerScreen";

async function renderEditForm() {
  fakeApi.on("GET /consumers/c1", buildConsumer());
  fakeApi.on("PATCH /consumers/c1", buildConsumer());
  await renderScreen(<EditConsumerScreen />, { params: { id: "c1" } });
  await screen.findByDisplayValue("Asha Verma");
}

async function refetchWithWithdrawnConsent() {
  fakeApi.on("GET /consumers/c1", buildConsumer({ consent: false, name: "Asha V" }));
  await act(() => invalidateTags("consumers"));
  await screen.findByDisplayValue("Asha V");
}

beforeEach(() => fakeApi.on("GET /zones/states", { items: [{ name: "Goa", zone: "West" }] }));

test("a new consumer is saved without consent and opened", async () => {
  fakeApi.on("POST /consumers", buildConsumer());
  await renderScreen(<NewConsumerScreen />);
  await fillField("Name", " Asha Verma ");
  await waitFor(() => expect(getButton(/^State/)).toBeEnabled());
  await pressButton(/^State/);
  await pressButton(/Goa/);

  await pressButton("Save");

  await waitFor(() => expect(getPathname()).toBe("/consumers/c1"));
  expect(fakeApi.getRequests("POST /consumers")[0]?.body).toMatchObject({
    name: "Asha Verma",
    state: "Goa",
    consent: false,
  });
});

test.each([
  ["Name", " ", "Enter their name."],
  ["Name", "a".repeat(101), "Use at most 100 characters."],
  ["Email", "asha@", "Enter an email like name@example.com."],
  ["Phone", "98765", "Enter a 10-digit number, with or without +91."],
])("an invalid %s gets its message and is kept", async (label, text, message) => {
  await renderScreen(<NewConsumerScreen />);
  await fillField(label, text);

  await pressButton("Save");

  await screen.findByText(message);
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

test("a birthday in the future is refused", async () => {
  const datePicker = { pick: async () => "2199-01-01" };
  await renderScreen(<NewConsumerScreen />, { services: { datePicker } });
  await pressButton(/^Birthday/);
  await screen.findByText("1 Jan 2199");

  await pressButton("Save");

  expect(await screen.findByText("A birthday can’t be in the future.")).toBeOnTheScreen();
});

test("a duplicate links to the existing record", async () => {
  const details = { fieldErrors: { phone: "duplicate" }, existingId: "c9" };
  fakeApi.on("POST /consumers", apiError(409, "duplicate_phone", details));
  await renderScreen(<NewConsumerScreen />);
  await fillField("Name", "Asha");
  await fillField("Phone", "98765 43210");
  await pressButton("Save");
  await screen.findByText("Another consumer already has this phone number.");

  await pressButton("Open their record");

  expect(getPathname()).toBe("/consumers/c9");
});

test("a failed save keeps the input", async () => {
  fakeApi.on("POST /consumers", apiError(500, "internal_error"));
  await renderScreen(<NewConsumerScreen />);
  await fillField("Name", "Asha");

  await pressButton("Save");

  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByDisplayValue("Asha")).toBeOnTheScreen();
});

test("an edit sends only the changed fields, also after a refetch", async () => {
  await renderEditForm();
  await fillField("City", "Nashik");
  await refetchWithWithdrawnConsent();

  await pressButton("Save");

  await screen.findByText("Changes saved");
  expect(fakeApi.getRequests("PATCH /consumers/c1")[0]?.body).toEqual({ city: "Nashik" });
});

test("leaving an edited form asks first, also after a refetch", async () => {
  await renderEditForm();
  await fillField("City", "Nashik");
  await refetchWithWithdrawnConsent();

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("an analyst is sent away from the form", async () => {
  await renderScreen(<NewConsumerScreen />, { role: "analyst" });

  await waitFor(() => expect(getPathname()).toBe("/"));
});
