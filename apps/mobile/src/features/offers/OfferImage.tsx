import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AuthenticatedImage } from "@/api";
import { Icon } from "@/components";
import { colors } from "@/theme";

type Props = { imageId: string; style: StyleProp<ViewStyle> };

/** The icon behind the image shows while it loads, and offline if it was never cached. */
export function OfferImage({ imageId, style }: Props) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="image-outline" size={24} color={colors.inactive} />
      <AuthenticatedImage
        path={`/offer-images/${imageId}`}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.raised,
  },
});
