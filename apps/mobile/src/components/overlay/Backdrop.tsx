import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { colors } from "@/theme";
import { useOverlayProgress } from "./OverlayLayer";

export function Backdrop({ onPress }: { onPress: () => void }) {
  const progress = useOverlayProgress();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  // Screen readers close an overlay with its own button, the escape gesture or Android's back.
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, animatedStyle]}>
      <Pressable focusable={false} onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: colors.backdrop } });
