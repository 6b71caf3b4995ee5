import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import type { PageReportExportResponse } from "../apps/mobile/src/api/generated/types.gen";
import {
  type Account,
  createEmailAddress,
  disconnectApi,
  expect,
  openApp,
  readAttachment,
  readJson,
  test,
  waitForEmail,
} from "./support";
import { postReport } from "./support/alerts";
import { importFile, readWorkbook } from "./support/files";
import { getButton } from "./support/locators";
import { pickDate } from "./support/offers";

const Q1_ROUTE = "/reports?type=sales&from=2026-04-01&to=2026-06-30";
// The sum of price × units over the workbook's rows from April to June 2026.
const Q1_TOTAL_PAISE = 160_305_064;
// The last slice is "Other", and the legend lists its categories after it.
const SLICE_COUNT = 6;

const getLegendRows = (page: Page) => page.getByRole("button", { name: /, ₹[\d,.]+, [\d.]+%$/ });

function sumPaise(amounts: string[]): number {
  const paise = amounts.map((amount) => Math.round(Number(amount.replace(/[₹,]/g, "")) * 100));
  return paise.reduce((sum, value) => sum + value, 0);
}

async function openQ1Sales(page: Page, admin: Account, member = admin): Promise<void> {
  await importFile(admin, readWorkbook("valid-100-rows.xlsx"));
  await openApp(page, member, Q1_ROUTE);
  await expect(page.getByText("Total sales")).toBeVisible();
}

async function downloadExport(page: Page, kind: RegExp): Promise<string> {
  await getButton(page, "Download").click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: kind }).click();
  return readFileSync(await (await download).path(), "utf8");
}

test("acceptance 5: the slices of Q1 sum to price × units", async ({ page, admin }) => {
  await importFile(admin, readWorkbook("valid-100-rows.xlsx"));
  await openApp(page, admin, "/reports?type=sales&from=2026-07-01&to=2026-07-31");

  await getButton(page, "Quarter").click();
  await getButton(page, "Previous period").click();

  await expect(page.getByText("Q1 · FY 2026–27")).toBeVisible();
  await expect(page.getByText("₹16.03 L")).toBeVisible();
  const values = await getLegendRows(page).getByText(/^₹/).allTextContents();
  const sliceValues = values.slice(0, SLICE_COUNT);
  const groupedValues = values.slice(SLICE_COUNT);
  expect(sumPaise(sliceValues)).toBe(Q1_TOTAL_PAISE);
  expect(sumPaise(groupedValues)).toBe(sumPaise(sliceValues.slice(-1)));
});

test("acceptance 6: a range of 400 days shows an error and no chart", async ({ page, admin }) => {
  await openQ1Sales(page, admin);

  await getButton(page, "Custom").click();
  await pickDate(page, "From", "2025-05-27");

  await expect(page.getByRole("alert")).toHaveText(/up to 366 days\. This one covers 400 days/);
  await expect(page.getByTestId("report-donut")).toBeHidden();
});

test("acceptance 9: an emailed report is stored and arrives as a PDF", async ({
  page,
  admin,
  analyst,
}) => {
  const recipient = createEmailAddress("board");
  await openQ1Sales(page, admin, analyst);

  await getButton(page, "Email").click();
  await page.getByLabel("Send to").fill(recipient);
  await getButton(page, "Send").click();

  await expect(page.getByText(`Sent to ${recipient}`)).toBeVisible();
  const attachment = await readAttachment(await waitForEmail(recipient, /Sales report/));
  expect(attachment.subarray(0, 5).toString()).toBe("%PDF-");
  const { items } = await readJson<PageReportExportResponse>(admin.api.get("/reports/exports"));
  expect(items).toMatchObject([{ format: "pdf", sentTo: [recipient] }]);
});

test("a slice of the donut opens its records", async ({ page, admin }) => {
  await openQ1Sales(page, admin);
  const [category] = (await getLegendRows(page).first().innerText()).split("\n");

  // The largest slice starts at the top and runs clockwise.
  await page.getByTestId("report-donut").click({ position: { x: 110, y: 14 } });

  await expect(page.getByRole("heading", { name: category })).toBeVisible();
  await expect(page.getByText(/^₹[\d,.]+ × [\d,]+$/).first()).toBeVisible();
});

test("the period is kept while another tab is open", async ({ page, admin }) => {
  await openQ1Sales(page, admin);
  await getButton(page, "Half-year").click();

  await page.getByRole("tab", { name: /Files/ }).click();
  await page.getByRole("tab", { name: /Reports/ }).click();

  await expect(page.getByText("H1 · FY 2026–27")).toBeVisible();
});

test("Download prints the server's document, and saves the records", async ({ page, admin }) => {
  await openQ1Sales(page, admin);

  expect(await downloadExport(page, /^PDF/)).toContain("₹16,03,050.64");
  expect(await downloadExport(page, /^Records CSV/)).toMatch(/^\uFEFFSale date,SKU,.*\r\n2026-04-/);
});

test("the last report is readable after a restart offline", async ({ page, admin }) => {
  await openQ1Sales(page, admin);

  await disconnectApi(page);
  await page.goto(new URL("/reports", page.url()).href);

  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
  await expect(page.getByText("₹16.03 L")).toBeVisible();
  await expect(getButton(page, "Download")).toBeDisabled();
  await expect(getButton(page, "Email")).toBeDisabled();
});

test.describe("on a phone set to Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a report at 00:10 on 1 April in India is in Q1", async ({ page, admin, consumerApi }) => {
    await postReport(consumerApi, { reportedAt: "2026-04-01T00:10:00+05:30" });
    await openApp(page, admin, "/reports?type=counterfeit&from=2026-01-01&to=2026-03-31");

    await getButton(page, "Show Q1 · FY 2026–27").click();
    await getButton(page, "South, 1, 100.0%, risk low").click();

    await expect(page.getByRole("heading", { name: "South zone" })).toBeVisible();
    await expect(page.getByRole("button", { name: /Bengaluru/ })).toBeVisible();
  });
});
