import { useQuery } from "@tanstack/react-query";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";
import { PagedList, QueryBanner, useCursorList } from "@/api";
import type { ProductResponse } from "@/api/generated";
import {
  getReportOptions,
  listReportRecordsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { EmptyState, Screen, ScreenHeader, SkeletonList, StatTile, Text } from "@/components";
import { ProductRow, TableEnd, TableHeading } from "@/features/files/detail/tableRows";
import { formatCompactMoney } from "@/lib/money";
import { formatNumber, formatPercent } from "@/lib/numbers";
import { type DateRange, formatPeriod, parseRange, toPeriod } from "@/lib/periods";
import { spacing } from "@/theme";
import { sumSlices } from "./reportText";
import { toReportQuery } from "./selection";

/** The "Other" slice has no `category`. */
type Slice = DateRange & { category?: string };

export function SalesRecordsScreen() {
  const params = useLocalSearchParams<{ category?: string }>();
  const range = parseRange(params);
  if (!range) return <Redirect href="/reports" />;
  return <SalesRecords {...range} category={params.category} />;
}

function SalesRecords(slice: Slice) {
  const { from, to, category } = slice;
  const list = useCursorList(
    listReportRecordsInfiniteOptions({
      query: { type: "sales", from, to, sliceLabel: category, isGrouped: category === undefined },
    }),
  );
  const sales = list.items?.filter((item) => "price" in item);
  const hasSales = Boolean(sales?.length);

  return (
    <Screen
      header={<ScreenHeader title={category ?? "Other categories"} onBack={router.back} />}
      banner={<QueryBanner query={list} />}
    >
      <PagedList<ProductResponse>
        list={list}
        data={sales}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProductRow product={item} />}
        ListHeaderComponent={
          <>
            <SliceSummary {...slice} />
            {hasSales && <TableHeading left="Product · SKU · batch" right="Price × units · date" />}
          </>
        }
        ListFooterComponent={hasSales ? <TableEnd /> : null}
        skeleton={<SkeletonList leadingSize={0} />}
        errorTitle="Couldn’t load the records"
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No sales here"
            message="The file that held these sales may have been deleted or replaced."
            action={{ label: "Back to Reports", onPress: router.back }}
          />
        }
      />
    </Screen>
  );
}

function SliceSummary({ from, to, category }: Slice) {
  const period = toPeriod({ from, to });
  const query = toReportQuery({ type: "sales", period, hideDismissed: false });
  const { data: report } = useQuery(getReportOptions({ query }));
  const slices = (report?.type === "sales" ? report.slices : []).filter(({ label, isGrouped }) =>
    category === undefined ? isGrouped : label === category,
  );
  const { value, share, recordCount } = sumSlices(slices);

  return (
    <View style={styles.summary}>
      <Text variant="secondary" tone="muted">
        {formatPeriod(period)}
      </Text>
      {slices.length > 0 && (
        <View style={styles.tiles}>
          <StatTile isCompact label="Sales" value={formatCompactMoney(value)} />
          <StatTile isCompact label="Share" value={formatPercent(share)} />
          <StatTile isCompact label="Records" value={formatNumber(recordCount)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
