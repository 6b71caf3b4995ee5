import type { ExportInput, ReportExportResponse } from "@/api/generated";
import { formatPeriod, toPeriod } from "@/lib/periods";
import { joinFacts } from "@/lib/text";
import { REPORT_TYPE_LABELS } from "../reportText";

export const EXPORT_KINDS = [
  {
    label: "PDF",
    description: "The chart, its figures and the top products",
    icon: "document-text-outline",
    options: { format: "pdf", exportScope: "summary" },
  },
  {
    label: "Summary CSV",
    description: "One row for each slice",
    icon: "pie-chart-outline",
    options: { format: "csv", exportScope: "summary" },
  },
  {
    label: "Records CSV",
    description: "Every record behind the chart",
    icon: "list-outline",
    options: { format: "csv", exportScope: "records" },
  },
] as const;

export type ExportKind = (typeof EXPORT_KINDS)[number];

export function getExportKind({ format, exportScope }: ReportExportResponse): ExportKind {
  const [pdf, summaryCsv, recordsCsv] = EXPORT_KINDS;
  if (format === "pdf") return pdf;
  return exportScope === "records" ? recordsCsv : summaryCsv;
}

/** "Sales · Q3 · FY 2026–27". */
export function formatExportTitle(request: ExportInput): string {
  return joinFacts(
    REPORT_TYPE_LABELS[request.type],
    formatPeriod(toPeriod(request)),
    request.hideDismissed && "dismissed hidden",
  );
}
