import { StyleSheet, View } from "react-native";
import type { OfferResponse } from "@/api/generated";
import { Card, Text } from "@/components";
import { formatDate } from "@/lib/dates";
import { spacing } from "@/theme";
import { OfferCover } from "./OfferCover";

type Props = Pick<
  OfferResponse,
  "title" | "description" | "discountText" | "imageId" | "endsAt"
> & {
  descriptionLines?: number;
};

/** The card that consumers see. Fields that are still empty show what belongs there. */
export function ConsumerPreview({
  title,
  description,
  discountText,
  imageId,
  endsAt,
  descriptionLines,
}: Props) {
  return (
    <Card padding="none">
      <OfferCover imageId={imageId} discountText={discountText || "Your discount"} />
      <View style={styles.body}>
        <Text variant="heading" tone={title ? "primary" : "muted"}>
          {title || "Your offer’s title"}
        </Text>
        <Text tone={description ? "secondary" : "muted"} numberOfLines={descriptionLines}>
          {description || "What consumers get, and how."}
        </Text>
        <Text variant="secondary" tone="muted">
          Valid till {formatDate(endsAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xs, padding: spacing.lg } });
