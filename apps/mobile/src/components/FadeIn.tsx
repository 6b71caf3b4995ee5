import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { motion } from "@/theme";

const { entryDurationMs, entryOffset } = motion;

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Fades and raises its children on mount. `withTiming` skips this under reduced motion. */
export function FadeIn({ style, children }: Props) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: entryDurationMs }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * entryOffset }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
