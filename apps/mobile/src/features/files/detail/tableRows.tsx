/** The pieces of a table that reads as one card, although each row is its own list item. */
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ProductResponse, RowErrorResponse } from "@/api/generated";
import { Divider, Text } from "@/components";
import { formatDate } from "@/lib/dates";
import { formatPrice } from "@/lib/money";
import { formatNumber } from "@/lib/numbers";
import { formatProductName, joinFacts } from "@/lib/text";
import { colors, radii, sizes, spacing } from "@/theme";

export function TableHeading({ left, right }: { left: string; right: string }) {
  return (
    <View aria-hidden style={[styles.section, styles.heading, styles.line]}>
      <Text variant="secondary" tone="muted" style={styles.left}>
        {left}
      </Text>
      <Text variant="secondary" tone="muted" align="right" style={styles.right}>
        {right}
      </Text>
    </View>
  );
}

export function TableEnd() {
  return <View style={[styles.section, styles.end]} />;
}

function TableRow({ children }: { children: ReactNode }) {
  return (
    <View accessible style={styles.section}>
      <Divider />
      <View style={styles.row}>{children}</View>
    </View>
  );
}

export const ProductRow = memo(function ProductRow({ product }: { product: ProductResponse }) {
  return (
    <TableRow>
      <View style={styles.line}>
        <Text style={styles.left}>{formatProductName(product.name)}</Text>
        <Text variant="mono" align="right" style={styles.right}>
          {`${formatPrice(product.price)} × ${formatNumber(product.unitsSold)}`}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="monoSmall" tone="muted" style={styles.left}>
          {joinFacts(product.sku, product.batch)}
        </Text>
        <Text variant="secondary" tone="muted" align="right" style={styles.right}>
          {formatDate(product.saleDate)}
        </Text>
      </View>
    </TableRow>
  );
});

export function ErrorRow({ error }: { error: RowErrorResponse }) {
  return (
    <TableRow>
      <View style={styles.line}>
        <Text variant="mono" tone="warning" style={styles.left}>
          {`Row ${error.rowNumber}`}
        </Text>
        <Text variant="secondary" tone="muted" numberOfLines={1} style={styles.right}>
          {error.sheetName}
        </Text>
      </View>
      <Text>{error.message}</Text>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: {
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  end: {
    height: radii.lg,
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
  line: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  left: { flex: 1 },
  right: { maxWidth: "55%" },
});
