import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  apiError,
  buildPage,
  fakeApi,
  findButton,
  getPathname,
  pressButton,
  renderScreen,
} from "@/testing";
import { FileDetailScreen } from "./FileDetailScreen";
import { buildFile, buildLeftOutFile, buildPickedFile, buildProduct } from "./testData";

const ROW_ERROR = { id: "e1", sheetName: "Sales", rowNumber: 8, message: "Price is missing." };

function renderFile(file = buildFile(), options: Parameters<typeof renderScreen>[1] = {}) {
  fakeApi.on("GET /files/f1", file);
  return renderScreen(<FileDetailScreen />, { params: { id: "f1" }, ...options });
}

beforeEach(() => {
  fakeApi.on("GET /files/f1/products", buildPage(buildProduct()));
  fakeApi.on("GET /files/f1/errors", buildPage(ROW_ERROR));
});

it("shows the exact total and the date span", async () => {
  await renderFile();

  expect(await screen.findByText(/₹5,49,816 .* 30 Apr 2026/)).toBeOnTheScreen();
});

it("shows each product's name, SKU, batch, price, units and date", async () => {
  await renderFile();

  for (const text of ["Amla Hair Oil", "HO-200 · AH-2204", "₹185.00 × 120", "15 Apr 2026"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it("searches the products on the server", async () => {
  await renderFile();
  await screen.findByText("Amla Hair Oil");

  fireEvent.changeText(screen.getByPlaceholderText("Search product, SKU or batch"), "neem");

  await waitFor(() =>
    expect(fakeApi.getRequests("GET /files/f1/products").at(-1)?.query.search).toBe("neem"),
  );
});

it("lists error rows with their row number and reason", async () => {
  await renderFile(buildFile({ errorCount: 1 }));

  fireEvent.press(await screen.findByRole("tab", { name: "Errors · 1" }));

  expect(await screen.findByText("Row 8")).toBeOnTheScreen();
  expect(screen.getByText("Price is missing.")).toBeOnTheScreen();
});

it("shows why a file failed, with its error rows and the template", async () => {
  const failureReason = "This file has no valid rows.";

  await renderFile(buildFile({ status: "failed", rowCount: 0, errorCount: 1, failureReason }));

  for (const text of [failureReason, "Row 8", "Download template"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it("names a skipped sheet", async () => {
  await renderFile(buildFile({ skippedSheets: [{ name: "May", missingColumns: ["Price"] }] }));

  expect(await screen.findByText("“May” is missing Price.")).toBeOnTheScreen();
});

it("shares the original under its own name", async () => {
  const { services } = await renderFile();

  await pressButton("Download original");

  await waitFor(() =>
    expect(services.fileSharing.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: "April.xlsx",
        url: expect.stringContaining("/files/f1/original"),
      }),
    ),
  );
});

it("states the rows and sales that deleting removes, before deleting", async () => {
  await renderFile();

  await pressButton("Delete");

  expect(await screen.findByText(/Its 97 rows and ₹5,49,816 of sales/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("DELETE /files/f1")).toEqual([]);
});

it("goes back once the file is deleted", async () => {
  fakeApi.on("DELETE /files/f1", null);
  await renderFile();
  await pressButton("Delete");
  await screen.findByText("Delete April.xlsx?");

  await pressButton("Delete");

  await waitFor(() => expect(getPathname()).toBe("/"));
});

it("states what the file holds, then uploads its replacement", async () => {
  fakeApi.on("POST /files", buildFile({ id: "f2" }));
  await renderFile(buildFile(), {
    services: { filePicker: { pickDocument: async () => buildPickedFile() } },
  });
  await pressButton("More actions");
  await pressButton(/Replace/);
  await screen.findByText(/It holds 97 rows and ₹5,49,816 of sales/);

  await pressButton("Choose file");

  await waitFor(() => expect(fakeApi.getRequests("POST /files")).toHaveLength(1));
  const form = fakeApi.getRequests("POST /files")[0]?.body as FormData;
  expect(form.getAll("replacesFileId")).toEqual(["f1"]);
});

it("offers no second Replace on a failed file", async () => {
  await renderFile(buildFile({ status: "failed", rowCount: 0, failureReason: "Damaged." }));

  await pressButton("More actions");

  await findButton("Close");
  expect(screen.queryByRole("button", { name: /^Replace/ })).toBeNull();
});

it("gives an analyst no control that changes a file", async () => {
  await renderFile(buildLeftOutFile(), { role: "analyst" });

  await screen.findByText("Left out of your reports");

  expect(screen.queryByRole("button", { name: /Delete|Replace/ })).toBeNull();
});

it("says when the file no longer exists", async () => {
  fakeApi.on("GET /files/f1", apiError(404, "not_found"));

  await renderScreen(<FileDetailScreen />, { params: { id: "f1" } });

  expect(await screen.findByText("This file has been deleted or replaced.")).toBeOnTheScreen();
});
