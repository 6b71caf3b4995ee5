import { memo } from "react";
import { StyleSheet } from "react-native";
import { Icon, SpringPressable } from "@/components";
import { colors, radii, sizes, spacing } from "@/theme";
import { describeHotspot, type MapHotspot } from "../markers";

const BADGE_SIZE = 22;
const HIT_SLOP = { top: sizes.touchTarget - BADGE_SIZE, right: sizes.touchTarget - BADGE_SIZE };

type Props = { hotspot: MapHotspot; onPress: (hotspot: MapHotspot) => void };

/** Sits above and to the right of its location, where the hotspot's own cluster is drawn. */
export const HotspotBadge = memo(function HotspotBadge({ hotspot, onPress }: Props) {
  return (
    <SpringPressable
      aria-label={describeHotspot(hotspot)}
      haptic="selection"
      hitSlop={HIT_SLOP}
      onPress={() => onPress(hotspot)}
      style={[styles.badge, hotspot.isIncreasing && styles.rising]}
    >
      <Icon name="flame" size={13} color={colors.page} />
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  badge: {
    left: spacing.lg,
    bottom: spacing.lg,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.page,
    backgroundColor: colors.warning,
  },
  rising: { backgroundColor: colors.danger },
});
