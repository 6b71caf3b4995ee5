import {
  captureScreen,
  createAdmin,
  disconnectApi,
  expect,
  failApi,
  interceptApi,
  openApp,
  stallApi,
  test,
} from "../support";
import { importFile, readWorkbook } from "../support/files";

test("dashboard of the demo brand", async ({ page, demo }) => {
  await openApp(page, demo.admin);
  await expect(page.getByText("Rising")).toBeAttached();
  await captureScreen(page, "dashboard");

  await page.getByRole("button", { name: "Menu" }).click();
  await captureScreen(page, "dashboard-menu");

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "dashboard-offline");
});

test("dashboard of a new brand", async ({ page, admin, analyst }) => {
  await stallApi(page, /^\/dashboard$/);
  await openApp(page, admin);
  await expect(page.getByRole("button", { name: "Menu" })).toBeVisible();
  await captureScreen(page, "dashboard-loading");

  await failApi(page, /^\/dashboard$/);
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "dashboard-error");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Upload your first product file")).toBeVisible();
  await captureScreen(page, "dashboard-empty");

  await openApp(page, analyst);
  await expect(page.getByText("No product files yet")).toBeVisible();
  await captureScreen(page, "dashboard-empty-analyst");
});

test("dashboard with long content", async ({ page }) => {
  const admin = await createAdmin("श्री केसरी आयुर्वेदिक उत्पाद Private Limited");
  const fileName = "Consolidated secondary sales, all depots, December.xlsx";
  await importFile(admin, readWorkbook("valid-100-rows.xlsx", fileName));
  await interceptApi(page, /^\/dashboard$/, async (route) => {
    const response = await route.fetch();
    const counts = { recentAlertCount: 124_860, previousAlertCount: 9_000, unreadAlertCount: 1000 };
    const latestUnreadAt = new Date().toISOString();
    const json = { ...(await response.json()), ...counts, latestUnreadAt };
    await route.fulfill({ response, json });
  });

  await openApp(page, admin);
  await expect(page.getByText("1.25 L")).toBeVisible();
  await captureScreen(page, "dashboard-long");
  await page.getByRole("button", { name: "Menu" }).click();
  await captureScreen(page, "dashboard-long-menu");
});
