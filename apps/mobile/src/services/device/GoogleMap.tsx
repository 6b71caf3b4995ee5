import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  type Camera,
  type LatLng,
  Marker,
  Polygon,
  PROVIDER_GOOGLE,
  type Region,
} from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { colors } from "@/theme";
import { type Coordinate, type MapCamera, type StreetMapProps, WORLD_SIZE } from "../streetMap";
import { googleMapStyle } from "./googleMapStyle";

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function toGoogleCamera(camera: MapCamera): Camera {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

function toMapCamera({ latitude, longitude, longitudeDelta }: Region, width: number): MapCamera {
  const worldWidth = (width * 360) / longitudeDelta;
  return { lat: latitude, lng: longitude, zoom: Math.log2(worldWidth / WORLD_SIZE) };
}

/** Mount this only in a build that has a Maps key: without one, Android crashes. */
export function GoogleMap({
  polygons,
  pins,
  targetCamera,
  zoomRange,
  width,
  bottomInset,
  onCameraChange,
  onTilesLoad,
}: StreetMapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady) return;
    if (isMotionReduced) mapRef.current?.setCamera(toGoogleCamera(targetCamera));
    else mapRef.current?.animateCamera(toGoogleCamera(targetCamera));
  }, [isReady, isMotionReduced, targetCamera]);

  const polygonElements = useMemo(
    () =>
      polygons.map(({ key, coordinates, ...polygon }) => (
        <Polygon
          key={key}
          coordinates={coordinates.map(toLatLng)}
          strokeWidth={1}
          tappable
          {...polygon}
        />
      )),
    [polygons],
  );

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      customMapStyle={googleMapStyle}
      userInterfaceStyle="dark"
      initialCamera={toGoogleCamera(targetCamera)}
      minZoomLevel={zoomRange.min}
      maxZoomLevel={zoomRange.max}
      // The padding also keeps Google's logo clear of the views that cover the map.
      mapPadding={{ top: 0, left: 0, right: 0, bottom: isReady ? bottomInset : 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoad}
      onRegionChangeComplete={(region) => {
        if (isReady) onCameraChange(toMapCamera(region, width));
      }}
    >
      {polygonElements}
      {pins.map(({ key, coordinate, label, icon, zIndex, onPress }) => (
        <Marker
          key={key}
          coordinate={toLatLng(coordinate)}
          accessibilityLabel={label}
          pinColor={colors.danger}
          tracksViewChanges={false}
          zIndex={zIndex}
          onPress={onPress}
          {...icon}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
