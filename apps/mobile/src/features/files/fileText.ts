import type { FileContents, ProductFileResponse } from "@/api/generated";
import { formatDateRange } from "@/lib/dates";
import { formatMoney } from "@/lib/money";
import { formatCount } from "@/lib/text";

export function formatSaleDates({ firstSaleDate, lastSaleDate }: FileContents): string | null {
  return firstSaleDate && lastSaleDate ? formatDateRange(firstSaleDate, lastSaleDate) : null;
}

/** "97 rows and ₹5,49,816 of sales (1 Apr – 30 Jun 2026)". */
export function describeContents(file: FileContents): string {
  const contents = `${formatCount(file.rowCount, "row")} and ${formatMoney(file.salesTotal)} of sales`;
  const saleDates = formatSaleDates(file);
  return saleDates ? `${contents} (${saleDates})` : contents;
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
