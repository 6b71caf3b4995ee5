import { StyleSheet } from "react-native";
import { Skeleton, SkeletonGroup } from "@/components";
import { radii, spacing } from "@/theme";
import { MAP_HEIGHT } from "./HotspotOverview";

export function HotspotSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="45%" height={28} />
      <Skeleton width="75%" />
      <Skeleton height={MAP_HEIGHT} radius={radii.lg} />
      <Skeleton height={68} radius={radii.lg} />
      <Skeleton height={160} radius={radii.lg} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
