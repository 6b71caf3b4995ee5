import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { CounterfeitSummary } from "@/api/generated";
import { Card, ListRow, RowGroup, SegmentedControl, Text } from "@/components";
import { formatDateRange } from "@/lib/dates";
import { groupDigits } from "@/lib/decimals";
import { formatCompactNumber, formatNumber, formatPercent } from "@/lib/numbers";
import { formatCount, joinFacts, pluralize } from "@/lib/text";
import { formatZone } from "@/lib/zones";
import { spacing } from "@/theme";

const GROUPINGS = [
  { value: "zone", label: "By zone" },
  { value: "product", label: "By product" },
] as const;

const EMPTY_MESSAGES = {
  zone: "None of this period’s sales rows has a state. Zone rates need a State column in your files.",
  product: "No report in this period names a product.",
};

type Grouping = (typeof GROUPINGS)[number]["value"];
type Figures = { reportCount: number; unitsSold: number; rate: number | null };
type Row = Figures & { key: string; title: string };

export function RatesCard({ report }: { report: CounterfeitSummary }) {
  const [grouping, setGrouping] = useState<Grouping>("zone");

  return (
    <Card label="Reports per lakh units sold">
      {report.stateCoverage === null ? (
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
          <Rates report={report} grouping={grouping} />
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

function describeBasis(report: CounterfeitSummary, grouping: Grouping): string {
  const { partialSalesDates, stateCoverage, minimumUnits } = report;
  const sentences = [
    grouping === "zone"
      ? `${formatPercent(stateCoverage ?? 0)} of this period’s sales rows have a state, and only those count towards a zone.`
      : "These are the most reported products.",
    `No rate is shown below ${formatNumber(minimumUnits)} units.`,
  ];
  if (partialSalesDates) {
    const dates = formatDateRange(partialSalesDates.from, partialSalesDates.to);
    sentences.push(`Your sales cover ${dates}, so any reports from other days raise the rates.`);
  }
  return sentences.join(" ");
}

function Rates({ report, grouping }: { report: CounterfeitSummary; grouping: Grouping }) {
  const isEmpty = grouping === "zone" ? !report.stateCoverage : report.products.length === 0;
  if (isEmpty) return <Text style={styles.empty}>{EMPTY_MESSAGES[grouping]}</Text>;
  return (
    <>
      <RateRows rows={listRows(report, grouping)} />
      <Text variant="secondary" tone="muted">
        {describeBasis(report, grouping)}
      </Text>
    </>
  );
}

function RateRows({ rows }: { rows: Row[] }) {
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
