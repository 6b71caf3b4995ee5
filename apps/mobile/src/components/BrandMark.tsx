import { LinearGradient } from "expo-linear-gradient";
import Svg, { Path } from "react-native-svg";
import { accentGradient, colors } from "@/theme";

// The same outline as assets/mark.svg: a shield with a check cut out of it.
const MARK_PATH =
  "M50 22C58 27.5 66 30 75.5 31C76 52 69 69 50 78C31 69 24 52 24.5 31C34 30 42 27.5 50 22Z" +
  "M37.6 50.9L44.9 58.6A2.5 2.5 0 0 0 48.6 58.5L62.4 42.7A2.5 2.5 0 0 0 58.6 39.4L46.6 53.1L41.2 47.4A2.5 2.5 0 0 0 37.6 50.9Z";

export function BrandMark({ size = 56 }: { size?: number }) {
  return (
    <LinearGradient
      aria-hidden
      {...accentGradient}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MARK_PATH} fill={colors.onAccent} fillRule="evenodd" />
      </Svg>
    </LinearGradient>
  );
}
