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

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click({ timeout: 60_000 });

async function captureWithText(page: Page, name: string, text: string) {
  const element = page.getByText(text).filter({ visible: true }).last();
  // A refetch on socket connection can remount the element while it scrolls.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass({ timeout: 60_000 });
  await captureScreen(page, `hotspots-${name}`);
}

test("from the Dashboard to a pack", async ({ page, demo }) => {
  await openApp(page, demo.admin);
  await captureWithText(page, "dashboard", "See other periods");
  await pressButton(page, /See other periods/);
  await captureWithText(page, "list", "with the most people first");
  await pressButton(page, /Delhi.*people/);
  await captureWithText(page, "detail", "Radius");
  await captureWithText(page, "detail-top-values", "Top batches");
  await page.getByText("Amla Hair Oil 200 ml", { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, "hotspots-detail-reports");
  await pressButton(page, "Set status");
  await pressButton(page, "Dismissed");
  await captureWithText(page, "status", "this one will disappear");
  await pressButton(page, "Close");
  await pressButton(page, "Evidence pack");
  await captureWithText(page, "evidence", "The pack will hold");
  await page.getByRole("switch").click();
  await captureWithText(page, "evidence-details", "can identify the reporters");
  await pressButton(page, "Create pack");
  await captureWithText(page, "evidence-building", "Building your pack");
  await captureWithText(page, "evidence-ready", "Your pack is ready");
  await pressButton(page, "Close");

  const json = { reportCount: 1340, maxReportCount: 200, alertIds: [] };
  await interceptApi(page, /evidence-selection/, (route) => route.fulfill({ json }));
  await pressButton(page, "Evidence pack");
  await captureWithText(page, "evidence-too-large", "Narrow the dates");
});

test("a year as an analyst, then offline", async ({ page, demo }) => {
  await openApp(page, demo.analyst, "/hotspots");
  await page.getByRole("tab", { name: "1 year" }).click();
  await captureWithText(page, "list-year", "with the most people first");
  await pressButton(page, /Bhiwandi.*people/);
  await captureWithText(page, "analyst-year", "Reports a week");
  await disconnectApi(page);
  await page.reload();
  await captureWithText(page, "offline", "You’re offline");
});

test("checks on an alert", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/hotspots");
  await pressButton(page, /Delhi.*people/);
  await page
    .getByRole("button", { name: /Amla Hair Oil 200 ml, Delhi/ })
    .first()
    .click();
  await captureWithText(page, "checks", "other reports within 5 km");
  await pressButton(page, "Export evidence");
  await captureWithText(page, "evidence-one-report", "Include reporter details");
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
  await captureWithText(page, "long", "Radius");
  await captureWithText(page, "long-top-values", "3 new");
});

test("empty, gone, loading and error", async ({ page, admin, consumerApi }) => {
  const hotspotRoute = `/hotspots/${await postReport(consumerApi)}`;
  await openApp(page, admin);
  await captureWithText(page, "dashboard-empty", "See other periods");
  await pressButton(page, /See other periods/);
  await captureWithText(page, "list-empty", "No hotspots in this period");
  await openApp(page, admin, hotspotRoute);
  await captureWithText(page, "gone", "No longer a hotspot");
  await failApi(page, /^\/hotspots/);
  await openApp(page, admin, hotspotRoute);
  await captureWithText(page, "error", "Couldn’t load this hotspot");
  await stallApi(page, /^\/hotspots/);
  await openApp(page, admin, hotspotRoute);
  await expect(page.getByRole("heading", { name: "Hotspot" })).toBeVisible();
  await captureScreen(page, "hotspots-loading");
});
