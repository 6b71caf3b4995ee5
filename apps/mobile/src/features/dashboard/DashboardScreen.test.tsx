import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { DashboardResponse } from "@/api/generated";
import { buildFile } from "@/features/files/testData";
import { DAY_MS, MINUTE_MS } from "@/lib/indiaTime";
import {
  apiError,
  fakeApi,
  findButton,
  getPathname,
  getSearchParams,
  renderScreen,
  stallRequest,
} from "@/testing";
import { DashboardScreen } from "./DashboardScreen";

const EMPTY_DASHBOARD: DashboardResponse = {
  recentFrom: "2026-12-12",
  recentTo: "2027-01-10",
  recentAlertCount: 0,
  previousAlertCount: 0,
  dailyAlertCounts: Array(30).fill(0),
  zones: [],
  unreadAlertCount: 0,
  latestUnreadAt: null,
  activeOfferCount: 0,
  endingOffers: null,
  lastUpload: null,
};

const getRelativeInstant = (offsetMs: number) => new Date(Date.now() + offsetMs).toISOString();

function renderDashboard(
  overrides: Partial<DashboardResponse> = {},
  options?: Parameters<typeof renderScreen>[1],
) {
  fakeApi.on("GET /dashboard", { ...EMPTY_DASHBOARD, ...overrides });
  fakeApi.on("GET /hotspots", stallRequest);
  return renderScreen(<DashboardScreen />, options);
}

describe("a new brand", () => {
  it("has zero counts and the upload prompt", async () => {
    await renderDashboard();

    expect(await screen.findByText("Upload your first product file")).toBeOnTheScreen();
    expect(screen.getAllByText("0")).toHaveLength(3);
  });

  it("opens the document picker from the prompt", async () => {
    const { services } = await renderDashboard();

    fireEvent.press(await screen.findByText("Upload a file"));

    await waitFor(() => expect(services.filePicker.pickDocument).toHaveBeenCalled());
  });

  it("gives an analyst no upload control", async () => {
    await renderDashboard({}, { role: "analyst" });

    expect(await screen.findByText("No product files yet")).toBeOnTheScreen();
    expect(screen.queryByText("Upload a file")).not.toBeOnTheScreen();
  });

  it("disables the upload while offline", async () => {
    await renderDashboard({}, { isOffline: true });

    expect(await findButton("Upload a file")).toBeDisabled();
  });
});

describe("tiles", () => {
  it("appear while hotspots are still loading", async () => {
    await renderDashboard({ recentAlertCount: 66 });

    expect(await screen.findByText("66")).toBeOnTheScreen();
    expect(screen.getByText("Hotspots")).toBeOnTheScreen();
  });

  it.each([
    [53, "▲ 25% on the previous 30 days"],
    [132, "▼ 50% on the previous 30 days"],
    [0, "None in the previous 30 days"],
  ])("compare 66 reports with the previous %d", async (previousAlertCount, expectedText) => {
    await renderDashboard({ recentAlertCount: 66, previousAlertCount });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("give the age of the latest unread alert", async () => {
    const latestUnreadAt = getRelativeInstant(-4.2 * MINUTE_MS);

    await renderDashboard({ unreadAlertCount: 1000, latestUnreadAt });

    expect(await screen.findByLabelText("Unread alerts, 999+, Latest 4 min ago")).toBeOnTheScreen();
  });

  it.each([
    [1, DAY_MS, "1 ends tomorrow"],
    [2, 3 * DAY_MS, "2 end in 3 days"],
    [1, -DAY_MS, "1 ended yesterday"],
  ])("say when %d offers end, %d ms from now", async (offerCount, offsetMs, expectedText) => {
    const endingOffers = { offerCount, endsAt: getRelativeInstant(offsetMs) };

    await renderDashboard({ activeOfferCount: 3, endingOffers });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("give no row count for a failed upload", async () => {
    await renderDashboard({ lastUpload: buildFile({ status: "failed", rowCount: 0 }) });

    expect(await screen.findByText("Last upload · 2 May 2025")).toBeOnTheScreen();
  });

  it.each([
    ["Unread alerts", "/alerts"],
    ["Active offers", "/offers"],
    ["April.xlsx", "/files/f1"],
  ])("open their screens: %s", async (text, expectedPathname) => {
    await renderDashboard({ lastUpload: buildFile() });

    fireEvent.press(await screen.findByText(text));

    expect(getPathname()).toBe(expectedPathname);
  });

  it("open the counterfeit report for the same 30 days", async () => {
    await renderDashboard();

    fireEvent.press(await screen.findByText("Counterfeit reports · 30 days"));

    expect(getPathname()).toBe("/reports");
    expect(getSearchParams()).toMatchObject({
      type: "counterfeit",
      from: "2026-12-12",
      to: "2027-01-10",
    });
  });
});

it.each([
  ["Consumers", "/consumers"],
  ["Zone map", "/map"],
  ["Settings", "/settings"],
])("opens %s from the menu", async (title, expectedPathname) => {
  await renderDashboard();
  await screen.findByText("Unread alerts");

  fireEvent.press(screen.getByLabelText("Menu"));
  fireEvent.press(await screen.findByText(title));

  expect(getPathname()).toBe(expectedPathname);
});

it("retries after a failed load", async () => {
  fakeApi.on("GET /dashboard", apiError(500, "internal_error"));
  await renderScreen(<DashboardScreen />);
  await screen.findByText("Couldn’t load your dashboard");

  fakeApi.on("GET /dashboard", EMPTY_DASHBOARD);
  fireEvent.press(screen.getByText("Retry"));

  expect(await screen.findByText("Unread alerts")).toBeOnTheScreen();
});
