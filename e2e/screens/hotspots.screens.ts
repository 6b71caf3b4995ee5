import type { Page } from "@playwright/test";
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
import { postReport } from "../support/alerts";
import { pressButton } from "../support/locators";

async function scrollAndCapture(page: Page, text: string, name: string) {
  const element = page.getByText(text).filter({ visible: true }).last();
  // A refetch on socket connection can remount the element while it scrolls.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass({ timeout: 60_000 });
  await captureScreen(page, name);
}

test("from the Dashboard to a pack", async ({ page, demo }) => {
  await openApp(page, demo.admin);
  await scrollAndCapture(page, "See other periods", "hotspots-dashboard");
  await pressButton(page, /See other periods/);
  await scrollAndCapture(page, "with the most people first", "hotspots-list");
  await pressButton(page, /Delhi.*people/);
  await scrollAndCapture(page, "Radius", "hotspots-detail");
  await scrollAndCapture(page, "Top batches", "hotspots-detail-top-values");
  await page.getByText("Amla Hair Oil 200 ml", { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, "hotspots-detail-reports");
  await pressButton(page, "Set status");
  await pressButton(page, "Dismissed");
  await scrollAndCapture(page, "this one will disappear", "hotspots-status");
  await pressButton(page, "Close");
  await pressButton(page, "Evidence pack");
  await scrollAndCapture(page, "The pack will hold", "hotspots-evidence");
  await page.getByRole("switch").click();
  await scrollAndCapture(page, "can identify the reporters", "hotspots-evidence-details");
  await pressButton(page, "Create pack");
  await scrollAndCapture(page, "Building your pack", "hotspots-evidence-building");
  await scrollAndCapture(page, "Your pack is ready", "hotspots-evidence-ready");
  await pressButton(page, "Close");

  const json = { reportCount: 1340, maxReportCount: 200, alertIds: [] };
  await interceptApi(page, /evidence-selection/, (route) => route.fulfill({ json }));
  await pressButton(page, "Evidence pack");
  await scrollAndCapture(page, "Narrow the dates", "hotspots-evidence-too-large");
});

test("a year as an analyst, then offline", async ({ page, demo }) => {
  await openApp(page, demo.analyst, "/hotspots");
  await page.getByRole("tab", { name: "1 year" }).click();
  await scrollAndCapture(page, "with the most people first", "hotspots-list-year");
  await pressButton(page, /Bhiwandi.*people/);
  await scrollAndCapture(page, "Reports a week", "hotspots-analyst-year");
  await disconnectApi(page);
  await page.reload();
  await scrollAndCapture(page, "You’re offline", "hotspots-offline");
});

test("checks on an alert", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/hotspots");
  await pressButton(page, /Delhi.*people/);
  await page
    .getByRole("button", { name: /Amla Hair Oil 200 ml, Delhi/ })
    .first()
    .click();
  await scrollAndCapture(page, "other reports within 5 km", "hotspots-checks");
  await pressButton(page, "Export evidence");
  await scrollAndCapture(page, "Include reporter details", "hotspots-evidence-one-report");
});

test("long content", async ({ page, admin, consumerApi }) => {
  const report = {
    lat: 8.4875,
    lng: 76.9525,
    city: "Thiruvananthapuram",
    productSku: "KH-HAIR-OIL-AMLA-BHRINGRAJ-FAMILY-PACK-2X500ML",
    shopName: "ஸ்ரீ முருகன் மளிகை மற்றும் பொது அங்காடி, श्री गणेश किराना एवं जनरल स्टोर",
  };
  await postReport(consumerApi, report);
  await postReport(consumerApi, report);
  await openApp(page, admin, `/hotspots/${await postReport(consumerApi, report)}`);
  await scrollAndCapture(page, "Radius", "hotspots-long");
  await scrollAndCapture(page, "3 new", "hotspots-long-top-values");
});

test("empty, gone, loading and error", async ({ page, admin, consumerApi }) => {
  const hotspotRoute = `/hotspots/${await postReport(consumerApi)}`;
  await openApp(page, admin);
  await scrollAndCapture(page, "See other periods", "hotspots-dashboard-empty");
  await pressButton(page, /See other periods/);
  await scrollAndCapture(page, "No hotspots in this period", "hotspots-list-empty");
  await openApp(page, admin, hotspotRoute);
  await scrollAndCapture(page, "No longer a hotspot", "hotspots-gone");
  await failApi(page, /^\/hotspots/);
  await openApp(page, admin, hotspotRoute);
  await scrollAndCapture(page, "Couldn’t load this hotspot", "hotspots-error");
  await stallApi(page, /^\/hotspots/);
  await openApp(page, admin, hotspotRoute);
  await expect(page.getByRole("heading", { name: "Hotspot" })).toBeVisible();
  await captureScreen(page, "hotspots-loading");
});
