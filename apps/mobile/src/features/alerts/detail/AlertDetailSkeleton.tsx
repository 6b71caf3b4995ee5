import { StyleSheet } from "react-native";
import { Skeleton, SkeletonGroup } from "@/components";
import { radii, spacing } from "@/theme";
import { PHOTO_HEIGHT } from "./AlertPhoto";

export function AlertDetailSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={PHOTO_HEIGHT} radius={radii.lg} />
      <Skeleton width="65%" height={26} />
      <Skeleton width="50%" height={12} />
      <Skeleton width="90%" />
      <Skeleton height={100} radius={radii.lg} />
      <Skeleton height={140} radius={radii.lg} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
