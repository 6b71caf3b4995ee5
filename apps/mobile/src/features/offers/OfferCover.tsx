import { StyleSheet, View } from "react-native";
import { Icon, Text } from "@/components";
import { colors, fonts, radii, sizes, spacing } from "@/theme";
import { OfferImage } from "./OfferImage";

export const COVER_HEIGHT = 128;

type Props = { imageId: string | null; discountText: string };

/** The top of an offer's card: its image under the discount, or the discount alone. */
export function OfferCover({ imageId, discountText }: Props) {
  if (!imageId) {
    return (
      <View style={[styles.cover, styles.plainCover]}>
        <Icon name="pricetag-outline" size={24} tone="accent" />
        <Text variant="title" align="center" numberOfLines={2} style={styles.headline}>
          {discountText}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.cover}>
      <OfferImage imageId={imageId} style={StyleSheet.absoluteFill} />
      <View style={styles.pill}>
        <Text variant="secondaryStrong" numberOfLines={1} style={styles.pillText}>
          {discountText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: COVER_HEIGHT, padding: spacing.md, backgroundColor: colors.raised },
  plainCover: { alignItems: "center", justifyContent: "center", gap: spacing.xs },
  headline: { maxWidth: "100%" },
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  pillText: { fontFamily: fonts.semibold },
});
