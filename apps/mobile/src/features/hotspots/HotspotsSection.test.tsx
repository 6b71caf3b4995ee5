import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  apiError,
  fakeApi,
  findButton,
  getButton,
  getPathname,
  getSearchParams,
  renderScreen,
} from "@/testing";
import { HotspotsSection } from "./HotspotsSection";
import { getRecentRange } from "./recentRange";
import { buildHotspot } from "./testData";

const items = [buildHotspot(), buildHotspot({ id: "h2", city: "Kanpur", isIncreasing: false })];

test("marks only the rising hotspot", async () => {
  fakeApi.on("GET /hotspots", { items, totalCount: 2 });

  await renderScreen(<HotspotsSection />);

  expect(await findButton(/Delhi/)).toHaveTextContent(/Rising/);
  expect(getButton(/Kanpur/)).not.toHaveTextContent(/Rising/);
});

test("opens a hotspot for the last 30 days", async () => {
  fakeApi.on("GET /hotspots", { items, totalCount: 2 });
  await renderScreen(<HotspotsSection />);

  fireEvent.press(await screen.findByText("Kanpur"));

  await waitFor(() => expect(getPathname()).toBe("/hotspots/h2"));
  expect(getSearchParams()).toMatchObject(getRecentRange(30));
});

test("says how many hotspots there are beyond the top ones", async () => {
  fakeApi.on("GET /hotspots", { items, totalCount: 41 });

  await renderScreen(<HotspotsSection />);

  expect(await screen.findByText("See all 41 hotspots")).toBeOnTheScreen();
});

test("explains hotspots when there is none", async () => {
  fakeApi.on("GET /hotspots", { items: [], totalCount: 0 });

  await renderScreen(<HotspotsSection />);

  expect(await screen.findByText(/3 or more people/)).toBeOnTheScreen();
});

test("loads on Retry after a failure", async () => {
  fakeApi.on("GET /hotspots", apiError(500, "internal_error"));
  await renderScreen(<HotspotsSection />);
  const retryButton = await findButton("Retry");
  fakeApi.on("GET /hotspots", { items, totalCount: 2 });

  fireEvent.press(retryButton);

  expect(await screen.findByText("Delhi")).toBeOnTheScreen();
});
