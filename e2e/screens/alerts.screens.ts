import type { Page } from "@playwright/test";
import {
  type Account,
  captureScreen,
  disconnectApi,
  expect,
  failApi,
  openApp,
  readJson,
  stallApi,
  test,
} from "../support";
import { postReport, swipeRow } from "../support/alerts";
import { getButton } from "../support/locators";

type Alert = { id: string; photoUrl: string | null; consumerId: string | null };

const getRows = (page: Page) =>
  page.getByRole("button", { name: /, (New|Investigating|Confirmed|Dismissed)$/ });

async function openCompleteAlert(page: Page, account: Account, status: string) {
  const { items } = await readJson<{ items: Alert[] }>(account.api.get(`/alerts?status=${status}`));
  const alert = items.findLast(({ photoUrl, consumerId }) => photoUrl && consumerId);
  await openApp(page, account, `/alerts/${alert?.id}`);
  await expect(page.getByText("Reported by")).toBeVisible();
}

test("feed, swipe actions, filters and search", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/alerts");
  await expect(getRows(page).first()).toBeVisible();
  await captureScreen(page, "alerts-feed");

  await swipeRow(page, getRows(page).nth(1), "left");
  await captureScreen(page, "alerts-swipe");

  await getButton(page, "Filter alerts").click();
  await getButton(page, "West").click();
  await getButton(page, "Confirmed").click();
  await captureScreen(page, "alerts-filter-sheet");
  await getButton(page, "Show alerts").click();
  await captureScreen(page, "alerts-filtered");

  await page.getByRole("searchbox").fill("saffron");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "alerts-no-results");
});

test("list of one zone", async ({ page, demo }) => {
  const to = new Date().toISOString().slice(0, 10);
  const from = new Date(Date.now() - 29 * 86_400_000).toISOString().slice(0, 10);
  await openApp(
    page,
    demo.analyst,
    `/alerts/list?title=South zone&zone=South&from=${from}&to=${to}`,
  );
  await expect(getRows(page).first()).toBeVisible();
  await captureScreen(page, "alerts-list");
});

test("detail, photo and status change", async ({ page, demo }) => {
  await openCompleteAlert(page, demo.admin, "new");
  await captureScreen(page, "alerts-detail");

  await getButton(page, "Open photo").click();
  await captureScreen(page, "alerts-photo");
  await page.getByTestId("zoomable-photo").dblclick();
  await captureScreen(page, "alerts-photo-zoomed");
  await getButton(page, "Close photo").click();

  await getButton(page, "Investigate").click();
  await page.getByLabel("Note (optional)").fill("Asked the area manager for a test purchase.");
  await captureScreen(page, "alerts-status-sheet");
  await failApi(page, /^\/alerts\/[^/]+$/);
  await getButton(page, "Mark as investigating").click();
  await expect(page.getByText("Not saved")).toBeVisible();
  await captureScreen(page, "alerts-status-error");
  await stallApi(page, /^\/alerts\/[^/]+$/);
  await getButton(page, "Mark as investigating").click();
  await captureScreen(page, "alerts-status-saving");
});

test("detail for an analyst, with its history", async ({ page, demo }) => {
  await openCompleteAlert(page, demo.analyst, "confirmed");
  await captureScreen(page, "alerts-detail-analyst");
  await page.getByText(/\d+\.\d{5},\s\d+\.\d{5}/).scrollIntoViewIfNeeded();
  await captureScreen(page, "alerts-detail-history");
});

test("empty, loading and error", async ({ page, admin }) => {
  await openApp(page, admin, "/alerts");
  await expect(page.getByText("No counterfeit reports")).toBeVisible();
  await captureScreen(page, "alerts-empty");

  const detailRoute = `/alerts/${crypto.randomUUID()}`;
  await openApp(page, admin, detailRoute);
  await expect(page.getByText("Not found")).toBeVisible();
  await captureScreen(page, "alerts-detail-not-found");

  await stallApi(page, /^\/alerts/);
  for (const [route, name] of [
    ["/alerts", "alerts-loading"],
    [detailRoute, "alerts-detail-loading"],
  ] as const) {
    await openApp(page, admin, route);
    await expect(page.getByLabel("Loading").last()).toBeVisible();
    await captureScreen(page, name);
  }

  await failApi(page, /^\/alerts/);
  await openApp(page, admin, "/alerts");
  await expect(page.getByText("Couldn’t load your alerts")).toBeVisible();
  await captureScreen(page, "alerts-error");
});

test("long content, then offline", async ({ page, admin, consumerApi }) => {
  await postReport(consumerApi, { lat: 31.558, lng: 74.3507 });
  await postReport(consumerApi, {
    lat: 8.4855,
    lng: 76.9492,
    productSku: "KH-AMLA-BHRINGRAJ-HAIR-OIL-FAMILY-PACK-2X500ML",
    batch: "AH-2291/EXPORT/2027-01/LINE-0004",
    shopName: "ஸ்ரீ லட்சுமி நாராயணா பல்பொருள் அங்காடி, பேருந்து நிலையம் அருகில்",
    description: "बोतल की सील टूटी हुई थी और लेबल का रंग पिछली बोतल से बहुत हल्का है। ".repeat(2).trim(),
    photoBase64: "bm90IGEgcGhvdG8=",
  });
  await openApp(page, admin, "/alerts");
  await expect(getRows(page)).toHaveCount(2);
  await captureScreen(page, "alerts-long");
  await getRows(page).first().click();
  await expect(page.getByText("Reported by")).toBeVisible();
  await captureScreen(page, "alerts-detail-long");

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
  await captureScreen(page, "alerts-detail-offline");
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: /Alerts/ }).click();
  await captureScreen(page, "alerts-offline");
});
