import type { MapMarker } from "@/api/generated";
import type { Zone } from "@/lib/zones";
import type { MapCamera } from "@/services/streetMap";
import type { Size, ZoomRange } from "./geometry/camera";
import type { MapHotspot } from "./markers";
import type { ZoneRisk } from "./zoneTints";

/** What the street map and the outline map both draw and report. */
export type MapCanvasProps = {
  zones: readonly ZoneRisk[];
  markers: readonly MapMarker[];
  hotspots: readonly MapHotspot[];
  /** The map moves to this camera whenever the object's identity changes. */
  targetCamera: MapCamera;
  zoomRange: ZoomRange;
  /** The area that the zone panel leaves uncovered, on which the camera centres. */
  viewSize: Size;
  bottomInset: number;
  /** Called when a gesture or an animation ends. */
  onCameraChange: (camera: MapCamera) => void;
  onZonePress: (zone: Zone) => void;
  onMarkerPress: (marker: MapMarker) => void;
  onHotspotPress: (hotspot: MapHotspot) => void;
};
