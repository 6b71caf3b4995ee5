import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  apiError,
  buildPage,
  fakeApi,
  findButton,
  getButton,
  getPathname,
  pressButton,
  renderScreen,
} from "@/testing";
import { HotspotScreen } from "./HotspotScreen";
import { getRecentRange } from "./recentRange";
import { buildHotspot } from "./testData";

const params = { id: "h1" };

beforeEach(() => {
  fakeApi.on("GET /hotspots/h1", buildHotspot());
  fakeApi.on("GET /hotspots/h1/alerts", buildPage());
  fakeApi.on("POST /hotspots/h1/status", { reportCount: 14 });
});

test("shows the rising figures and the top shops, products and batches", async () => {
  await renderScreen(<HotspotScreen />, { params });

  expect(await screen.findByText(/^9 reports in the last 7 days, against 1.5/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Gupta General Store, 7 reports")).toBeOnTheScreen();
  expect(screen.getByLabelText("Amla Hair Oil, 11 reports")).toBeOnTheScreen();
  expect(screen.getByLabelText("AH-2291, 10 reports")).toBeOnTheScreen();
});

test("a notification's link, which has no dates, covers the last 30 days", async () => {
  await renderScreen(<HotspotScreen />, { params });
  await screen.findByText("Rising");

  expect(fakeApi.getRequests("GET /hotspots/h1")[0]?.query).toEqual(getRecentRange(30));
});

test("an analyst gets no actions", async () => {
  await renderScreen(<HotspotScreen />, { params, role: "analyst" });
  await screen.findByText("Rising");

  expect(screen.queryByRole("button", { name: /Set status|Evidence pack/ })).toBeNull();
});

test("the actions are disabled offline", async () => {
  await renderScreen(<HotspotScreen />, { params, isOffline: true });

  expect(await findButton("Set status")).toBeDisabled();
  expect(getButton("Evidence pack")).toBeDisabled();
});

test("says when the reports no longer form a hotspot", async () => {
  fakeApi.on("GET /hotspots/h1", apiError(404, "not_found"));

  await renderScreen(<HotspotScreen />, { params });

  expect(await screen.findByText("No longer a hotspot")).toBeOnTheScreen();
});

test("sets the status of the reports that the admin saw, with a note", async () => {
  await renderScreen(<HotspotScreen />, { params });
  await pressButton("Set status");
  await pressButton("Confirmed");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Raid on Monday");

  await pressButton("Mark all as confirmed");

  expect(await screen.findByText("14 reports marked as confirmed")).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /hotspots/h1/status")[0]?.body).toEqual({
    status: "confirmed",
    note: "Raid on Monday",
    expectedReportCount: 14,
  });
});

test("shows the statuses that a change would overwrite", async () => {
  await renderScreen(<HotspotScreen />, { params });

  await pressButton("Set status");

  expect(await screen.findByText("Now 6 new · 8 confirmed")).toBeOnTheScreen();
});

test("keeps the note and shows the new count when a report arrived meanwhile", async () => {
  await renderScreen(<HotspotScreen />, { params });
  await pressButton("Set status");
  fireEvent.changeText(await screen.findByLabelText("Note (optional)"), "Raid on Monday");
  fakeApi.on("POST /hotspots/h1/status", apiError(409, "hotspot_changed"));
  fakeApi.on("GET /hotspots/h1", buildHotspot({ reportCount: 15 }));

  await pressButton("Mark all as investigating");

  expect(await screen.findByText("Set the status of 15 reports")).toBeOnTheScreen();
  expect(screen.getByText(/changed just now/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Raid on Monday")).toBeOnTheScreen();
});

test("leaves the screen once the hotspot is dismissed", async () => {
  await renderScreen(<HotspotScreen />, { params });
  await pressButton("Set status");
  await pressButton("Dismissed");

  await pressButton("Mark all as dismissed");

  await waitFor(() => expect(getPathname()).toBe("/"));
});

describe("a hotspot too large for a pack", () => {
  beforeEach(async () => {
    fakeApi.on("GET /hotspots/h1/evidence-selection", ({ query }) => ({
      maxReportCount: 200,
      ...(query.status === "confirmed"
        ? { reportCount: 2, alertIds: ["a1", "a2"] }
        : { reportCount: 340, alertIds: [] }),
    }));
    await renderScreen(<HotspotScreen />, { params });
    await pressButton("Evidence pack");
  });

  test("names the limit and creates no pack", async () => {
    expect(await screen.findByText(/340 reports match, .* up to 200/)).toBeOnTheScreen();
    expect(getButton("Create pack")).toBeDisabled();
  });

  test("is exported once narrowed by status", async () => {
    await pressButton("Confirmed");
    await screen.findByText("The pack will hold 2 reports.");

    await pressButton("Create pack");

    await waitFor(() =>
      expect(fakeApi.getRequests("POST /evidence-exports")[0]?.body).toMatchObject({
        alertIds: ["a1", "a2"],
      }),
    );
  });
});
