import {
  captureWhenVisible,
  disconnectApi,
  expect,
  failApi,
  interceptApi,
  openApp,
  stallApi,
  test,
} from "../support";
import { importFile, pickFile, readWorkbook } from "../support/files";
import { pressButton } from "../support/locators";

const LONG_NAME = "दक्षिण क्षेत्र बिक्री रजिस्टर - distributors and modern trade (final, revised).xlsx";

test("files and file detail", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/files");
  await captureWhenVisible(page, /3 errors/, "files");
  await pressButton(page, /3 errors/);
  await captureWhenVisible(page, /KH-/, "file-detail");
  await page.getByPlaceholder("Search product, SKU or batch").fill("saffron");
  await captureWhenVisible(page, /saffron/, "file-detail-no-results");
  await page.getByRole("tab", { name: /Errors/ }).click();
  await captureWhenVisible(page, "Price is missing.", "file-detail-errors");
  await pressButton(page, "Delete");
  await captureWhenVisible(page, /You can’t undo this/, "file-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "More actions");
  await captureWhenVisible(page, "Download template", "file-menu");
  await pressButton(page, /Replace/);
  await captureWhenVisible(page, "Choose file", "file-replace");
});

test("files as an analyst, and offline", async ({ page, demo }) => {
  await openApp(page, demo.analyst, "/files");
  await captureWhenVisible(page, /3 errors/, "files-analyst");
  await openApp(page, demo.admin, "/files");
  await pressButton(page, "File format");
  await captureWhenVisible(page, "What your file needs", "files-format");
  await disconnectApi(page);
  await page.reload();
  await captureWhenVisible(page, /offline/, "files-offline");
});

test("files while loading and after an error", async ({ page, admin }) => {
  const { id } = await importFile(admin, readWorkbook("valid-100-rows.xlsx"));
  await stallApi(page, /^\/files/);
  await openApp(page, admin, "/files");
  await captureWhenVisible(page, "Upload", "files-loading");
  await openApp(page, admin, `/files/${id}`);
  await captureWhenVisible(page, /^File$/, "file-detail-loading");
  await failApi(page, /^\/files/);
  await openApp(page, admin, "/files");
  await captureWhenVisible(page, "Couldn’t load your files", "files-error");
});

test("uploading", async ({ page, admin }) => {
  const workbook = readWorkbook("valid-100-rows.xlsx", LONG_NAME);
  await openApp(page, admin, "/files");
  await captureWhenVisible(page, "Download template", "files-empty");
  await importFile(admin, readWorkbook("valid-100-rows.xls", "April to December.xls"));
  await expect(page.getByText("April to December.xls")).toBeVisible();

  await interceptApi(page, /^\/files$/, (route, request) =>
    request.method() === "POST" ? undefined : route.continue(),
  );
  await pickFile(page, workbook);
  await captureWhenVisible(page, /Uploading/, "files-uploading");
  await pressButton(page, "Cancel upload");
  await interceptApi(page, /^\/files$/, (route, request) =>
    request.method() === "POST" ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await pickFile(page, workbook);
  await captureWhenVisible(page, "Retry upload", "files-upload-failed");

  await page.unrouteAll();
  await pressButton(page, "Retry upload");
  await captureWhenVisible(page, "Count both", "files-overlap");
  await pressButton(page, "Close");
  await captureWhenVisible(page, /Not in reports/, "files-left-out");
  await pickFile(page, { ...workbook, name: "Price list.pdf" });
  await captureWhenVisible(page, "That isn’t an Excel file", "files-wrong-type");
  await page.reload();
  await pressButton(page, /Not in reports/);
  await captureWhenVisible(page, "Left out of your reports", "file-detail-left-out");
});

test("failed, parsing and multilingual files", async ({ page, admin }) => {
  for (const [fixture, text, name] of [
    ["encrypted.xlsx", /password/, "file-detail-failed"],
    ["no-valid-rows.xlsx", "Download error rows", "file-detail-no-valid-rows"],
    ["libreoffice-saved.xlsx", /BIS-153/, "file-detail-long-content"],
  ] as const) {
    const { id } = await importFile(admin, readWorkbook(fixture));
    await openApp(page, admin, `/files/${id}`);
    await captureWhenVisible(page, text, name);
  }

  const file = await importFile(admin, readWorkbook("valid-100-rows.xlsx"));
  const json = { ...file, status: "parsing", rowCount: 0 };
  await interceptApi(page, /^\/files\/[^/]+$/, (route) => route.fulfill({ json }));
  await openApp(page, admin, `/files/${file.id}`);
  await captureWhenVisible(page, "Reading the rows", "file-detail-parsing");
});

test("an overlap whose replacement would lose rows", async ({ page, admin }) => {
  await importFile(admin, readWorkbook("valid-100-rows.xls", "April to December.xls"));
  const file = await importFile(admin, readWorkbook("valid-100-rows.xlsx", "Corrections.xlsx"));
  const overlaps = file.overlaps.map((overlap) => ({ ...overlap, repeatedRowCount: 60 }));
  const json = { ...file, duplicateRowCount: 60, overlaps };
  await interceptApi(page, /^\/files\/[^/]+$/, (route) => route.fulfill({ json }));
  await openApp(page, admin, `/files/${file.id}`);
  await pressButton(page, "Replace or count both");
  await captureWhenVisible(page, /missing or different/, "files-overlap-partial");
});
