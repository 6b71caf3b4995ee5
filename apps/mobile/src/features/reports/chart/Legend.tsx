import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  Badge,
  Dot,
  Icon,
  KeyValueRow,
  RowGroup,
  SpringPressable,
  Text,
  TextButton,
} from "@/components";
import { formatNumber, formatPercent } from "@/lib/numbers";
import { formatRiskLevel } from "@/lib/zones";
import { riskTones, sizes, spacing } from "@/theme";
import type { SliceTarget } from "../useReportNavigation";
import type { ChartData, LegendEntry } from "./chartData";

const GROUPED_PAGE_SIZE = 50;
const SHARE_WIDTH = 44;
const COUNT_WIDTH = 26;
const CHEVRON_SIZE = 16;

type Props = {
  data: ChartData;
  /** The exact total, when the donut's headline rounds it. */
  totalText?: string;
  onOpenSlice: (target: SliceTarget) => void;
};

export function Legend({ data, totalText, onOpenSlice }: Props) {
  const { entries, groupedEntries } = data;
  const [shownCount, setShownCount] = useState(GROUPED_PAGE_SIZE);
  const hiddenCount = groupedEntries.length - shownCount;
  const renderRow = (entry: LegendEntry) => (
    <LegendRow key={entry.label} entry={entry} onPress={() => onOpenSlice(entry.target)} />
  );

  return (
    <View>
      <RowGroup>
        {entries.map(renderRow)}
        {totalText && <TotalRow totalText={totalText} />}
      </RowGroup>
      {groupedEntries.length > 0 && (
        <>
          <Text role="heading" variant="label" tone="muted" style={styles.groupHeading}>
            Categories in “Other”
          </Text>
          <RowGroup>{groupedEntries.slice(0, shownCount).map(renderRow)}</RowGroup>
        </>
      )}
      {hiddenCount > 0 && (
        <View style={styles.more}>
          <TextButton
            label={`Show more (${formatNumber(hiddenCount)})`}
            onPress={() => setShownCount(shownCount + GROUPED_PAGE_SIZE)}
          />
        </View>
      )}
    </View>
  );
}

/** Aligns the total with the amounts, unless it needs the inset's width. */
function TotalRow({ totalText }: { totalText: string }) {
  const { fontScale } = useWindowDimensions();
  const insetWidth = spacing.xs + SHARE_WIDTH * fontScale + spacing.sm + CHEVRON_SIZE;
  return (
    <View style={styles.totalRow}>
      <View style={styles.total}>
        <KeyValueRow label="Total" value={totalText} isMono />
      </View>
      <View style={{ width: insetWidth, flexShrink: 1 }} />
    </View>
  );
}

function LegendRow({ entry, onPress }: { entry: LegendEntry; onPress: () => void }) {
  const { label, color, valueText, riskLevel } = entry;
  const { fontScale } = useWindowDimensions();
  const shareText = formatPercent(entry.share);
  const riskText = riskLevel && `risk ${riskLevel}`;

  return (
    <SpringPressable
      aria-label={[label, valueText, shareText, riskText].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      <Dot color={color} size={10} />
      <View style={styles.content}>
        <Text style={styles.label}>{label}</Text>
        <View style={styles.figures}>
          {riskLevel && <Badge label={formatRiskLevel(riskLevel)} tone={riskTones[riskLevel]} />}
          <Text variant="mono" align="right" style={{ minWidth: COUNT_WIDTH * fontScale }}>
            {valueText}
          </Text>
          <Text
            variant="secondary"
            tone="muted"
            align="right"
            style={{ minWidth: SHARE_WIDTH * fontScale }}
          >
            {shareText}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={CHEVRON_SIZE} tone="muted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  // The figures move below a label that is too long to share their line.
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  label: { maxWidth: "100%" },
  figures: {
    marginLeft: "auto",
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  totalRow: { flexDirection: "row" },
  total: { flexGrow: 1, maxWidth: "100%" },
  groupHeading: { marginTop: spacing.md },
  more: { minHeight: sizes.control, alignItems: "center", justifyContent: "center" },
});
