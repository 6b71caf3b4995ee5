import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { ConsumerResponse } from "@/api/generated";
import { apiError, buildPage, fakeApi, getPathname, pressButton, renderScreen } from "@/testing";
import { buildConsumer } from "../testData";
import { ConsumerScreen } from "./ConsumerScreen";

const OFFER = {
  id: "o1",
  title: "Hair week",
  discountText: "20% off",
  endsAt: "2099-01-17T10:00Z",
};

async function renderConsumer(
  overrides: Partial<ConsumerResponse> = {},
  options: Parameters<typeof renderScreen>[1] = {},
) {
  fakeApi.on("GET /consumers/c1", buildConsumer(overrides));
  fakeApi.on("GET /alerts", buildPage());
  fakeApi.on("GET /offers/live", buildPage(OFFER));
  const result = await renderScreen(<ConsumerScreen />, { params: { id: "c1" }, ...options });
  await screen.findByText("They haven’t reported a counterfeit.");
  return jest.mocked(result.services.system.openUrl);
}

async function chooseOffer() {
  const name = /^Include a live offer/;
  await waitFor(() => expect(screen.getByRole("button", { name })).toBeEnabled());
  await pressButton(name);
  await pressButton(/Hair week/);
}

test("consent is shown with its date and source", async () => {
  await renderConsumer();

  expect(screen.getByText("Given on 1 Apr 2024 · Consumer app")).toBeOnTheScreen();
});

test("the consent row opens every earlier change", async () => {
  const change = { id: "h1", consent: false, source: "manual", changedAt: "2024-03-05T04:30:00Z" };
  fakeApi.on("GET /consumers/c1/consent-changes", buildPage(change));
  await renderConsumer();

  await pressButton(/Consents to promotions/);

  expect(await screen.findByText(/^5 Mar 2024.* · Recorded by an admin$/)).toBeOnTheScreen();
});

test.each([
  ["Call", "tel:+919876543210"],
  ["Email", "mailto:asha@example.com"],
])("%s opens the phone's own app", async (label, expectedUrl) => {
  const openUrl = await renderConsumer();

  await pressButton(label);

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

test("a greeting offers the live offers of the consumer's zone", async () => {
  const openUrl = await renderConsumer();
  await pressButton("Greet");

  await chooseOffer();
  await pressButton("WhatsApp");

  expect(fakeApi.getRequests("GET /offers/live")[0]?.query.zone).toBe("West");
  expect(new URL(String(openUrl.mock.lastCall)).searchParams.get("text")).toBe(
    "Dear Asha Verma,\nHappy birthday in advance from Kesari Herbals!\n\n" +
      "Hair week: 20% off, until 17 Jan 2099.",
  );
});

test("choosing an offer keeps an edited message", async () => {
  const openUrl = await renderConsumer();
  await pressButton("Greet");
  fireEvent.changeText(screen.getByLabelText("Message"), "नमस्ते");

  await chooseOffer();
  await pressButton("SMS");

  expect(decodeURIComponent(String(openUrl.mock.lastCall))).toContain("body=नमस्ते\n\nHair week");
});

test("a missing app is named", async () => {
  const openUrl = await renderConsumer();
  openUrl.mockRejectedValue(new Error("No handler for the URL"));

  await pressButton("Email");

  expect(await screen.findByText("There’s no mail app on this phone.")).toBeOnTheScreen();
});

test("the greeting is absent when the server disallows it", async () => {
  await renderConsumer({ consent: false, canGreet: false });

  expect(screen.queryByRole("button", { name: "Greet" })).toBeNull();
});

test("an analyst has no Edit or Delete", async () => {
  await renderConsumer({}, { role: "analyst" });

  expect(screen.queryByRole("button", { name: /Edit|Delete/ })).toBeNull();
});

test.each(["Edit", "Delete", "Greet"])("%s is disabled offline", async (name) => {
  await renderConsumer({}, { isOffline: true });

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test.each([
  ["a consumer", null],
  ["an already deleted consumer", apiError(404, "not_found")],
])("deleting %s returns to the list", async (_, response) => {
  fakeApi.on("DELETE /consumers/c1", response);
  await renderConsumer();

  await pressButton("Delete");
  await pressButton("Delete");

  await screen.findByText("Consumer deleted");
  expect(getPathname()).toBe("/");
});

test("a failed deletion is explained in the dialog", async () => {
  fakeApi.on("DELETE /consumers/c1", apiError(500, "internal_error"));
  await renderConsumer();

  await pressButton("Delete");
  await pressButton("Delete");

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
});
