import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";
import type { StreetMapProps } from "@/services/streetMap";
import { fakeApi, getPathname, getSearchParams } from "@/testing";
import { riskColors } from "@/theme";
import { DELHI_HOTSPOT, getLastMapQuery, renderZoneMap } from "../testSupport";
import { getClusterIcon } from "./pinIcons";
import { TILE_TIMEOUT_MS } from "./StreetZoneMap";

const StreetMap = jest.fn((_props: StreetMapProps) => <View testID="street-map" />);
const services = { maps: { StreetMap } };

const getMapProps = () => StreetMap.mock.lastCall?.[0];
const findPin = (label: string) => getMapProps()?.pins.find((pin) => pin.label === label);

async function renderStreetMap() {
  await renderZoneMap({ services });
  await screen.findByText("26 reports");
}

afterEach(() => jest.useRealTimers());

it("tints a zone's polygon and opens its reports", async () => {
  await renderStreetMap();
  const west = getMapProps()?.polygons.find(({ key }) => key === "West-0");

  act(() => west?.onPress());

  expect(west?.strokeColor).toBe(riskColors.medium);
  expect(getSearchParams()).toMatchObject({ zone: "West" });
});

it("gives a single report the default pin, which opens it", async () => {
  await renderStreetMap();
  const pin = findPin("Report in Pune");

  act(() => pin?.onPress());

  expect(pin?.icon).toBeUndefined();
  expect(getPathname()).toBe("/alerts/a1");
});

it("gives a cluster the image of its count's lower bound", async () => {
  await renderStreetMap();

  expect(findPin("21 reports near Delhi")?.icon).toEqual(getClusterIcon(20));
  expect(getClusterIcon(20)).toBeDefined();
});

it("draws hotspots", async () => {
  fakeApi.on("GET /hotspots", { items: [DELHI_HOTSPOT] });

  await renderStreetMap();

  await waitFor(() => expect(findPin("Rising hotspot in Delhi")).toBeDefined());
});

it("requests markers for the camera that the map settles at", async () => {
  await renderStreetMap();

  await act(async () => getMapProps()?.onCameraChange({ lat: 19, lng: 73, zoom: 9.1 }));

  expect(getLastMapQuery()).toMatchObject({ zoom: "9" });
});

it("gives way to the outline map when tiles do not load", async () => {
  jest.useFakeTimers();
  await renderStreetMap();

  await act(() => jest.advanceTimersByTimeAsync(TILE_TIMEOUT_MS));

  expect(screen.getByTestId("outline-map")).toBeOnTheScreen();
  expect(screen.getByLabelText("Show the street map")).toBeOnTheScreen();
});

it("stays once tiles have loaded", async () => {
  jest.useFakeTimers();
  await renderStreetMap();

  act(() => getMapProps()?.onTilesLoad());
  await act(() => jest.advanceTimersByTimeAsync(TILE_TIMEOUT_MS));

  expect(screen.getByTestId("street-map")).toBeOnTheScreen();
});

it("gives way to the outline map when offline", async () => {
  await renderZoneMap({ services, isOffline: true });

  expect(await screen.findByLabelText("Report in Pune")).toBeOnTheScreen();
  expect(screen.queryByTestId("street-map")).not.toBeOnTheScreen();
});

it("keeps the camera when the user switches maps", async () => {
  const camera = { lat: 19, lng: 73, zoom: 9 };
  await renderStreetMap();
  await act(async () => getMapProps()?.onCameraChange(camera));

  fireEvent.press(screen.getByLabelText("Show the outline map"));
  fireEvent.press(screen.getByLabelText("Show the street map"));

  expect(getMapProps()?.targetCamera).toEqual(camera);
});
