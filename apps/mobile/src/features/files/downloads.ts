import { useMutation } from "@tanstack/react-query";
import { getErrorMessage, shareDownload, useIsOffline } from "@/api";
import type { ProductFileResponse } from "@/api/generated";
import { showToast } from "@/components";
import { useServices } from "@/services";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const XLS_MIME_TYPE = "application/vnd.ms-excel";

/** Returns the props of a button that downloads a workbook and opens the share sheet. */
function useDownloadAction(label: string, path: string, fileName: string) {
  const { fileSharing } = useServices();
  const isOffline = useIsOffline();
  const mimeType = /\.xls$/i.test(fileName) ? XLS_MIME_TYPE : XLSX_MIME_TYPE;
  const download = useMutation({
    mutationFn: () => shareDownload(fileSharing, { path, fileName, mimeType }),
    onError: (error) =>
      showToast({ tone: "error", title: "Couldn’t download", message: getErrorMessage(error) }),
  });
  return {
    label,
    icon: "download-outline",
    onPress: () => download.mutate(),
    isBusy: download.isPending,
    isDisabled: isOffline,
  } as const;
}

export function useTemplateDownload() {
  return useDownloadAction("Download template", "/files/template", "Parakh template.xlsx");
}

export function useOriginalDownload({ id, fileName }: ProductFileResponse) {
  return useDownloadAction("Download original", `/files/${id}/original`, fileName);
}

export function useErrorRowsDownload({ id, fileName }: ProductFileResponse) {
  const errorsFileName = fileName.replace(/\.xlsx?$/i, " errors.xlsx");
  return useDownloadAction("Download error rows", `/files/${id}/errors/workbook`, errorsFileName);
}
