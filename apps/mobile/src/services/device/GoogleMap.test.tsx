import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import type { StreetMapProps } from "../streetMap";
import { GoogleMap } from "./GoogleMap";
import { createMapService } from "./mapService";

const mockAnimateCamera = jest.fn();

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } = require("react");
  return {
    __esModule: true,
    PROVIDER_GOOGLE: "google",
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
      return createElement("MapView", { ...props, testID: "map" });
    },
    Marker: (props: object) => createElement("Marker", { ...props, testID: "marker" }),
    Polygon: (props: object) => createElement("Polygon", { ...props, testID: "polygon" }),
  };
});

const PUNE = { lat: 18.52, lng: 73.86 };

function buildProps(overrides: Partial<StreetMapProps> = {}): StreetMapProps {
  return {
    polygons: [
      {
        key: "West-0",
        coordinates: [PUNE, { lat: 19, lng: 73 }, { lat: 20, lng: 75 }],
        fillColor: "orange",
        strokeColor: "orange",
        zIndex: 0,
        onPress: jest.fn(),
      },
    ],
    pins: [{ key: "a1", coordinate: PUNE, label: "Report in Pune", zIndex: 2, onPress: jest.fn() }],
    targetCamera: { lat: 22, lng: 82, zoom: 4 },
    zoomRange: { min: 2, max: 15 },
    width: 384,
    bottomInset: 300,
    onCameraChange: jest.fn(),
    onTilesLoad: jest.fn(),
    ...overrides,
  };
}

function renderReadyMap(props = buildProps()) {
  render(<GoogleMap {...props} />);
  fireEvent(screen.getByTestId("map"), "mapReady");
  return props;
}

describe("GoogleMap", () => {
  it("uses Google's tiles in a dark style whatever the system theme", () => {
    renderReadyMap();

    expect(screen.getByTestId("map").props).toMatchObject({
      provider: "google",
      userInterfaceStyle: "dark",
    });
  });

  it("hides Google's own borders", () => {
    renderReadyMap();

    expect(screen.getByTestId("map").props.customMapStyle).toContainEqual({
      featureType: "administrative",
      elementType: "geometry",
      stylers: [{ visibility: "off" }],
    });
  });

  it("makes polygons tappable", () => {
    const { polygons } = renderReadyMap();

    fireEvent.press(screen.getByTestId("polygon"));

    expect(screen.getByTestId("polygon").props.tappable).toBe(true);
    expect(polygons[0]?.onPress).toHaveBeenCalledTimes(1);
  });

  it("draws a pin with no child view and no view tracking", () => {
    renderReadyMap();

    const marker = screen.getByTestId("marker");

    expect(marker.children).toEqual([]);
    expect(marker.props).toMatchObject({
      coordinate: { latitude: 18.52, longitude: 73.86 },
      tracksViewChanges: false,
    });
  });

  it("puts no wrapper view between the map and its features", () => {
    renderReadyMap();

    expect(screen.toJSON()).toMatchObject({ children: [{ type: "Polygon" }, { type: "Marker" }] });
  });

  it("reports a pressed pin", () => {
    const { pins } = renderReadyMap();

    fireEvent.press(screen.getByTestId("marker"));

    expect(pins[0]?.onPress).toHaveBeenCalledTimes(1);
  });

  it("pads the covered area once the map is ready", () => {
    render(<GoogleMap {...buildProps()} />);
    expect(screen.getByTestId("map").props.mapPadding.bottom).toBe(0);

    fireEvent(screen.getByTestId("map"), "mapReady");

    expect(screen.getByTestId("map").props.mapPadding.bottom).toBe(300);
  });

  it("animates to a new target camera", () => {
    const props = renderReadyMap();

    screen.rerender(<GoogleMap {...props} targetCamera={{ ...PUNE, zoom: 9 }} />);

    expect(mockAnimateCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ center: { latitude: 18.52, longitude: 73.86 }, zoom: 9 }),
    );
  });

  it("converts the settled region to a camera", () => {
    const { onCameraChange } = renderReadyMap();
    const region = { latitude: 20, longitude: 78, latitudeDelta: 9, longitudeDelta: 8.4375 };

    fireEvent(screen.getByTestId("map"), "regionChangeComplete", region);

    expect(onCameraChange).toHaveBeenCalledWith({ lat: 20, lng: 78, zoom: 6 });
  });

  it("reports tiles as loaded only when the map says so", () => {
    const { onTilesLoad } = renderReadyMap();
    expect(onTilesLoad).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId("map"), "mapLoaded");

    expect(onTilesLoad).toHaveBeenCalledTimes(1);
  });
});

describe("createMapService", () => {
  function configureKeys(hasGoogleMapsApiKey: Record<string, boolean>) {
    Object.assign(Constants.expoConfig?.extra ?? {}, { hasGoogleMapsApiKey });
  }

  it("offers the Google map when this platform has a key", () => {
    configureKeys({ [Platform.OS]: true });

    expect(createMapService().StreetMap).toBe(GoogleMap);
  });

  it("offers no street map when only the other platform has a key", () => {
    configureKeys({ ios: true, android: true, [Platform.OS]: false });

    expect(createMapService().StreetMap).toBeUndefined();
  });
});
