import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { expect, interceptApi, openApp, test } from "./support";
import { IMPORT_TIMEOUT_MS, importFile, pickFile, readWorkbook } from "./support/files";
import { confirmDialog } from "./support/locators";

const VALID_WORKBOOK = readWorkbook("valid-100-rows.xlsx", "Sales.xlsx");
const PARTLY_INVALID_WORKBOOK = readWorkbook("three-missing-prices.xlsx", "Returns.xlsx");

function getFileRow(page: Page, fileName: string) {
  return page.getByRole("button", { name: new RegExp(`${fileName}.* · \\d+ rows`) });
}

async function waitForStatus(page: Page, fileName: string, status: string) {
  await expect(getFileRow(page, fileName)).toContainText(status, { timeout: IMPORT_TIMEOUT_MS });
}

test("acceptance 2: a valid 100-row workbook reaches ready with 100 rows", async ({
  page,
  admin,
}) => {
  await openApp(page, admin, "/files");

  await pickFile(page, VALID_WORKBOOK);

  await waitForStatus(page, "Sales.xlsx", "Ready");
  await expect(getFileRow(page, "Sales.xlsx")).toContainText("100 rows");
});

test("acceptance 3: three rows without a price are listed with reasons", async ({
  page,
  admin,
}) => {
  await openApp(page, admin, "/files");
  await pickFile(page, PARTLY_INVALID_WORKBOOK);
  await waitForStatus(page, "Returns.xlsx", "Ready");

  await getFileRow(page, "Returns.xlsx").click();
  await page.getByRole("tab", { name: "Errors · 3" }).click();

  await expect(page.getByText(/^Row \d+$/)).toHaveText(["Row 8", "Row 43", "Row 101"]);
  await expect(page.getByText("Price is missing.")).toHaveCount(3);
});

test("acceptance 4: a PDF is rejected before any upload starts", async ({ page, admin }) => {
  const methods: string[] = [];
  await interceptApi(page, /^\/files$/, (route, request) => {
    methods.push(request.method());
    return route.continue();
  });
  await openApp(page, admin, "/files");

  await pickFile(page, {
    name: "Sales.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF"),
  });

  await expect(page.getByText("Choose an .xlsx or .xls file.")).toBeVisible();
  expect(methods).not.toContain("POST");
});

test("a corrupt workbook fails and says what to do", async ({ page, admin }) => {
  await openApp(page, admin, "/files");
  await pickFile(page, { ...VALID_WORKBOOK, buffer: VALID_WORKBOOK.buffer.subarray(0, 4000) });
  await waitForStatus(page, "Sales.xlsx", "Failed");

  await getFileRow(page, "Sales.xlsx").click();

  await expect(page.getByText(/This file is damaged.*Open it in Excel/)).toBeVisible();
});

test("a second export of the same sales can replace the first", async ({ page, admin }) => {
  await importFile(admin, VALID_WORKBOOK);
  await openApp(page, admin, "/files");
  await pickFile(page, readWorkbook("valid-100-rows.xls", "Export.xls"));

  await page
    .getByRole("button", { name: "Replace the earlier file" })
    .click({ timeout: IMPORT_TIMEOUT_MS });

  await waitForStatus(page, "Export.xls", "Ready");
  await expect(getFileRow(page, "Sales.xlsx")).toBeHidden();
});

test("Replace puts the new file in the old one's place", async ({ page, admin }) => {
  const { id } = await importFile(admin, PARTLY_INVALID_WORKBOOK);
  await openApp(page, admin, `/files/${id}`);
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: /Replace/ }).click();

  await pickFile(page, VALID_WORKBOOK, "Choose file");

  await waitForStatus(page, "Sales.xlsx", "Ready");
  await expect(getFileRow(page, "Returns.xlsx")).toBeHidden();
});

test("the downloaded original has the uploaded bytes", async ({ page, admin, analyst }) => {
  const { id } = await importFile(admin, VALID_WORKBOOK);
  await openApp(page, analyst, `/files/${id}`);
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Download original" }).click();

  expect(readFileSync(await (await download).path())).toEqual(VALID_WORKBOOK.buffer);
});

test("a deleted file leaves the list", async ({ page, admin }) => {
  await importFile(admin, VALID_WORKBOOK);
  await openApp(page, admin, "/files");
  await getFileRow(page, "Sales.xlsx").click();
  await page.getByRole("button", { name: "Delete" }).click();

  await confirmDialog(page, "Delete");

  await expect(page.getByText("Upload your first product file")).toBeVisible();
});
