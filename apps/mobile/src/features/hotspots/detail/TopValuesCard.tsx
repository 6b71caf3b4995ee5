import { StyleSheet, View } from "react-native";
import type { ValueCount } from "@/api/generated";
import { Card, ProgressBar, Text } from "@/components";
import { formatNumber } from "@/lib/numbers";
import { formatCount } from "@/lib/text";
import { colors, spacing } from "@/theme";

type Props = {
  label: string;
  counts: readonly (ValueCount & { name?: string | null })[];
  total: number;
  isMono?: boolean;
};

export function TopValuesCard({ label, counts, total, isMono }: Props) {
  if (counts.length === 0) return null;
  return (
    <Card label={label}>
      <View style={styles.rows}>
        {counts.map(({ value, name, reportCount }) => (
          <View
            key={value}
            accessible
            aria-label={`${name ?? value}, ${formatCount(reportCount, "report")}`}
          >
            <View style={styles.line}>
              <Text variant={isMono ? "mono" : "body"} numberOfLines={2} style={styles.value}>
                {name ?? value}
              </Text>
              <Text variant="mono">{formatNumber(reportCount)}</Text>
            </View>
            <ProgressBar
              progress={reportCount / total}
              label="Share of the reports"
              color={reportCount === counts[0]?.reportCount ? colors.warning : colors.textMuted}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.xs },
  value: { flex: 1 },
});
