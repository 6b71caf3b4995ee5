import type { DimensionValue } from "react-native";
import { View } from "react-native";
import { colors, radii } from "@/theme";

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
};

/** One placeholder shape. A surrounding `SkeletonGroup` animates and announces it. */
export function Skeleton({ width, height = 14, radius = radii.sm }: Props) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.raised }} />;
}
