import { useCallback, useMemo, useState } from "react";
import type { MapCamera } from "@/services/streetMap";
import { spacing } from "@/theme";
import { fitBounds, type Size } from "./geometry/camera";
import { INDIA_BOUNDS } from "./geometry/outlines";

const ZOOM_TOLERANCE = 0.05;

/**
 * Tracks three cameras: `home` shows all of India, `target` is the last one that the app asked
 * for, and `current` is where the map rests or will rest.
 */
export function useMapCamera({ width, height }: Size) {
  const home = useMemo(
    () => fitBounds(INDIA_BOUNDS, { width, height }, { padding: spacing.lg }),
    [width, height],
  );
  const [cameras, setCameras] = useState({ home, target: home, current: home });

  if (cameras.home !== home) {
    const wasAtHome = Math.abs(cameras.current.zoom - cameras.home.zoom) < ZOOM_TOLERANCE;
    setCameras(wasAtHome ? { home, target: home, current: home } : { ...cameras, home });
  }

  const moveCamera = useCallback((camera: MapCamera) => {
    setCameras((previous) => ({ ...previous, target: { ...camera }, current: camera }));
  }, []);

  const setCurrentCamera = useCallback((current: MapCamera) => {
    setCameras((previous) => ({ ...previous, current }));
  }, []);

  return { ...cameras, moveCamera, setCurrentCamera };
}
