import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { API_URL, apiError, fakeApi, getButton, pressButton, renderScreen } from "@/testing";
import { AlertEvidenceSheet } from "./AlertEvidenceSheet";

const sheet = <AlertEvidenceSheet alertId="a1" isVisible onClose={() => {}} />;
const pack = { id: "e1", status: "pending", reportCount: 1, fileName: "pack.zip", sizeBytes: 2048 };

async function createPack() {
  await pressButton("Create pack");
  await screen.findByText("Your pack is ready");
  return fakeApi.getRequests("POST /evidence-exports")[0]?.body;
}

beforeEach(() => {
  fakeApi.on("POST /evidence-exports", pack);
  fakeApi.on("GET /evidence-exports/e1", { ...pack, status: "ready" });
});

test("leaves reporter details out by default", async () => {
  await renderScreen(sheet);

  expect(await createPack()).toEqual({ alertIds: ["a1"], includeReporterDetails: false });
});

test("includes reporter details when switched on", async () => {
  await renderScreen(sheet);

  fireEvent(await screen.findByLabelText("Include reporter details"), "valueChange", true);

  expect(await createPack()).toMatchObject({ includeReporterDetails: true });
});

test("polls until the worker has built the pack", async () => {
  const statuses = ["pending", "ready"];
  fakeApi.on("GET /evidence-exports/e1", () => ({ ...pack, status: statuses.shift() }));
  await renderScreen(sheet);

  await createPack();

  expect(fakeApi.getRequests("GET /evidence-exports/e1")).toHaveLength(2);
});

test("shares the ZIP", async () => {
  const { services } = await renderScreen(sheet);
  await createPack();

  await pressButton("Share pack");

  await waitFor(() =>
    expect(services.fileSharing.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${API_URL}/evidence-exports/e1/file`, fileName: "pack.zip" }),
    ),
  );
});

test("offers another try when the build fails", async () => {
  fakeApi.on("GET /evidence-exports/e1", { ...pack, status: "failed" });
  await renderScreen(sheet);

  await pressButton("Create pack");

  expect(await screen.findByText(/couldn’t be built/)).toBeOnTheScreen();
  expect(getButton("Create pack")).toBeEnabled();
});

test("says when the pack expired before it was shared", async () => {
  const shareDownload = () => Promise.reject(new Error("The download failed"));
  await renderScreen(sheet, { services: { fileSharing: { shareDownload } } });
  await createPack();
  fakeApi.on("GET /evidence-exports/e1", apiError(404, "not_found"));

  await pressButton("Share pack");

  expect(await screen.findByText(/no longer stored/)).toBeOnTheScreen();
});
