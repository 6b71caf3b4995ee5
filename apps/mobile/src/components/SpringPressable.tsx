import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { motion, opacities } from "@/theme";
import { type HapticKind, playHaptic } from "./haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> & {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticKind;
  /** Whether `disabled` also dims the control; a busy button stays at full opacity. */
  isDimmedWhenDisabled?: boolean;
};

/** Shrinks and dims while pressed. With reduced motion it only dims. */
export function SpringPressable({
  style,
  haptic,
  onPress,
  isDimmedWhenDisabled = true,
  ...props
}: Props) {
  const pressProgress = useSharedValue(0);
  const scaleRange = useReducedMotion() ? 0 : 1 - motion.pressedScale;
  const opacityRange = 1 - opacities.pressed;
  const restingOpacity = props.disabled && isDimmedWhenDisabled ? opacities.disabled : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - opacityRange * pressProgress.get()),
    transform: [{ scale: 1 - scaleRange * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, animatedStyle]}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      onPress={(event) => {
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
    />
  );
}
