import { screen, waitFor } from "@testing-library/react-native";
import type { OfferStatus } from "@/api/generated";
import {
  apiError,
  fakeApi,
  getPathname,
  getSearchParams,
  pressButton,
  renderScreen,
} from "@/testing";
import { OfferDetailScreen } from "./OfferDetailScreen";
import { buildOffer } from "./testData";

async function renderOffer(status: OfferStatus, options: Parameters<typeof renderScreen>[1] = {}) {
  fakeApi.on("GET /offers/o1", buildOffer({ status }));
  await renderScreen(<OfferDetailScreen />, { params: { id: "o1" }, ...options });
  await screen.findByText("Sankranti hair care week");
}

function serveChange(route: string, status: OfferStatus) {
  fakeApi.on(route, () => {
    fakeApi.on("GET /offers/o1", buildOffer({ status }));
    return buildOffer({ status });
  });
}

function getActionButtons() {
  return screen.queryAllByRole("button", { name: /Duplicate|Delete|Withdraw|Edit|Publish/ });
}

test.each([
  ["draft", ["Duplicate", "Delete", "Edit", "Publish"]],
  ["scheduled", ["Duplicate", "Withdraw", "Edit"]],
  ["live", ["Duplicate", "Withdraw"]],
  ["expired", ["Duplicate"]],
  ["withdrawn", ["Duplicate"]],
] as const)("a %s offer has the actions %j", async (status, expectedLabels) => {
  await renderOffer(status);

  expect(getActionButtons()).toHaveLength(expectedLabels.length);
  for (const name of expectedLabels) expect(screen.getByRole("button", { name })).toBeEnabled();
});

test("an analyst has no actions", async () => {
  await renderOffer("draft", { role: "analyst" });

  expect(getActionButtons()).toEqual([]);
});

test("every action is disabled offline", async () => {
  await renderOffer("draft", { isOffline: true });

  expect(screen.getAllByRole("button", { disabled: true })).toEqual(getActionButtons());
});

test("cancelling the confirmation withdraws nothing", async () => {
  await renderOffer("live");

  await pressButton("Withdraw");
  await pressButton("Cancel");

  expect(fakeApi.getRequests("POST /offers/o1/withdraw")).toEqual([]);
});

test("a confirmed withdrawal shows the new status", async () => {
  await renderOffer("live");
  serveChange("POST /offers/o1/withdraw", "withdrawn");

  await pressButton("Withdraw");
  await pressButton("Withdraw");

  expect(await screen.findByText("Consumers no longer see this")).toBeOnTheScreen();
});

test("a confirmed draft is published", async () => {
  await renderOffer("draft");
  serveChange("POST /offers/o1/publish", "live");

  await pressButton("Publish");
  await pressButton("Publish");

  expect(await screen.findByText("Your offer is live")).toBeOnTheScreen();
});

test("publishing a draft that has ended says what to do", async () => {
  await renderOffer("draft");
  fakeApi.on("POST /offers/o1/publish", apiError(422, "offer_ended"));

  await pressButton("Publish");
  await pressButton("Publish");

  expect(await screen.findByText(/Choose a later end/)).toBeOnTheScreen();
});

test("deleting a draft leaves its screen", async () => {
  await renderOffer("draft");
  fakeApi.on("DELETE /offers/o1", "");

  await pressButton("Delete");
  await pressButton("Delete draft");

  await waitFor(() => expect(getPathname()).toBe("/"));
});

test("Duplicate opens a new form from this offer", async () => {
  await renderOffer("expired");

  await pressButton("Duplicate");

  expect(getPathname()).toBe("/offers/new");
  expect(getSearchParams()).toMatchObject({ sourceId: "o1" });
});
