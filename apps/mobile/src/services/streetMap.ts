import type { ImageRequireSource } from "react-native";

export type Coordinate = { lat: number; lng: number };

/** `zoom` is the Web Mercator level: the world is `WORLD_SIZE * 2 ** zoom` points wide. */
export type MapCamera = Coordinate & { zoom: number };

export const WORLD_SIZE = 256;

type StreetMapPolygon = {
  key: string;
  coordinates: readonly Coordinate[];
  fillColor: string;
  strokeColor: string;
  zIndex: number;
  onPress: () => void;
};

export type StreetMapPin = {
  key: string;
  coordinate: Coordinate;
  label: string;
  /** Without an icon the platform's default pin is drawn. `anchor` is a fraction of its size. */
  icon?: { image: ImageRequireSource; anchor: { x: number; y: number } };
  zIndex: number;
  onPress: () => void;
};

export type StreetMapProps = {
  polygons: readonly StreetMapPolygon[];
  pins: readonly StreetMapPin[];
  /** The map moves to this camera whenever the object's identity changes. */
  targetCamera: MapCamera;
  zoomRange: { min: number; max: number };
  width: number;
  /** The height covered by other views; the camera centres on the area above it. */
  bottomInset: number;
  /** Called when a gesture or an animation ends. */
  onCameraChange: (camera: MapCamera) => void;
  onTilesLoad: () => void;
};
