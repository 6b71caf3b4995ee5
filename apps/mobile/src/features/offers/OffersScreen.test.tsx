import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { OfferResponse } from "@/api/generated";
import {
  buildPage,
  type FakeRequest,
  fakeApi,
  findButton,
  getButton,
  getPathname,
  pressButton,
  renderScreen,
} from "@/testing";
import { OffersScreen } from "./OffersScreen";
import { buildOffer, getInstantInDays } from "./testData";

const SUMMARY = { liveCount: 1, scheduledCount: 0, draftCount: 0, secondsUntilNextChange: null };

function serveOffers(offers: OfferResponse[]) {
  fakeApi.on("GET /offers/summary", SUMMARY);
  fakeApi.on("GET /offers", ({ query }: FakeRequest) => ({
    items: offers.filter((offer) => !query.status || offer.status === query.status),
    nextCursor: null,
  }));
}

test("a live offer shows its zones and time remaining", async () => {
  serveOffers([buildOffer({ zones: ["North", "NorthEast"] })]);

  await renderScreen(<OffersScreen />);

  expect(await screen.findByText(/^North · North-East · Ends/)).toBeOnTheScreen();
  expect(screen.getByText("4 days left")).toBeOnTheScreen();
});

test("pressing a card opens the offer", async () => {
  serveOffers([buildOffer()]);
  await renderScreen(<OffersScreen />);

  await pressButton(/Sankranti/);

  expect(getPathname()).toBe("/offers/o1");
});

test("a filter with no offers says so and can be cleared", async () => {
  serveOffers([buildOffer()]);
  await renderScreen(<OffersScreen />);

  await pressButton("Draft");
  expect(await screen.findByText("You have no draft offers.")).toBeOnTheScreen();
  await pressButton("Clear filters");

  expect(await screen.findByText("Sankranti hair care week")).toBeOnTheScreen();
});

test("the list is refetched when the next offer starts", async () => {
  serveOffers([]);
  fakeApi.on("GET /offers/summary", () => {
    const isFirstRequest = fakeApi.getRequests("GET /offers/summary").length === 1;
    return { ...SUMMARY, secondsUntilNextChange: isFirstRequest ? 0.01 : null };
  });
  fakeApi.on("GET /offers", buildPage(buildOffer({ status: "scheduled" })));

  await renderScreen(<OffersScreen />);

  await waitFor(() => expect(fakeApi.getRequests("GET /offers")).toHaveLength(2));
});

test("a copy fetched while the offer was live shows it as expired after its end", async () => {
  serveOffers([buildOffer({ status: "live", endsAt: getInstantInDays(-0.5) })]);

  await renderScreen(<OffersScreen />, { isOffline: true });

  expect(await findButton(/Sankranti.*Expired/)).toBeOnTheScreen();
});

test("an admin without offers is invited to create one", async () => {
  serveOffers([]);
  await renderScreen(<OffersScreen />);
  await screen.findByText("No offers yet");

  await pressButton("New offer");

  expect(getPathname()).toBe("/offers/new");
});

test.each([[[]], [[buildOffer()]]])("an analyst has no New offer button (%#)", async (offers) => {
  serveOffers(offers);

  await renderScreen(<OffersScreen />, { role: "analyst" });

  await screen.findByText(/No offers yet|Sankranti/);
  expect(screen.queryByRole("button", { name: "New offer" })).toBeNull();
});

test("a filter that was never loaded works offline", async () => {
  serveOffers([buildOffer(), buildOffer({ id: "o2", title: "Pongal week", status: "draft" })]);
  await renderScreen(<OffersScreen />, { isOffline: true });
  await screen.findByText("Pongal week");
  fakeApi.disconnect();

  fireEvent.press(screen.getByLabelText("Draft"));

  expect(await screen.findByText("Pongal week")).toBeOnTheScreen();
  expect(screen.queryByText("Sankranti hair care week")).toBeNull();
});

test("New offer is disabled offline", async () => {
  serveOffers([buildOffer()]);

  await renderScreen(<OffersScreen />, { isOffline: true });

  await screen.findByText("Sankranti hair care week");
  expect(getButton("New offer")).toBeDisabled();
});
