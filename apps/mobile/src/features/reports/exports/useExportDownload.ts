import { useMutation } from "@tanstack/react-query";
import { getErrorMessage, shareDownload } from "@/api";
import {
  createReportExport,
  type ExportInput,
  getReportExport,
  getReportExportHtml,
  type ReportExportResponse,
} from "@/api/generated";
import { showToast } from "@/components";
import { type FileSharing, useServices } from "@/services";

export const POLL_INTERVAL_MS = 1500;
const MAX_POLL_COUNT = 80;

async function waitForExport(created: ReportExportResponse): Promise<ReportExportResponse> {
  let current = created;
  for (let count = 0; current.status === "pending" && count < MAX_POLL_COUNT; count++) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    current = (await getReportExport({ path: { export_id: created.id } })).data;
  }
  return current;
}

async function prepareExport(request: ExportInput): Promise<ReportExportResponse> {
  const { data } = await createReportExport({ body: request });
  if (data.status === "pending") {
    const message = "This is a large file. It opens here when it’s ready.";
    showToast({ tone: "info", title: "Preparing your records", message });
  }
  return waitForExport(data);
}

async function shareExport(
  fileSharing: FileSharing,
  { id, format, fileName }: ReportExportResponse,
): Promise<void> {
  if (format === "pdf") {
    const { data: html } = await getReportExportHtml({ path: { export_id: id } });
    return fileSharing.sharePdf({ html, fileName });
  }
  const path = `/reports/exports/${id}/file`;
  return shareDownload(fileSharing, { path, fileName, mimeType: "text/csv" });
}

function showFailure(message: string): void {
  showToast({ tone: "error", title: "Couldn’t download", message });
}

/** Opens the share sheet with a stored export, or with a new one made for the request. */
export function useExportDownload() {
  const { fileSharing } = useServices();
  return useMutation({
    async mutationFn(source: ExportInput | ReportExportResponse) {
      const reportExport = "id" in source ? source : await prepareExport(source);
      if (reportExport.status === "ready") return shareExport(fileSharing, reportExport);
      if (reportExport.status === "failed") {
        return showFailure("The file couldn’t be prepared. Try again.");
      }
      const message = "You can download it from Export history when it’s ready.";
      showToast({ tone: "info", title: "Still preparing your records", message });
    },
    onError: (error) => showFailure(getErrorMessage(error)),
  });
}
