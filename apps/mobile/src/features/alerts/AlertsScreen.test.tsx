import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import type { AlertResponse } from "@/api/generated";
import { usePushPermissionStore } from "@/features/push/usePushRegistration";
import {
  apiError,
  buildPage,
  fakeApi,
  findButton,
  getPathname,
  pressButton,
  renderScreen,
  SCREEN_PATH,
} from "@/testing";
import { AlertsScreen } from "./AlertsScreen";
import { buildAlert } from "./testData";

function serveAlerts(items: AlertResponse[], unreadAlertCount = 0) {
  fakeApi.on("GET /alerts", buildPage(...items));
  fakeApi.on("GET /alerts/unread-count", { unreadAlertCount });
}

const expectQuery = (expected: Record<string, string>) =>
  waitFor(() => expect(fakeApi.getRequests("GET /alerts").at(-1)?.query).toEqual(expected));

async function applySheetFilter(...chipNames: string[]) {
  for (const name of ["Filter alerts", ...chipNames, "Show alerts"]) await pressButton(name);
}

async function performRowAction(actionName: string) {
  const row = await findButton(/Amla Hair Oil/);
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } });
}

test("a row states unread, product, location, time and status under its day", async () => {
  serveAlerts([buildAlert({ read: false })]);

  await renderScreen(<AlertsScreen />);

  expect(
    await findButton("Unread, Amla Hair Oil, Bengaluru · South, 10:42 am, New"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: /^10 Mar/ })).toBeOnTheScreen();
});

test("a row without a product name shows its SKU", async () => {
  serveAlerts([buildAlert({ productName: null })]);

  await renderScreen(<AlertsScreen />);

  expect(await screen.findByText("KH-HO-200")).toBeOnTheScreen();
});

test("pressing a row opens its alert", async () => {
  serveAlerts([buildAlert()]);
  await renderScreen(<AlertsScreen />);

  await pressButton(/Amla Hair Oil/);

  expect(getPathname()).toBe("/alerts/a1");
});

test("a double tap on a row opens its alert once", async () => {
  serveAlerts([buildAlert()]);
  await renderScreen(<AlertsScreen />);
  const row = await findButton(/Amla Hair Oil/);

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await act(async () => router.back());

  expect(getPathname()).toBe(SCREEN_PATH);
});

test("the unread chip shows 999+ where the server stopped counting", async () => {
  serveAlerts([buildAlert()], 1000);

  await renderScreen(<AlertsScreen />);

  expect(await findButton("Unread · 999+")).toBeOnTheScreen();
});

test("a status chip replaces the previous status and keeps the unread filter", async () => {
  serveAlerts([buildAlert()]);
  await renderScreen(<AlertsScreen />);

  for (const name of ["Unread", "Confirmed", "Investigating"]) await pressButton(name);

  await expectQuery({ unread: "true", status: "investigating" });
});

test("the filter sheet selects a zone together with reports outside India", async () => {
  serveAlerts([buildAlert()]);
  await renderScreen(<AlertsScreen />);

  await applySheetFilter("North-East", "Outside India");

  await expectQuery({ zone: "NorthEast", outsideIndia: "true" });
});

test("a search without matches names its text", async () => {
  serveAlerts([]);
  await renderScreen(<AlertsScreen />);

  fireEvent.changeText(screen.getByRole("searchbox"), "saffron");

  expect(await screen.findByText("No alert matches “saffron”.")).toBeOnTheScreen();
  await expectQuery({ search: "saffron" });
});

test("a filter without matches is named", async () => {
  serveAlerts([]);
  await renderScreen(<AlertsScreen />);

  await applySheetFilter("Confirmed", "West", "South");

  expect(await screen.findByText("No alert matches Confirmed · West or South.")).toBeOnTheScreen();
});

test("filters chosen in the sheet are stated above the rows", async () => {
  serveAlerts([buildAlert()]);
  await renderScreen(<AlertsScreen />);

  await applySheetFilter("Dismissed", "West");

  expect(await screen.findByText("Showing Dismissed · West")).toBeOnTheScreen();
});

test("an analyst marks all alerts read", async () => {
  serveAlerts([buildAlert({ read: false })], 1);
  fakeApi.on("POST /alerts/mark-all-read", () => serveAlerts([buildAlert()]));
  await renderScreen(<AlertsScreen />, { role: "analyst" });
  await findButton("Unread · 1");

  await pressButton("Mark all read");

  expect(await findButton(/^Amla Hair Oil/)).toBeOnTheScreen();
  expect(await findButton("Mark all read")).toBeDisabled();
});

test("an admin's row action sets the status", async () => {
  serveAlerts([buildAlert()]);
  fakeApi.on("PATCH /alerts/a1", buildAlert({ status: "dismissed" }));
  await renderScreen(<AlertsScreen />);

  await performRowAction("Dismiss");

  expect(await screen.findByText("Marked as dismissed")).toBeOnTheScreen();
  expect(fakeApi.getRequests("PATCH /alerts/a1")[0]?.body).toMatchObject({ status: "dismissed" });
});

test("a failed row action shows an error", async () => {
  serveAlerts([buildAlert()]);
  fakeApi.on("PATCH /alerts/a1", apiError(403, "admin_required"));
  await renderScreen(<AlertsScreen />);

  await performRowAction("Confirm");

  expect(await screen.findByRole("alert")).toHaveTextContent(/admin/i);
});

test.each([
  ["an analyst", { role: "analyst" }],
  ["an admin who is offline", { isOffline: true }],
] as const)("%s has no row actions", async (_, options) => {
  serveAlerts([buildAlert()]);

  await renderScreen(<AlertsScreen />, options);

  expect(await findButton(/Amla Hair Oil/)).not.toHaveProp("accessibilityActions");
});

test("with notifications denied the feed prompts, and refreshes when it is opened again", async () => {
  serveAlerts([]);
  usePushPermissionStore.setState({ isDenied: true });
  await renderScreen(<AlertsScreen />);
  await screen.findByText("No counterfeit reports");
  await act(async () => router.push("/files"));
  serveAlerts([buildAlert()]);

  await act(async () => router.back());

  expect(await findButton(/Amla Hair Oil/)).toBeOnTheScreen();
  expect(screen.getByText("Notifications are off on this phone")).toBeOnTheScreen();
});
