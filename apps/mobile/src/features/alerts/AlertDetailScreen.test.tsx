import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { AlertDetailResponse } from "@/api/generated";
import { apiError, fakeApi, getButton, getPathname, pressButton, renderScreen } from "@/testing";
import { AlertDetailScreen } from "./AlertDetailScreen";
import { buildAlert } from "./testData";

async function renderAlert(
  overrides: Partial<AlertDetailResponse> = {},
  options: Parameters<typeof renderScreen>[1] = {},
) {
  fakeApi.on("GET /alerts/a1", buildAlert(overrides));
  fakeApi.on("GET /alerts/a1/checks", { items: [] });
  const result = await renderScreen(<AlertDetailScreen />, { params: { id: "a1" }, ...options });
  await screen.findByText("Amla Hair Oil");
  return result;
}

const getSentBodies = () => fakeApi.getBodies("PATCH /alerts/a1");
const ADMIN_CONTROLS = ["Dismiss", "Confirm", "Investigate", "Add a note", "Export evidence"];

async function enterNote(buttonName: string, note: string) {
  await pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText(/^Note/), note);
}

test("opening an unread alert marks it read once", async () => {
  fakeApi.on("PATCH /alerts/a1", buildAlert());

  await renderAlert({ read: false }, { role: "analyst" });

  await waitFor(() => expect(fakeApi.getRequests("GET /alerts/a1")).toHaveLength(2));
  expect(getSentBodies()).toEqual([{ read: true }]);
});

test("marking an alert read does not refetch its checks", async () => {
  fakeApi.on("PATCH /alerts/a1", buildAlert());

  await renderAlert({ read: false });

  await waitFor(() => expect(fakeApi.getRequests("GET /alerts/a1")).toHaveLength(2));
  expect(fakeApi.getRequests("GET /alerts/a1/checks")).toHaveLength(1);
});

test("opening a read alert sends no change", async () => {
  await renderAlert();

  expect(getSentBodies()).toEqual([]);
});

test("the reporter's name opens their consumer record", async () => {
  await renderAlert({ consumerId: "c1", consumerName: "Rohit Sharma" });

  await pressButton(/Rohit Sharma/);

  expect(getPathname()).toBe("/consumers/c1");
});

test("pressing the photo opens the viewer", async () => {
  await renderAlert({ photoUrl: "/alerts/a1/photo" });

  await pressButton("Open photo");

  expect(await screen.findByTestId("zoomable-photo")).toBeOnTheScreen();
});

test.each([
  ["image_too_large", /photo was over 8 MB/],
  ["image_too_many_pixels", /photo was over 50 megapixels/],
] as const)("a photo refused with %s is explained with its limit", async (photoError, message) => {
  await renderAlert({ photoError });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("the history shows each note with its author and time", async () => {
  const entry = {
    id: "h1",
    status: "confirmed",
    note: "Lab test",
    createdAt: "2026-03-11T09:05:00+05:30",
  } as const;

  await renderAlert({ history: [{ ...entry, authorEmail: "asha@example.com" }] });

  expect(screen.getByText("Marked as confirmed")).toBeOnTheScreen();
  expect(screen.getByText("“Lab test”")).toBeOnTheScreen();
  expect(screen.getByText(/^asha@example.com · 11 Mar.*9:05 am$/)).toBeOnTheScreen();
});

test("an admin sets a status with a note", async () => {
  fakeApi.on("PATCH /alerts/a1", buildAlert({ status: "confirmed" }));
  await renderAlert();
  await enterNote("Confirm", "Lab test");

  await pressButton("Mark as confirmed");

  expect(await screen.findByText("Marked as confirmed")).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([{ status: "confirmed", note: "Lab test" }]);
});

test("a failed save keeps the note", async () => {
  fakeApi.on("PATCH /alerts/a1", apiError(500, "internal_error"));
  await renderAlert();
  await enterNote("Add a note", "Visited the shop");

  await pressButton("Add note");

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Visited the shop");
});

test.each([
  ["blank", "  "],
  ["over 1000 characters", "x".repeat(1001)],
])("a note that is %s cannot be added", async (_, note) => {
  await renderAlert();

  await enterNote("Add a note", note);

  expect(getButton("Add note")).toBeDisabled();
});

test("leaving with an unsaved note asks first", async () => {
  await renderAlert();
  await enterNote("Add a note", "Visited the shop");
  await pressButton("Close");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("an analyst has no write controls", async () => {
  await renderAlert({}, { role: "analyst" });

  for (const name of ADMIN_CONTROLS) expect(screen.queryByRole("button", { name })).toBeNull();
});

test("write controls are disabled offline", async () => {
  await renderAlert({}, { isOffline: true });

  for (const name of ADMIN_CONTROLS) expect(getButton(name)).toBeDisabled();
});
