import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { ConsumerResponse } from "@/api/generated";
import {
  apiError,
  fakeApi,
  findButton,
  getButton,
  getPathname,
  pressButton,
  renderScreen,
} from "@/testing";
import { buildConsumer } from "../testData";
import { ConsumersScreen } from "./ConsumersScreen";

function serveConsumers(...items: ConsumerResponse[]) {
  fakeApi.on("GET /consumers", ({ query }) => ({
    items: query.search ? [] : items,
    nextCursor: null,
  }));
}

test("a row opens its consumer", async () => {
  serveConsumers(buildConsumer());
  await renderScreen(<ConsumersScreen />);

  await pressButton(/Asha Verma.*Birthday in 10 days/);

  expect(getPathname()).toBe("/consumers/c1");
});

test("the occasions filter is sent to the server", async () => {
  serveConsumers();
  await renderScreen(<ConsumersScreen />);

  await pressButton("Upcoming occasions");

  expect(await screen.findByText("No occasions coming up")).toBeOnTheScreen();
  expect(fakeApi.getRequests("GET /consumers").at(-1)?.query).toEqual({
    upcomingOccasions: "true",
  });
});

test.each([
  ["No consent", { consent: false }],
  ["Under 18", { isMinor: true }],
])("an occasion marked %s has no greeting", async (label, overrides) => {
  const restricted = buildConsumer({ id: "c2", name: "Dev Rao", canGreet: false, ...overrides });
  serveConsumers(buildConsumer(), restricted);
  await renderScreen(<ConsumersScreen />);

  await pressButton("Upcoming occasions");

  await findButton("Greet Asha Verma");
  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Greet Dev Rao" })).toBeNull();
});

test("a search without a match can be cleared", async () => {
  serveConsumers(buildConsumer());
  await renderScreen(<ConsumersScreen />);
  fireEvent.changeText(screen.getByLabelText("Search name, email, phone or city"), "100%");
  await screen.findByText("Nothing matches “100%”.");

  await pressButton("Clear search");

  expect(await screen.findByText("Asha Verma")).toBeOnTheScreen();
});

test("an analyst cannot add a consumer", async () => {
  serveConsumers();
  await renderScreen(<ConsumersScreen />, { role: "analyst" });

  await screen.findByText("No consumers yet");

  expect(screen.queryByRole("button", { name: /^Add/ })).toBeNull();
});

test("adding is disabled offline", async () => {
  fakeApi.disconnect();
  await renderScreen(<ConsumersScreen />, { isOffline: true });

  await waitFor(() => expect(getButton("Add consumer")).toBeDisabled());
});

test("an offline search filters the saved consumers and says how many there are", async () => {
  const items = [buildConsumer(), buildConsumer({ id: "c2", name: "Dev Rao" })];
  fakeApi.on("GET /consumers", ({ query }) =>
    query.cursor ? apiError(503, "unavailable") : { items, nextCursor: "page-2" },
  );
  await renderScreen(<ConsumersScreen />, { isOffline: true });
  await screen.findByText("Asha Verma");
  fakeApi.disconnect();

  fireEvent.changeText(screen.getByLabelText("Search name, email, phone or city"), "rao");

  await screen.findByText("Searching only the 2 consumers saved on this phone.");
  expect(screen.getByText("Dev Rao")).toBeOnTheScreen();
  expect(screen.queryByText("Asha Verma")).toBeNull();
});
