import { StyleSheet, View } from "react-native";
import { Card, Skeleton, SkeletonGroup } from "@/components";
import { radii, sizes, spacing } from "@/theme";

function CountTileSkeleton() {
  return (
    <Card style={styles.lines}>
      <Skeleton width="70%" />
      <Skeleton width="25%" height={26} />
      <Skeleton width="85%" />
    </Card>
  );
}

export function DashboardSkeleton() {
  return (
    <SkeletonGroup style={styles.column}>
      <Card style={styles.column}>
        <Skeleton width="60%" />
        <View style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width="40%" height={46} />
            <Skeleton width="90%" />
            <Skeleton height={48} />
          </View>
          <Skeleton width="33%" height={124} radius={radii.md} />
        </View>
      </Card>
      <View style={styles.row}>
        <CountTileSkeleton />
        <CountTileSkeleton />
      </View>
      <Card style={styles.row}>
        <Skeleton width={sizes.chip} height={sizes.chip} radius={radii.md} />
        <View style={styles.lines}>
          <Skeleton width="55%" />
          <Skeleton width="80%" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
