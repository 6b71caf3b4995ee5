import type { AxiosProgressEvent } from "axios";
import type { FileSharing, PickedFile } from "@/services";
import { setApiReachable } from "./connectivity";
import { UploadStalledError } from "./errors";
import { getSession } from "./generated";
import { getApiUrl } from "./httpClient";
import { getAuthorizationHeaders } from "./sessionToken";

export const STALL_TIMEOUT_MS = 30_000;

type FormFields = Record<string, string | undefined>;

type UploadOptions<Fields> = {
  file: PickedFile;
  fields?: Fields;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
};

type UploadRequest<Fields> = {
  body: { file: Blob } & Partial<Fields>;
  bodySerializer: () => FormData;
  headers: Record<string, string>;
  timeout: number;
  signal: AbortSignal;
  onUploadProgress: (event: AxiosProgressEvent) => void;
};

function buildForm(file: PickedFile, fields: FormFields): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  form.append("file", file.formPart);
  return form;
}

/** Sends `file` through a generated multipart operation, with no limit on the total time. */
export async function sendUpload<Data, Fields extends FormFields = Record<never, string>>(
  { file, fields, onProgress, signal }: UploadOptions<Fields>,
  sendRequest: (request: UploadRequest<Fields>) => Promise<{ data: Data }>,
): Promise<Data> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);

  try {
    const formFields: Partial<Fields> = fields ?? {};
    const { data } = await sendRequest({
      body: { ...formFields, file: file.formPart },
      // The generated serializer would JSON-encode React Native's file descriptor.
      bodySerializer: () => buildForm(file, formFields),
      // Without this, axios labels the body as URL-encoded and Android refuses to send it.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
    return data;
  } catch (error) {
    if (!controller.signal.aborted || signal?.aborted) throw error;
    setApiReachable(false);
    throw new UploadStalledError(STALL_TIMEOUT_MS);
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener("abort", abortRequest);
  }
}

/** Downloads `path` with the member's credentials and opens the share sheet. */
export async function shareDownload(
  fileSharing: FileSharing,
  { path, fileName, mimeType }: { path: string; fileName: string; mimeType: string },
): Promise<void> {
  try {
    const headers = getAuthorizationHeaders();
    await fileSharing.shareDownload({ url: getApiUrl(path), headers, fileName, mimeType });
  } catch (error) {
    // A native download bypasses the interceptors and reports no status. This request detects an
    // ended session or an unreachable API, and its error then replaces the download's.
    await getSession();
    throw error;
  }
}
