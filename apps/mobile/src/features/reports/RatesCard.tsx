import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { CounterfeitSummary } from "@/api/generated";
import { Card, ListRow, RowGroup, SegmentedControl, Text } from "@/components";
import { groupDigits } from "@/lib/decimals";
import { formatCompactNumber, formatNumber, formatPercent } from "@/lib/numbers";
import { formatCount, joinFacts, pluralize } from "@/lib/text";
import { formatZone } from "@/lib/zones";
import { spacing } from "@/theme";

const GROUPINGS = [
  { value: "zone", label: "By zone" },
  { value: "product", label: "By product" },
] as const;

type Grouping = (typeof GROUPINGS)[number]["value"];
type Figures = { reportCount: number; unitsSold: number; rate: number | null };
type Row = Figures & { key: string; title: string };

export function RatesCard({ report }: { report: CounterfeitSummary }) {
  const [grouping, setGrouping] = useState<Grouping>("zone");
  const { stateCoverage, minimumUnits } = report;

  return (
    <Card label="Reports per lakh units sold">
      {stateCoverage === null ? (
        <Text tone="muted">
          Rates need sales to measure the reports against, and your files have none in this period.
        </Text>
      ) : (
        <View style={styles.content}>
          <SegmentedControl
            label="Group rates"
            options={GROUPINGS}
            value={grouping}
            onChange={setGrouping}
          />
          <RateRows rows={listRows(report, grouping)} />
          <Text variant="secondary" tone="muted">
            {grouping === "zone"
              ? `${formatPercent(stateCoverage)} of this period’s sales rows have a state, and only those count towards a zone.`
              : "These are the most reported products."}{" "}
            No rate is shown below {formatNumber(minimumUnits)} units.
          </Text>
        </View>
      )}
    </Card>
  );
}

/** Highest rate first; rows without one keep their order, at the end. */
function listRows({ zones, products }: CounterfeitSummary, grouping: Grouping): Row[] {
  const rows =
    grouping === "zone"
      ? zones.map((row) => ({ ...row, key: row.zone, title: formatZone(row.zone) }))
      : products.map((row) => ({
          ...row,
          key: row.sku,
          title: row.name ?? joinFacts(row.sku, "not in your files"),
        }));
  return rows.sort((left, right) => (right.rate ?? -1) - (left.rate ?? -1));
}

function RateRows({ rows }: { rows: Row[] }) {
  if (rows.length === 0) {
    return <Text style={styles.empty}>No report in this period names a product.</Text>;
  }
  return (
    <RowGroup>
      {rows.map(({ key, title, reportCount, unitsSold, rate }) => (
        <ListRow
          key={key}
          title={title}
          subtitle={joinFacts(
            formatCount(reportCount, "report"),
            `${formatCompactNumber(unitsSold)} ${pluralize(unitsSold, "unit")}`,
          )}
          isEmphasized={false}
          trailing={<Rate rate={rate} />}
        />
      ))}
    </RowGroup>
  );
}

function Rate({ rate }: Pick<Figures, "rate">) {
  if (rate === null) {
    return (
      <Text variant="secondary" tone="muted">
        Too few units
      </Text>
    );
  }
  const text = groupDigits(rate.toFixed(1));
  return (
    <Text variant="mono" aria-label={`${text} per lakh units`}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, marginTop: spacing.xs },
  empty: { paddingVertical: spacing.md },
});
