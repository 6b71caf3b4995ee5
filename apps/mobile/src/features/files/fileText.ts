import type { FileContents, FileOverlapResponse, ProductFileResponse } from "@/api/generated";
import { formatDateRange } from "@/lib/dates";
import { formatMoney } from "@/lib/money";
import { formatCount, joinFacts } from "@/lib/text";

export function formatSaleDates({ firstSaleDate, lastSaleDate }: FileContents): string | null {
  return firstSaleDate && lastSaleDate ? formatDateRange(firstSaleDate, lastSaleDate) : null;
}

/** "97 rows and ₹5,49,816 of sales (1 Apr – 30 Jun 2026)". */
export function describeContents(file: FileContents): string {
  const contents = `${formatCount(file.rowCount, "row")} and ${formatMoney(file.salesTotal)} of sales`;
  const saleDates = formatSaleDates(file);
  return saleDates ? `${contents} (${saleDates})` : contents;
}

/** "97 rows · 3 errors · 1 sheet skipped". */
export function describeImport({
  rowCount,
  errorCount,
  skippedSheets,
}: ProductFileResponse): string {
  return joinFacts(
    formatCount(rowCount, "row"),
    errorCount > 0 ? formatCount(errorCount, "error") : null,
    rowCount > 0 && skippedSheets.length > 0
      ? `${formatCount(skippedSheets.length, "sheet")} skipped`
      : null,
  );
}

/** Returns a warning about the rows that replacing removes and the new file doesn't bring back. */
export function describeUnrepeatedRows({
  earlierFile,
  repeatedRowCount,
}: FileOverlapResponse): string | null {
  const rowCount = earlierFile.rowCount - repeatedRowCount;
  if (rowCount <= 0) return null;
  const verb = rowCount === 1 ? "is" : "are";
  return `${formatCount(rowCount, "row")} of ${earlierFile.fileName} ${verb} missing or different in the new file.`;
}

export function describeOverlap({ duplicateRowCount, overlaps }: ProductFileResponse): string {
  const [first] = overlaps;
  const earlierFiles =
    first && overlaps.length === 1
      ? first.earlierFile.fileName
      : formatCount(overlaps.length, "earlier file");
  const verb = duplicateRowCount === 1 ? "is" : "are";
  return `${formatCount(duplicateRowCount, "row")} ${verb} already in ${earlierFiles}.`;
}
