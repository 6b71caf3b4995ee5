import Ionicons from "@expo/vector-icons/Ionicons";
import { type TextTone, textColors } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: TextTone; color?: string };

/** Decorative: the control that contains an icon carries the accessible label. */
export function Icon({ name, size = 20, tone = "primary", color }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={color ?? textColors[tone]} />;
}
