import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Chip, ChipRow, DateRangeFields, IconButton, Notice, Text } from "@/components";
import { formatDateRange } from "@/lib/dates";
import {
  changePeriodKind,
  countRangeDays,
  formatPeriod,
  formatPeriodKind,
  hasNextPeriod,
  PERIOD_KINDS,
  type Period,
  shiftPeriod,
  validateRange,
} from "@/lib/periods";
import { formatCount } from "@/lib/text";
import { spacing } from "@/theme";

type Props = { period: Period; onChange: (period: Period) => void };

/** The period's kind, dates and arrows. `children` go below the arrows while the range is valid. */
export function PeriodPicker({ period, onChange, children }: Props & { children?: ReactNode }) {
  const rangeError = validateRange(period);
  return (
    <View style={styles.picker}>
      <ChipRow isWrapping>
        {PERIOD_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={formatPeriodKind(kind)}
            isSelected={kind === period.kind}
            onPress={() => onChange(changePeriodKind(period, kind))}
          />
        ))}
      </ChipRow>
      {period.kind === "custom" && (
        <DateRangeFields range={period} onChange={(range) => onChange({ ...period, ...range })} />
      )}
      {rangeError ? (
        <Notice tone="danger" message={rangeError} />
      ) : (
        <Card padding="horizontal">
          <PeriodArrows period={period} onChange={onChange} />
          {children}
        </Card>
      )}
    </View>
  );
}

function PeriodArrows({ period, onChange }: Props) {
  return (
    <View style={styles.arrows}>
      <IconButton
        icon="chevron-back"
        label="Previous period"
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <View aria-live="polite" style={styles.flexible}>
        <Text role="heading" variant="bodyStrong" align="center">
          {formatPeriod(period)}
        </Text>
        <Text variant="secondary" tone="muted" align="center">
          {period.kind === "custom"
            ? formatCount(countRangeDays(period), "day")
            : formatDateRange(period.from, period.to)}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next period"
        isDisabled={!hasNextPeriod(period)}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  arrows: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.md,
    paddingVertical: spacing.sm,
  },
  flexible: { flex: 1 },
});
