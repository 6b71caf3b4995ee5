import { captureScreen, disconnectApi, expect, failApi, openApp, stallApi, test } from "../support";
import { postReport } from "../support/alerts";
import { getButton, pressButton } from "../support/locators";

test("map of the demo brand", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/map");
  await expect(page.getByRole("button", { name: /Rising hotspot/ })).toBeVisible();
  await captureScreen(page, "map");

  await pressButton(page, /^\w+ \d{4}$/);
  await pressButton(page, "Half-year");
  await page.getByRole("switch").click();
  await captureScreen(page, "map-period");
  await pressButton(page, "Show on map");
  await pressButton(page, /Live/);
  await captureScreen(page, "map-folded");

  await pressButton(page, "Zoom in");
  await pressButton(page, "Zoom in");
  await captureScreen(page, "map-zoomed");
  await pressButton(page, "Show all of India");
  await getButton(page, /reports near (New )?Delhi/)
    .first()
    .click();
  await captureScreen(page, "map-cluster");

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByRole("alert").getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "map-offline");
});

test("map of a new brand", async ({ page, admin, consumerApi }) => {
  await stallApi(page, /^\/reports\/map$/);
  await openApp(page, admin, "/map");
  await expect(page.getByRole("heading", { name: "Zone map" })).toBeVisible();
  await captureScreen(page, "map-loading");

  await failApi(page, /^\/reports\/map$/);
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "map-error");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await pressButton(page, "Retry");
  await expect(page.getByText("No reports")).toBeVisible();
  await captureScreen(page, "map-empty");

  await postReport(consumerApi, { lat: 27.7172, lng: 85.324 });
  await page.reload();
  await page.getByRole("button", { name: /^Outside India/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "map-outside-india");
});
