import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { MapMarker } from "@/api/generated";
import { SpringPressable, Text } from "@/components";
import { colors, radii, sizes, spacing } from "@/theme";
import { describeMarker } from "../markers";

const DOT_SIZE = 10;
const OUTLINE_WIDTH = 1.5;

type Props = { marker: MapMarker; hasLabel: boolean; onPress: (marker: MapMarker) => void };

function formatClusterCount(reportCount: number): string {
  return reportCount < 1000 ? String(reportCount) : `${Math.floor(reportCount / 1000)}k`;
}

export const ReportMarker = memo(function ReportMarker({ marker, hasLabel, onPress }: Props) {
  const isCluster = marker.reportCount > 1;
  const countText = formatClusterCount(marker.reportCount);
  const diameter = isCluster ? 20 + 4 * countText.length : DOT_SIZE;

  return (
    <>
      <SpringPressable
        aria-label={describeMarker(marker)}
        haptic="selection"
        onPress={() => onPress(marker)}
        style={styles.touchTarget}
      >
        <View
          style={[
            styles.circle,
            isCluster && styles.cluster,
            { width: diameter, height: diameter },
          ]}
        >
          {isCluster && (
            <Text variant="caption" allowFontScaling={false}>
              {countText}
            </Text>
          )}
        </View>
      </SpringPressable>
      {hasLabel && (
        <View aria-hidden style={[styles.label, { marginTop: diameter / 2 + spacing.xxs }]}>
          <Text variant="caption" tone="secondary" numberOfLines={1} allowFontScaling={false}>
            {marker.city}
          </Text>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.text,
    backgroundColor: colors.danger,
  },
  cluster: { backgroundColor: colors.page },
  label: {
    position: "absolute",
    top: "50%",
    maxWidth: 80,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.backdrop,
    pointerEvents: "none",
  },
});
