import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { getErrorMessage, useIsOffline } from "@/api";
import type { ProductFileResponse } from "@/api/generated";
import { deleteFileMutation } from "@/api/generated/@tanstack/react-query.gen";
import { ConfirmDialog, showToast } from "@/components";
import { isLeftOut } from "../fileStatus";
import { describeContents } from "../fileText";
import { invalidateFileData } from "../queries";

type Props = { file: ProductFileResponse; isVisible: boolean; onClose: () => void };

function describeLoss(file: ProductFileResponse): string {
  if (file.status !== "ready") return "It has no rows in your reports, so they won’t change.";
  return isLeftOut(file)
    ? `Its ${describeContents(file)} will go. They aren’t in your reports, so those won’t change.`
    : `Its ${describeContents(file)} will go from your reports.`;
}

export function DeleteFileDialog({ file, isVisible, onClose }: Props) {
  const isOffline = useIsOffline();
  const deletion = useMutation({
    ...deleteFileMutation(),
    onSuccess() {
      onClose();
      router.back();
      showToast({ message: `${file.fileName} deleted` });
      void invalidateFileData();
    },
  });

  function cancelDeletion() {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Delete ${file.fileName}?`}
      message={`${describeLoss(file)} You can’t undo this.`}
      confirmLabel="Delete"
      isDestructive
      isBusy={deletion.isPending}
      isDisabled={isOffline}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate({ path: { file_id: file.id } })}
      onCancel={cancelDeletion}
    />
  );
}
