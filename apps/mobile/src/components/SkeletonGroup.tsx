import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { motion, opacities } from "@/theme";

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

export function SkeletonGroup({ style, children }: Props) {
  const opacity = useSharedValue(1);

  useEffect(() => {
    const fade = withTiming(opacities.disabled, { duration: motion.pulseDurationMs });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
