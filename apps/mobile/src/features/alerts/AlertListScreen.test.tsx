import { screen } from "@testing-library/react-native";
import { buildPage, fakeApi, renderScreen } from "@/testing";
import { AlertListScreen } from "./AlertListScreen";
import { buildAlert } from "./testData";

beforeEach(() => fakeApi.on("GET /alerts", buildPage(buildAlert())));

test("the route's filters are sent to the API and stated above the list", async () => {
  const filters = { zone: "South", from: "2026-03-01", to: "2026-03-31", hideDismissed: "true" };

  await renderScreen(<AlertListScreen />, { params: { title: "South zone", ...filters } });

  expect(
    await screen.findByText(/^1 report · .*31 Mar 2026 · Dismissed hidden$/),
  ).toBeOnTheScreen();
  expect(fakeApi.getRequests("GET /alerts")[0]?.query).toEqual(filters);
});

test("malformed parameters of a deep link are dropped", async () => {
  await renderScreen(<AlertListScreen />, { params: { zone: "Mars", from: "soon" } });

  await screen.findByText("Amla Hair Oil");
  expect(fakeApi.getRequests("GET /alerts")[0]?.query).toEqual({});
});
