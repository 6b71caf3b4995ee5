import { fireEvent, screen } from "@testing-library/react-native";
import { fakeApi, renderScreen } from "@/testing";
import { HotspotsScreen } from "./HotspotsScreen";
import { getRecentRange } from "./recentRange";
import { buildHotspot } from "./testData";

test("a longer period lists its own hotspots", async () => {
  fakeApi.on("GET /hotspots", ({ query }) => ({
    items: query.from === getRecentRange(90).from ? [buildHotspot()] : [],
  }));
  await renderScreen(<HotspotsScreen />);
  await screen.findByText("No hotspots in this period");

  fireEvent.press(screen.getByRole("tab", { name: "90 days" }));

  expect(await screen.findByText("14 reports from 12 people Amla Hair Oil")).toBeOnTheScreen();
});
