import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AuthenticatedImage } from "@/api";
import { RoundButton, Text } from "@/components";
import { Overlay } from "@/components/overlay/Overlay";
import { useOverlayProgress } from "@/components/overlay/OverlayLayer";
import { colors, radii, spacing } from "@/theme";
import { type Frame, fitFrame, INITIAL_ZOOM, panBy, type Size, zoomAround } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;

type Props = { path: string; onClose: () => void };

/** The photo at full screen, with pinch, pan and double tap. */
export function PhotoViewer({ isVisible, ...props }: Props & { isVisible: boolean }) {
  return (
    <Overlay isVisible={isVisible} onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}

function ViewerContent({ path, onClose }: Props) {
  const insets = useSafeAreaInsets();
  const progress = useOverlayProgress();
  const viewport = useWindowDimensions();
  const [photoSize, setPhotoSize] = useState<Size>(viewport);
  const { gesture, zoomStyle } = useZoomGesture(fitFrame(photoSize, viewport));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View role="dialog" aria-label="Photo" style={[styles.viewer, fadeStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View testID="zoomable-photo" style={[styles.fill, zoomStyle]}>
            <AuthenticatedImage
              path={path}
              accessibilityLabel="The consumer’s photo"
              contentFit="contain"
              // Downscaling to the view's size would discard the detail that zooming reveals.
              allowDownscaling={false}
              onLoad={({ source }) => setPhotoSize(source)}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <RoundButton icon="close" label="Close photo" onPress={onClose} />
      </View>
      <View style={[styles.hint, { bottom: insets.bottom + spacing.xl }]}>
        <Text variant="secondary" tone="muted">
          Pinch or double-tap to zoom
        </Text>
      </View>
    </Animated.View>
  );
}

function useZoomGesture(frame: Frame) {
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = zoom.get().scale * scaleChange;
    zoom.set(zoomAround(zoom.get(), scale, { x: focalX, y: focalY }, frame));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, frame));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(zoomAround(zoom.get(), scale, { x, y }, frame)));
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomStyle };
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: "hidden", backgroundColor: colors.inset },
  fill: { flex: 1 },
  close: { position: "absolute", right: spacing.gutter },
  hint: {
    position: "absolute",
    alignSelf: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
    pointerEvents: "none",
  },
});
