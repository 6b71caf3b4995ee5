import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Badge, Icon, ProgressBar, SpringPressable, Text } from "@/components";
import { formatNumber } from "@/lib/numbers";
import { formatCount } from "@/lib/text";
import { formatRiskLevel, formatZone, type RiskLevel, type Zone } from "@/lib/zones";
import { riskColors, riskTones, sizes, spacing } from "@/theme";

const NAME_WIDTH = 92;
const BADGE_WIDTH = 62;
const DIGIT_WIDTH = 8;

type Props = {
  /** Null, with no `riskLevel`, for the reports made outside India. */
  zone: Zone | null;
  riskLevel?: RiskLevel;
  reportCount: number;
  maxCount: number;
  onPress: () => void;
};

export function ZoneRow({ zone, riskLevel, reportCount, maxCount, onPress }: Props) {
  const { fontScale } = useWindowDimensions();
  const name = formatZone(zone);
  const risk = riskLevel && `risk ${formatRiskLevel(riskLevel).toLowerCase()}`;
  const countWidth = formatNumber(maxCount).length * DIGIT_WIDTH;

  return (
    <SpringPressable
      aria-label={[name, formatCount(reportCount, "report"), risk].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      <Text tone={zone ? "primary" : "muted"} style={{ minWidth: NAME_WIDTH * fontScale }}>
        {name}
      </Text>
      <View aria-hidden style={styles.bar}>
        {riskLevel && (
          <ProgressBar
            progress={reportCount / maxCount}
            label={name}
            color={riskColors[riskLevel]}
          />
        )}
      </View>
      <Text variant="mono" align="right" style={{ minWidth: countWidth * fontScale }}>
        {formatNumber(reportCount)}
      </Text>
      <View style={[styles.badge, { minWidth: BADGE_WIDTH * fontScale }]}>
        {riskLevel && <Badge label={formatRiskLevel(riskLevel)} tone={riskTones[riskLevel]} />}
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  bar: { flex: 1, marginRight: spacing.xs },
  badge: { alignItems: "flex-end" },
});
