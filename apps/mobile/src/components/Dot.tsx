import { View } from "react-native";
import { colors } from "@/theme";

type Props = { color?: string; size?: number };

export function Dot({ color = colors.accent, size = 8 }: Props) {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
}
