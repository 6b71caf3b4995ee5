import type { AxiosProgressEvent } from "axios";
import { filePicker } from "@/services/device/filePicker";
import {
  API_URL,
  apiError,
  createFakeServices,
  type FakeRequest,
  fakeApi,
  stallRequest,
} from "@/testing";
import { isCancellation, UploadStalledError } from "./errors";
import { uploadFile } from "./generated";
import { useSessionTokenStore } from "./sessionToken";
import { STALL_TIMEOUT_MS, sendUpload, shareDownload } from "./transfers";

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: "file:///a.xlsx", name: "a.xlsx", size: 9 }] }),
}));

// Installed before axios loads, as on a phone: axios reads the global once.
jest.mock("axios", () => {
  const { default: FormData } = jest.requireActual("react-native/Libraries/Network/FormData");
  Object.assign(globalThis, { FormData });
  return jest.requireActual("axios");
});

const DOWNLOAD = { path: "/files/f1/original", fileName: "a.xlsx", mimeType: "application/zip" };

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.on("POST /files", stallRequest);
});

async function startUpload(options: { signal?: AbortSignal; onProgress?: () => void } = {}) {
  const file = await filePicker.pickDocument();
  if (!file) throw new Error("The mocked picker returned no file");
  const outcome = sendUpload({ file, fields: { fileName: "बिक्री.xlsx" }, ...options }, (request) =>
    uploadFile(request),
  ).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);
  const request = fakeApi.getRequests("POST /files")[0] as FakeRequest;
  const reportProgress = (progress: number) =>
    request.config.onUploadProgress?.({ progress } as AxiosProgressEvent);
  return { outcome, request, reportProgress };
}

test("sends the file as a React Native form part with a type, and its name as a field", async () => {
  const { request } = await startUpload();

  expect((request.body as { getParts(): unknown[] }).getParts()).toMatchObject([
    { fieldName: "fileName", string: "बिक्री.xlsx" },
    { fieldName: "file", uri: "file:///a.xlsx", type: "application/octet-stream" },
  ]);
});

test("labels the body as multipart and sets no timeout", async () => {
  const { request } = await startUpload();

  expect(request.headers["Content-Type"]).toBe("multipart/form-data");
  expect(request.config.timeout).toBe(0);
});

test("reports progress as a fraction", async () => {
  const onProgress = jest.fn();
  const { reportProgress } = await startUpload({ onProgress });

  reportProgress(0.4);

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test("lets a slow upload continue while it makes progress", async () => {
  const { request, reportProgress } = await startUpload();

  for (const progress of [0.2, 0.4, 0.6]) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    reportProgress(progress);
  }

  expect(request.config.signal?.aborted).toBe(false);
});

test("aborts an upload whose progress stalls", async () => {
  const { outcome } = await startUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(await outcome).toBeInstanceOf(UploadStalledError);
});

test("reports the user's abort as a cancellation", async () => {
  const controller = new AbortController();
  const { outcome } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(isCancellation(await outcome)).toBe(true);
});

test("downloads with the bearer header", async () => {
  const { fileSharing } = createFakeServices();
  useSessionTokenStore.setState({ token: "t1" });

  await shareDownload(fileSharing, DOWNLOAD);

  expect(fileSharing.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `${API_URL}/files/f1/original`,
      headers: { Authorization: "Bearer t1" },
    }),
  );
});

test("ends the session when a download fails because it has expired", async () => {
  const { fileSharing } = createFakeServices({
    fileSharing: { shareDownload: () => Promise.reject(new Error("response has status: 401")) },
  });
  useSessionTokenStore.setState({ token: "t1" });
  fakeApi.on("GET /auth/session", apiError(401, "unauthenticated"));

  await expect(shareDownload(fileSharing, DOWNLOAD)).rejects.toThrow();

  expect(useSessionTokenStore.getState().token).toBeNull();
});
