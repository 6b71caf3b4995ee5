import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion } from "@/theme";

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 90;
const PROJECTION_SECONDS = 0.15;
const SPRING = { ...motion.spring, overshootClamping: true };

/** Tracks a drag towards `direction`, and calls `onDismiss` when it is long or fast enough. */
export function useDismissGesture(direction: "down" | "left", onDismiss: () => void) {
  const dragDistance = useSharedValue(0);
  const isDown = direction === "down";

  const pan = isDown
    ? Gesture.Pan().activeOffsetY(ACTIVATION_DISTANCE)
    : Gesture.Pan().activeOffsetX(-ACTIVATION_DISTANCE);
  const gesture = pan
    .withTestId(`dismiss-${direction}`)
    .onUpdate((event) => {
      "worklet";
      dragDistance.set(Math.max(isDown ? event.translationY : -event.translationX, 0));
    })
    .onEnd((event, isCompleted) => {
      "worklet";
      const velocity = isDown ? event.velocityY : -event.velocityX;
      const projectedDistance = dragDistance.get() + velocity * PROJECTION_SECONDS;
      if (isCompleted && projectedDistance > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      // Springs back in either case, because the owner may refuse to close.
      dragDistance.set(withSpring(0, SPRING));
    });

  return { gesture, dragDistance };
}
