import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { processColor } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { fakeApi, getPathname, getSearchParams, SCREEN_PATH } from "@/testing";
import { riskColors } from "@/theme";
import {
  buildZoneMap,
  DELHI_CLUSTER,
  DELHI_HOTSPOT,
  getLastMapQuery,
  PERIOD,
  renderZoneMap,
  VIEW_SIZE,
} from "../testSupport";

const CLUSTER_LABEL = "21 reports near Delhi";

async function fireGesture(testId: string, events: object[]) {
  await screen.findByLabelText(CLUSTER_LABEL);
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function tapMap(point: { x: number; y: number }) {
  return fireGesture("map-tap", [point, point]);
}

// Camera animations then advance only inside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("outlines each zone in the colour of its risk", async () => {
  await renderZoneMap();
  await screen.findByLabelText(CLUSTER_LABEL);

  const west = screen.getByTestId("zone-West", { includeHiddenElements: true });

  expect(west.props.stroke.payload).toBe(processColor(riskColors.medium));
});

it("needs one request to show all of India", async () => {
  await renderZoneMap();
  await screen.findByLabelText(CLUSTER_LABEL);

  expect(fakeApi.getRequests("GET /reports/map")).toHaveLength(1);
});

it("opens the zone under a tap", async () => {
  await renderZoneMap();

  await tapMap({ x: 140, y: VIEW_SIZE.height / 2 });

  expect(getSearchParams()).toMatchObject({ ...PERIOD, zone: "Central" });
});

it("ignores a tap on the sea", async () => {
  await renderZoneMap();

  await tapMap({ x: 20, y: 400 });

  expect(getPathname()).toBe(SCREEN_PATH);
});

it("requests markers for the viewport that a pinch ends at", async () => {
  await renderZoneMap();
  const focalPoint = { focalX: 195, focalY: 220 };

  await fireGesture("map-pinch", [
    { ...focalPoint, scale: 1 },
    { ...focalPoint, scale: 1 },
    { ...focalPoint, scale: 4 },
  ]);

  expect(getLastMapQuery()).toMatchObject({ zoom: "6", south: expect.any(String) });
});

it("opens a marker's report", async () => {
  await renderZoneMap();

  fireEvent.press(await screen.findByLabelText("Report in Pune"));

  expect(getPathname()).toBe("/alerts/a1");
});

it("zooms in on a pressed cluster, which splits", async () => {
  const parts = [
    { ...DELHI_CLUSTER, reportCount: 20 },
    { id: "a3", lat: 28.46, lng: 77.03, city: "Gurugram", reportCount: 1, bounds: null },
  ];
  fakeApi.on("GET /reports/map", ({ query }) =>
    buildZoneMap(Number(query.zoom) > 8 ? { markers: parts } : {}),
  );
  await renderZoneMap();

  fireEvent.press(await screen.findByLabelText(CLUSTER_LABEL));

  expect(await screen.findByLabelText("Report in Gurugram")).toBeOnTheScreen();
});

it("explains that a pressed cluster cannot split offline", async () => {
  await renderZoneMap({ isOffline: true });

  fireEvent.press(await screen.findByLabelText(CLUSTER_LABEL));

  expect(await screen.findByText(/Reconnect to see each one/)).toBeOnTheScreen();
});

it("returns to all of India", async () => {
  await renderZoneMap();
  fireEvent.press(await screen.findByLabelText(CLUSTER_LABEL));
  await waitFor(() => expect(screen.queryByLabelText("Report in Pune")).not.toBeOnTheScreen());

  fireEvent.press(screen.getByLabelText("Show all of India"));

  expect(await screen.findByLabelText("Report in Pune")).toBeOnTheScreen();
});

it("lists the reports of a cluster at one point", async () => {
  const bounds = { south: 28.64999, west: 77.22999, north: 28.65001, east: 77.23001 };
  fakeApi.on("GET /reports/map", buildZoneMap({ markers: [{ ...DELHI_CLUSTER, bounds }] }));
  await renderZoneMap();

  fireEvent.press(await screen.findByLabelText(CLUSTER_LABEL));

  expect(getPathname()).toBe("/alerts/list");
  expect(getSearchParams()).toMatchObject({ ...PERIOD, south: "28.64999", east: "77.23001" });
});

it("opens a hotspot for the map's period", async () => {
  fakeApi.on("GET /hotspots", { items: [DELHI_HOTSPOT] });
  await renderZoneMap();

  fireEvent.press(await screen.findByLabelText("Rising hotspot in Delhi"));

  expect(getPathname()).toBe("/hotspots/h1");
  expect(getSearchParams()).toMatchObject(PERIOD);
});
