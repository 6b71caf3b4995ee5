import { useCallback, useEffect, useRef, useState } from "react";
import { Easing, useReducedMotion } from "react-native-reanimated";
import type { MapCamera } from "@/services/streetMap";
import { interpolateCamera } from "../geometry/camera";

const ANIMATION_DURATION_MS = 320;
const ease = Easing.out(Easing.cubic);

/**
 * Holds the camera of each frame. It is React state, not a transform on a finished image, so
 * outlines stay sharp and markers keep their size throughout a pinch.
 */
export function useAnimatedCamera(targetCamera: MapCamera) {
  const [camera, setCamera] = useState(targetCamera);
  const cameraRef = useRef(targetCamera);
  const frameRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  const moveCamera = useCallback((nextCamera: MapCamera) => {
    cancelAnimationFrame(frameRef.current);
    cameraRef.current = nextCamera;
    setCamera(nextCamera);
  }, []);

  useEffect(() => {
    const startCamera = cameraRef.current;
    const startTime = Date.now();

    function drawFrame() {
      const progress = (Date.now() - startTime) / ANIMATION_DURATION_MS;
      if (progress >= 1 || isMotionReduced) return moveCamera(targetCamera);
      moveCamera(interpolateCamera(startCamera, targetCamera, ease(progress)));
      frameRef.current = requestAnimationFrame(drawFrame);
    }

    if (startCamera !== targetCamera) drawFrame();
    return () => cancelAnimationFrame(frameRef.current);
  }, [targetCamera, isMotionReduced, moveCamera]);

  // Unlike `camera`, this sees moves that React has not rendered yet.
  const getCamera = useCallback(() => cameraRef.current, []);

  return { camera, moveCamera, getCamera };
}
