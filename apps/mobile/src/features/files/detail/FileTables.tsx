import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PagedList, useCursorList } from "@/api";
import type { ProductFileResponse, ProductResponse, RowErrorResponse } from "@/api/generated";
import {
  listFileErrorsInfiniteOptions,
  listFileProductsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import {
  Button,
  EmptyState,
  NoResultsState,
  SearchField,
  SegmentedControl,
  SkeletonList,
  Text,
} from "@/components";
import { formatNumber } from "@/lib/numbers";
import { spacing } from "@/theme";
import { useErrorRowsDownload } from "../downloads";
import { FileSummary } from "./FileSummary";
import { ErrorRow, ProductRow, TableEnd, TableHeading } from "./tableRows";

type Table = "products" | "errors";

/** One list holds the summary and either table, so that the whole screen scrolls together. */
export function FileTables({ file }: { file: ProductFileResponse }) {
  const hasProducts = file.rowCount > 0;
  const [table, setTable] = useState<Table>(hasProducts ? "products" : "errors");
  const [search, setSearch] = useState("");
  const path = { file_id: file.id };
  const products = useCursorList(
    listFileProductsInfiniteOptions({ path, query: { search: search || undefined } }),
    { enabled: hasProducts, placeholderData: keepPreviousData, meta: { isCachedOffline: !search } },
  );
  const errors = useCursorList(listFileErrorsInfiniteOptions({ path }), {
    enabled: table === "errors" || file.errorCount > 0,
  });
  const isProducts = table === "products";
  const list = isProducts ? products : errors;
  const hasItems = Boolean(list.items?.length);

  const header = (
    <View style={styles.header}>
      <FileSummary file={file} />
      {hasProducts && (
        <SegmentedControl
          label="Rows to show"
          options={[
            { value: "products", label: "Products" },
            { value: "errors", label: `Errors · ${formatNumber(file.errorCount)}` },
          ]}
          value={table}
          onChange={setTable}
        />
      )}
      {isProducts && (
        <SearchField
          placeholder="Search product, SKU or batch"
          value={search}
          onSearch={setSearch}
        />
      )}
      {!isProducts && file.errorCount > 0 && <ErrorRowsDownload file={file} />}
      {hasItems && isProducts && (
        <TableHeading left="Product · SKU · batch" right="Price × units · date" />
      )}
      {hasItems && !isProducts && <TableHeading left="Rows that weren’t loaded" right="Sheet" />}
    </View>
  );

  return (
    <PagedList<ProductResponse | RowErrorResponse>
      list={list}
      keyExtractor={(row) => row.id}
      getItemType={(row) => ("sku" in row ? "product" : "error")}
      renderItem={({ item }) =>
        "sku" in item ? <ProductRow product={item} /> : <ErrorRow error={item} />
      }
      ListHeaderComponent={header}
      ListFooterComponent={hasItems ? <TableEnd /> : null}
      skeleton={<SkeletonList rowCount={6} leadingSize={0} />}
      errorTitle="Couldn’t load these rows"
      empty={
        isProducts ? (
          <NoResultsState query={search} onClear={() => setSearch("")} />
        ) : (
          <EmptyState
            icon="checkmark-done-outline"
            title="No errors"
            message="Every row in this file was loaded."
          />
        )
      }
    />
  );
}

function ErrorRowsDownload({ file }: { file: ProductFileResponse }) {
  const download = useErrorRowsDownload(file);
  return (
    <>
      <Text variant="secondary" tone="secondary">
        Download just these rows, correct them in Excel and upload that as a new file.
      </Text>
      <Button variant="outlined" {...download} />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingTop: spacing.xs } });
