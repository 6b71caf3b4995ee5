import type { DimensionValue, StyleProp, ViewStyle } from "react-native";
import { View } from "react-native";
import { colors, radii } from "@/theme";

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** One placeholder shape. A surrounding `SkeletonGroup` animates and announces it. */
export function Skeleton({ width, height = 14, radius = radii.sm, style }: Props) {
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.raised }, style]}
    />
  );
}
