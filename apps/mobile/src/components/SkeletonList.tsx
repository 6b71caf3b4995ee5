import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme";
import { RowGroup } from "./RowGroup";
import { Skeleton } from "./Skeleton";
import { SkeletonGroup } from "./SkeletonGroup";

type Props = {
  rowCount?: number;
  /** The side of each row's thumbnail; 0 for rows without one. */
  leadingSize?: number;
};

export function SkeletonList({ rowCount = 6, leadingSize = 36 }: Props) {
  const rowIndexes = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <SkeletonGroup>
      <RowGroup>
        {rowIndexes.map((rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {leadingSize > 0 && (
              <Skeleton width={leadingSize} height={leadingSize} radius={radii.md} />
            )}
            <View style={styles.lines}>
              <Skeleton width={rowIndex % 2 === 0 ? "70%" : "55%"} />
              <Skeleton width="40%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});
