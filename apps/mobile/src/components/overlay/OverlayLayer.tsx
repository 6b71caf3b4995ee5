import { createContext, use, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { motion } from "@/theme";
import { type OverlayEntry, removeOverlay } from "./overlayStore";

const TIMING = { duration: motion.overlayDurationMs, easing: Easing.out(Easing.cubic) };

const ProgressContext = createContext<SharedValue<number> | null>(null);

/** The enclosing overlay's transition, from 0 (hidden) to 1 (shown). */
export function useOverlayProgress(): SharedValue<number> {
  const progress = use(ProgressContext);
  if (!progress) throw new Error("useOverlayProgress must be called inside an Overlay");
  return progress;
}

type Props = { entry: OverlayEntry; isTopmost: boolean };

export function OverlayLayer({ entry: { id, node, isOpen }, isTopmost }: Props) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
    if (isOpen) return;
    const timer = setTimeout(() => removeOverlay(id), TIMING.duration);
    return () => clearTimeout(timer);
  }, [id, isOpen, progress]);

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <ProgressContext value={progress}>{node}</ProgressContext>
    </View>
  );
}

const styles = StyleSheet.create({ closing: { pointerEvents: "none" } });
