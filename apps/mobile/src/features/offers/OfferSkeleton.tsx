import { StyleSheet, View } from "react-native";
import { Card, Skeleton, SkeletonGroup } from "@/components";
import { spacing } from "@/theme";
import { COVER_HEIGHT } from "./OfferCover";

export function OfferSkeleton({ cardCount = 1 }: { cardCount?: number }) {
  const cardIndexes = Array.from({ length: cardCount }, (_, index) => index);
  return (
    <SkeletonGroup style={styles.group}>
      {cardIndexes.map((cardIndex) => (
        <Card key={cardIndex} padding="none">
          <Skeleton height={COVER_HEIGHT} radius={0} />
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="40%" height={10} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  lines: { gap: spacing.md, padding: spacing.lg },
});
