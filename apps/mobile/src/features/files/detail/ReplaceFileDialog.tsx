import type { ProductFileResponse } from "@/api/generated";
import { ConfirmDialog } from "@/components";
import { describeContents } from "../fileText";
import { useUploadFile } from "../useUploadFile";

type Props = { file: ProductFileResponse; isVisible: boolean; onClose: () => void };

export function ReplaceFileDialog({ file, isVisible, onClose }: Props) {
  const { pickAndUpload, isDisabled } = useUploadFile({ replacesFileId: file.id });
  const contents = file.rowCount > 0 ? describeContents(file) : "no sales";

  function chooseReplacement() {
    onClose();
    pickAndUpload();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Replace ${file.fileName}?`}
      message={`It holds ${contents}. It’s deleted only once the new file is ready, and stays if the new file fails.`}
      confirmLabel="Choose file"
      isDisabled={isDisabled}
      onConfirm={chooseReplacement}
      onCancel={onClose}
    />
  );
}
