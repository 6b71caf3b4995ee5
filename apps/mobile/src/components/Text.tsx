import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { MAX_FONT_SCALE, type TextTone, type TextVariant, textColors, typography } from "@/theme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  align?: "left" | "center" | "right";
};

export function Text({ variant = "body", tone = "primary", align, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: textColors[tone], textAlign: align }, style]}
      {...props}
    />
  );
}
