import { useMutation } from "@tanstack/react-query";
import { useIsOffline } from "@/api";
import { showTab, showToast } from "@/components";
import { useServices } from "@/services";
import { findFileProblem } from "./upload/fileChecks";
import { startUpload } from "./upload/uploadStore";

/** Picks a workbook and uploads it, showing the progress on the Files tab. */
export function useUploadFile({ replacesFileId }: { replacesFileId?: string } = {}) {
  const { filePicker } = useServices();
  const isOffline = useIsOffline();
  const pick = useMutation({
    mutationFn: () => filePicker.pickDocument(),
    onSuccess(file) {
      if (!file) return;
      const problem = findFileProblem(file);
      if (problem) return showToast({ tone: "error", ...problem });
      startUpload(file, replacesFileId);
      showTab("/files");
    },
    onError: () =>
      showToast({
        tone: "error",
        title: "Couldn’t open that file",
        message: "Save it to this phone, then choose it again.",
      }),
  });
  return { pickAndUpload: () => pick.mutate(), isDisabled: isOffline || pick.isPending };
}
