import { screen, waitFor } from "@testing-library/react-native";
import type { ReportExportResponse } from "@/api/generated";
import { buildPage, fakeApi, findButton, getButton, pressButton, renderScreen } from "@/testing";
import { ExportHistoryScreen } from "./ExportHistoryScreen";
import { buildExport } from "./testData";

async function openExport(overrides: Partial<ReportExportResponse>) {
  fakeApi.on("GET /reports/exports", buildPage(buildExport(overrides)));
  fakeApi.on("GET /reports/recipients", { items: [] });
  const { services } = await renderScreen(<ExportHistoryScreen />, { role: "analyst" });
  await pressButton(/^Sales · Q1 · FY 2026–27/);
  return services;
}

it("lists every recipient of an export", async () => {
  await openExport({ sentTo: ["a@example.com", "b@example.com"] });

  expect(await screen.findByText("a@example.com b@example.com")).toBeOnTheScreen();
});

it("downloads the stored export without making another", async () => {
  const { fileSharing } = await openExport({ format: "csv" });

  await pressButton("Download");

  await waitFor(() => expect(fileSharing.shareDownload).toHaveBeenCalled());
  expect(fakeApi.getRequests("POST /reports/exports")).toEqual([]);
});

it("sends the stored export again to the addresses that it missed", async () => {
  fakeApi.on("POST /reports/email", buildExport({ sentTo: ["a@example.com"] }));
  await openExport({ format: "csv", unsentTo: ["a@example.com"] });

  await pressButton("Send again");
  await pressButton("Send");

  await screen.findByText("Sent to a@example.com");
  expect(fakeApi.getRequests("POST /reports/email")).toMatchObject([
    { body: { exportId: "e1", format: "csv", recipients: ["a@example.com"] } },
  ]);
});

it("offers the earlier recipients when it reached them all", async () => {
  await openExport({ sentTo: ["a@example.com"] });

  await pressButton("Send again");

  expect(await findButton("Remove a@example.com")).toBeOnTheScreen();
});

it("enables Download when a pending export becomes ready", async () => {
  await openExport({ format: "csv", status: "pending" });
  expect(await findButton("Download")).toBeDisabled();

  fakeApi.on("GET /reports/exports", buildPage(buildExport()));

  await waitFor(() => expect(getButton("Download")).toBeEnabled());
});
