import { RefreshControl, type RefreshControlProps } from "react-native";
import { colors } from "@/theme";

// On Android the scroll view passes itself as `children`, so every prop is forwarded.
export function RefreshIndicator(props: RefreshControlProps) {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
