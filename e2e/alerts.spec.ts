import { expect, openApp, readJson, test } from "./support";
import { postReport, swipeRow } from "./support/alerts";

test("a report posted in Karnataka appears live as South and new", async ({
  page,
  admin,
  consumerApi,
}) => {
  await openApp(page, admin, "/alerts");
  await expect(page.getByText("No counterfeit reports")).toBeVisible();

  await postReport(consumerApi, { productSku: "KH-HO-200", state: "Karnataka" });

  const name = "Unread, KH-HO-200, Bengaluru · South, Now, New";
  await expect(page.getByRole("button", { name })).toBeVisible();
  await expect(page.getByRole("button", { name: "Unread · 1" })).toBeVisible();
});

test("opening an alert marks it read for that member alone", async ({
  page,
  admin,
  analyst,
  consumerApi,
}) => {
  const alertId = await postReport(consumerApi, { productSku: "KH-HO-200" });
  await openApp(page, analyst, "/alerts");

  await page.getByRole("button", { name: /^Unread, KH-HO-200/ }).click();
  await expect(page.getByText("“The cap has no seal.”")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: /^KH-HO-200/ })).toBeVisible();
  expect(await readJson(admin.api.get(`/alerts/${alertId}`))).toMatchObject({ read: false });
});

test("an admin changes an alert's status with a note", async ({ page, admin, consumerApi }) => {
  await postReport(consumerApi, { productSku: "KH-HO-200" });
  await openApp(page, admin, "/alerts");
  await page.getByRole("button", { name: /^Unread, KH-HO-200/ }).click();

  await page.getByRole("button", { name: "Investigate" }).click();
  await page.getByLabel("Note (optional)").fill("Test purchase booked");
  await page.getByRole("button", { name: "Mark as investigating" }).click();

  await expect(page.getByText("“Test purchase booked”")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: /^KH-HO-200.*Investigating$/ })).toBeVisible();
});

test("an admin dismisses an alert by swiping its row", async ({ page, admin, consumerApi }) => {
  await postReport(consumerApi, { productSku: "KH-HO-200" });
  await openApp(page, admin, "/alerts");

  await swipeRow(page, page.getByRole("button", { name: /^Unread, KH-HO-200/ }), "left");
  await page.getByRole("button", { name: "Dismiss", exact: true }).click();

  await expect(page.getByRole("button", { name: /^KH-HO-200.*Dismissed$/ })).toBeVisible();
});

test("an admin marks an alert read by swiping its row", async ({ page, admin, consumerApi }) => {
  await postReport(consumerApi, { productSku: "KH-HO-200" });
  await openApp(page, admin, "/alerts");

  await swipeRow(page, page.getByRole("button", { name: /^Unread, KH-HO-200/ }), "right");

  await expect(page.getByRole("button", { name: /^KH-HO-200/ })).toBeEnabled();
});
