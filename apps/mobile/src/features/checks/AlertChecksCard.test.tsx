import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { AlertChecksResponse } from "@/api/generated";
import { apiError, fakeApi, getPathname, renderScreen } from "@/testing";
import { AlertChecksCard } from "./AlertChecksCard";

type Check = AlertChecksResponse["items"][number];

const photo: Check = { kind: "repeatedPhoto", reportCount: 1, earliestAlertId: "a2" };
const nearby: Check = {
  kind: "nearbyReports",
  reportCount: 13,
  firstDay: "2026-12-12",
  lastDay: "2027-01-10",
  nearestAlertId: "a3",
  isHotspot: true,
};

function renderCard(check: Check) {
  fakeApi.on("GET /alerts/a1/checks", { items: [check] });
  return renderScreen(<AlertChecksCard alertId="a1" />);
}

test.each<[string, Check]>([
  ["SKU HO-999 is in none of your files", { kind: "unknownSku", sku: "HO-999" }],
  ["Batch B9 is in none of your files", { kind: "unknownBatch", batch: "B9" }],
  [
    "Batch B1 was sold only in North, West and North-East",
    { kind: "batchSoldElsewhere", batch: "B1", zones: ["North", "West", "NorthEast"] },
  ],
  ["The same photo came with 1 other report", photo],
  ["13 other reports within 5 km in 30 days", nearby],
])("states: %s", async (statement, check) => {
  await renderCard(check);

  expect(await screen.findByText(statement)).toBeOnTheScreen();
});

test.each<[string, Check]>([
  ["/alerts/a2", photo],
  ["/hotspots/a1", nearby],
  ["/alerts/a3", { ...nearby, isHotspot: false }],
])("a check opens its evidence at %s", async (path, check) => {
  await renderCard(check);

  fireEvent.press(await screen.findByRole("button"));

  await waitFor(() => expect(getPathname()).toBe(path));
});

test("a failure is not shown as an absence of findings", async () => {
  fakeApi.on("GET /alerts/a1/checks", apiError(500, "internal_error"));

  await renderScreen(<AlertChecksCard alertId="a1" />);

  expect(await screen.findByText(/Couldn’t check this report/)).toBeOnTheScreen();
});
