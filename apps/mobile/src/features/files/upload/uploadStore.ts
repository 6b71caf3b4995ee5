/** Uploads live outside the screens, so that they continue while the user moves around the app. */
import { create } from "zustand";
import { getApiError, isCancellation, sendUpload } from "@/api";
import { uploadFile } from "@/api/generated";
import { useSessionTokenStore } from "@/api/sessionToken";
import type { PickedFile } from "@/services";
import { invalidateFileData } from "../queries";

export type Upload = {
  id: number;
  file: PickedFile;
  replacesFileId?: string;
  progress: number;
  /** Null while the upload is running. */
  error: unknown;
  controller: AbortController;
};

type UploadState = {
  uploads: Upload[];
  /** Files sent from this phone whose result has not been announced yet. */
  awaitedFileIds: string[];
};

export const useUploadStore = create<UploadState>(() => ({ uploads: [], awaitedFileIds: [] }));

let lastUploadId = 0;

export function startUpload(file: PickedFile, replacesFileId?: string): void {
  const controller = new AbortController();
  const upload = { id: ++lastUploadId, file, replacesFileId, progress: 0, error: null, controller };
  useUploadStore.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }));
  void runUpload(upload, { isRetry: false });
}

export function retryUpload(upload: Upload): void {
  updateUpload(upload, { progress: 0, error: null });
  void runUpload(upload, { isRetry: true });
}

/** Cancels the upload if it is still running. */
export function removeUpload({ id, controller }: Upload): void {
  controller.abort();
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
}

export function stopAwaitingFile(fileId: string): void {
  useUploadStore.setState(({ awaitedFileIds }) => ({
    awaitedFileIds: awaitedFileIds.filter((id) => id !== fileId),
  }));
}

export function resetUploads(): void {
  useUploadStore.getState().uploads.forEach(removeUpload);
  useUploadStore.setState({ awaitedFileIds: [] });
}

/** Returns the file that already has these bytes, if that is why the upload was refused. */
export function getDuplicateFileId(error: unknown): string | null {
  const apiError = getApiError(error);
  return (apiError?.code === "duplicate_file" && apiError.existingId) || null;
}

function updateUpload({ id }: Upload, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

async function runUpload(upload: Upload, { isRetry }: { isRetry: boolean }): Promise<void> {
  const { file, replacesFileId, controller } = upload;
  try {
    const { id } = await sendUpload(
      {
        file,
        fields: { fileName: file.name, replacesFileId },
        signal: controller.signal,
        onProgress: (progress) => updateUpload(upload, { progress }),
      },
      (request) => uploadFile(request),
    );
    await finishUpload(upload, id);
  } catch (error) {
    const duplicateFileId = getDuplicateFileId(error);
    // On a retry, a duplicate means that the earlier attempt arrived and only its answer was lost.
    if (isRetry && duplicateFileId) await finishUpload(upload, duplicateFileId);
    else if (!isCancellation(error)) updateUpload(upload, { error });
  }
}

async function finishUpload(upload: Upload, fileId: string): Promise<void> {
  useUploadStore.setState(({ awaitedFileIds }) => ({
    awaitedFileIds: [...new Set([...awaitedFileIds, fileId])],
  }));
  removeUpload(upload);
  await invalidateFileData();
}

useSessionTokenStore.subscribe(({ token }, previous) => {
  if (token !== previous.token) resetUploads();
});
