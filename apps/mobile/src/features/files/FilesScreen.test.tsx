import { act, screen, waitFor } from "@testing-library/react-native";
import { endSession } from "@/features/session";
import { BYTES_PER_MB } from "@/lib/fileSizes";
import {
  apiError,
  buildPage,
  fakeApi,
  findButton,
  getPathname,
  pressButton,
  renderScreen,
  stallRequest,
} from "@/testing";
import { FilesScreen } from "./FilesScreen";
import { buildFile, buildLeftOutFile, buildPickedFile } from "./testData";
import { resetUploads, useUploadStore } from "./upload/uploadStore";

async function uploadPickedFile(file = buildPickedFile()) {
  const services = { filePicker: { pickDocument: async () => file } };
  await renderScreen(<FilesScreen />, { services });
  await screen.findByText("Upload your first product file");
  await pressButton("Upload");
}

// The screen under test is not at /files, so an upload must not navigate away from it.
jest.mock("@/components/showTab");

beforeEach(() => {
  resetUploads();
  fakeApi.on("GET /files", buildPage());
  fakeApi.on("GET /files/f1", buildFile());
});

it("lists a file with its date, row count, errors and status", async () => {
  fakeApi.on("GET /files", buildPage(buildFile({ errorCount: 3 })));

  await renderScreen(<FilesScreen />);

  expect(await screen.findByText("2 May 2025 · 97 rows · 3 errors")).toBeOnTheScreen();
  expect(screen.getByText("Ready")).toBeOnTheScreen();
});

it("opens a pressed file", async () => {
  fakeApi.on("GET /files", buildPage(buildFile()));
  await renderScreen(<FilesScreen />);

  await pressButton(/April.xlsx/);

  expect(getPathname()).toBe("/files/f1");
});

it("says which file is left out of reports", async () => {
  fakeApi.on("GET /files", buildPage(buildLeftOutFile()));

  await renderScreen(<FilesScreen />);

  expect(await screen.findByText(/Not in reports/)).toBeOnTheScreen();
});

it("gives an analyst no upload control", async () => {
  await renderScreen(<FilesScreen />, { role: "analyst" });

  await screen.findByText("No files yet");

  expect(screen.queryByRole("button", { name: "Upload" })).toBeNull();
});

it("disables uploading while offline", async () => {
  fakeApi.on("GET /files", buildPage(buildFile()));

  await renderScreen(<FilesScreen />, { isOffline: true });

  expect(await findButton("Upload")).toBeDisabled();
});

it.each([
  [{ name: "Sales.pdf" }, "That isn’t an Excel file"],
  [{ sizeBytes: 10 * BYTES_PER_MB + 1 }, "That file is over 10 MB"],
  [{ sizeBytes: 0 }, "That file is empty"],
])("refuses %j before sending a byte", async (overrides, title) => {
  await uploadPickedFile(buildPickedFile(overrides));

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /files")).toEqual([]);
});

it("shows the upload's progress", async () => {
  fakeApi.on("POST /files", stallRequest);
  await uploadPickedFile();
  await screen.findByText(/Uploading/);
  const progressEvent = { progress: 0.5, loaded: 1024, bytes: 1024, lengthComputable: true };

  act(() => fakeApi.getRequests("POST /files")[0]?.config.onUploadProgress?.(progressEvent));

  expect(screen.getByText("Uploading · 50% of 2 KB")).toBeOnTheScreen();
});

it("aborts the request when the upload is cancelled", async () => {
  fakeApi.on("POST /files", stallRequest);
  await uploadPickedFile();

  await pressButton("Cancel upload");

  expect(fakeApi.getRequests("POST /files")[0]?.config.signal?.aborted).toBe(true);
  expect(await screen.findByText("Upload your first product file")).toBeOnTheScreen();
});

it("drops a running upload at sign-out", async () => {
  fakeApi.on("POST /files", stallRequest);
  await uploadPickedFile();
  await screen.findByText(/Uploading/);

  await act(async () => endSession());

  expect(useUploadStore.getState().uploads).toEqual([]);
});

it("retries a failed upload without picking the file again", async () => {
  fakeApi.on("POST /files", apiError(500, "internal_error"));
  await uploadPickedFile();
  await screen.findByText("Not uploaded");
  fakeApi.on("POST /files", buildFile({ status: "uploaded" }));

  await pressButton("Retry upload");

  expect(await screen.findByText("April.xlsx is ready")).toBeOnTheScreen();
});

it("treats a duplicate on a retry as success", async () => {
  fakeApi.on("POST /files", apiError(500, "internal_error"));
  await uploadPickedFile();
  await screen.findByText("Not uploaded");
  fakeApi.on("POST /files", apiError(409, "duplicate_file", { existingId: "f1" }));

  await pressButton("Retry upload");

  expect(await screen.findByText("April.xlsx is ready")).toBeOnTheScreen();
});

it("points to the earlier copy of a file that was already uploaded", async () => {
  fakeApi.on("POST /files", apiError(409, "duplicate_file", { existingId: "f0" }));
  await uploadPickedFile();

  await pressButton("Open the earlier upload");

  expect(getPathname()).toBe("/files/f0");
});

it.each([
  ["Replace the earlier file", "replaceEarlier"],
  ["Count both", "countBoth"],
])("asks at once about a repeating upload, and sends %s", async (label, decision) => {
  const route = "POST /files/f1/overlap-decision";
  fakeApi.on("POST /files", buildFile({ status: "uploaded" }));
  fakeApi.on("GET /files/f1", buildLeftOutFile());
  fakeApi.on(route, buildFile());
  await uploadPickedFile();
  await screen.findByText(/60 rows and ₹5,49,816 of sales/);

  await pressButton(label);

  await waitFor(() => expect(fakeApi.getRequests(route)[0]?.body).toEqual({ decision }));
});
