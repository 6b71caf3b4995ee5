import type { Page } from "@playwright/test";
import type { SalesSummary } from "../../apps/mobile/src/api/generated/types.gen";
import {
  captureScreen,
  disconnectApi,
  expect,
  failApi,
  interceptApi,
  openApp,
  stallApi,
  test,
} from "../support";
import { pressButton } from "../support/locators";

const REPORT_PATH = /^\/reports$/;
const LONG_LABELS = [
  "Ayurvedic and herbal personal care gift hampers",
  "आयुर्वेदिक केश तेल",
  "சந்தன சோப்பு மற்றும் குளியல் பொடி",
];

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 3000);
}

function applyLongContent(report: SalesSummary): SalesSummary {
  const labels = [...LONG_LABELS, ...Array.from({ length: 9 }, (_, index) => `Range ${index + 1}`)];
  return {
    ...report,
    total: "12345678901.50",
    leftOutFiles: [{ id: "file", fileName: "December sales (corrected).xlsx" }],
    slices: labels.map((label, index) => ({
      label,
      value: (1_899_335_215.62 * (1 - index / 12)).toFixed(2),
      share: (12 - index) / 78,
      recordCount: 10,
      isGrouped: index >= 5,
    })),
  };
}

test("sales report and its records", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/reports");
  await expect(page.getByText("Total sales")).toBeVisible();
  await captureScreen(page, "reports-sales-unfinished");
  await pressButton(page, "Previous period");
  await expect(page.getByText("Total sales")).toBeVisible();
  await captureScreen(page, "reports-sales");
  await pressButton(page, "Download");
  await captureScreen(page, "reports-download");
  await pressButton(page, "Close");
  await pressButton(page, "Custom");
  await captureScreen(page, "reports-custom");
  await pressButton(page, /^Hair care/);
  await expect(page.getByText("Product · SKU · batch")).toBeVisible();
  await captureScreen(page, "reports-records");
});

test("counterfeit report", async ({ page, demo }) => {
  await openApp(page, demo.analyst, "/reports");
  await page.getByRole("tab", { name: "Counterfeit" }).click();
  await pressButton(page, "Half-year");
  await expect(page.getByText("Total reports")).toBeVisible();
  await captureScreen(page, "reports-counterfeit");
  await page.getByText("See it on the Zone map").scrollIntoViewIfNeeded();
  await captureScreen(page, "reports-counterfeit-options");
  await scrollToEnd(page);
  await captureScreen(page, "reports-rates-zones");
  await page.getByRole("tab", { name: "By product" }).click();
  await captureScreen(page, "reports-rates-products");
});

test("email", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/reports");
  await pressButton(page, "Email");
  await pressButton(page, "board@example.com");
  await page.getByLabel("Send to").fill("meera.raghunathan@kesariherbals.example.com, audit@,");
  await captureScreen(page, "reports-email-invalid");
  await page.getByLabel("Send to").fill("");
  const json = { code: "email_failed", message: "SMTP delivery failed." };
  await interceptApi(page, /^\/reports\/email$/, (route) => route.fulfill({ status: 502, json }));
  await pressButton(page, "Send");
  await captureScreen(page, "reports-email-failed");
  await stallApi(page, /^\/reports\/email$/);
  await pressButton(page, "Try again");
  await captureScreen(page, "reports-email-sending");
});

test("history", async ({ page, demo, admin }) => {
  await openApp(page, demo.admin, "/reports/history");
  await expect(page.getByText("Sent to legal@example.com")).toBeVisible();
  await captureScreen(page, "reports-history");
  await pressButton(page, /Sent to board/);
  await captureScreen(page, "reports-history-details");
  await openApp(page, admin, "/reports/history");
  await expect(page.getByText("No exports yet")).toBeVisible();
  await captureScreen(page, "reports-history-empty");
});

test("empty period and invalid range", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/reports?type=sales&from=2020-04-01&to=2020-06-30");
  await expect(page.getByText("No data in this period")).toBeVisible();
  await captureScreen(page, "reports-empty");
  await openApp(page, demo.admin, "/reports?type=sales&from=2025-05-27&to=2026-06-30");
  await expect(page.getByText(/400 days/)).toBeVisible();
  await captureScreen(page, "reports-invalid-range");
});

test("loading, error and offline", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/reports");
  await expect(page.getByText("Total sales")).toBeVisible();
  await stallApi(page, REPORT_PATH);
  await pressButton(page, "Month");
  await captureScreen(page, "reports-loading");
  await failApi(page, REPORT_PATH);
  await pressButton(page, "Half-year");
  await captureScreen(page, "reports-error");
  await disconnectApi(page);
  await pressButton(page, "Quarter");
  await captureScreen(page, "reports-offline");
});

test("long content", async ({ page, demo }) => {
  await interceptApi(page, REPORT_PATH, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: applyLongContent(await response.json()) });
  });
  await openApp(page, demo.admin, "/reports");
  await expect(page.getByText("Total sales")).toBeVisible();
  await captureScreen(page, "reports-long");
  await page.getByText("Range 3").scrollIntoViewIfNeeded();
  await captureScreen(page, "reports-long-legend");
});
