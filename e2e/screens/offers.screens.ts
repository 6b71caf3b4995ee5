import {
  captureScreen,
  disconnectApi,
  expect,
  failApi,
  openApp,
  readJson,
  stallApi,
  test,
} from "../support";
import { confirmDialog, pressButton } from "../support/locators";
import { chooseImage, createOffer, fillOfferForm, pickDate } from "../support/offers";

test("offers of the demo brand", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/offers");
  await expect(page.getByText("Festive hair care week")).toBeVisible();
  await captureScreen(page, "offers-list");

  await pressButton(page, /Festive hair care week/);
  await captureScreen(page, "offers-detail-live");
  await pressButton(page, "Withdraw");
  await captureScreen(page, "offers-withdraw");
  // A tap on the backdrop.
  await page.mouse.click(1, 1);
  await pressButton(page, "Duplicate");
  await captureScreen(page, "offers-duplicate");
  await page.getByRole("button", { name: "Ends, date" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "offers-duplicate-image");
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await pressButton(page, "Draft · 1");
  await pressButton(page, /New parents’ starter kit/);
  await captureScreen(page, "offers-detail-draft");
});

test("offers while offline", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/offers");
  await expect(page.getByText("Festive hair care week")).toBeVisible();
  await disconnectApi(page);
  await pressButton(page, "Scheduled · 1");
  await page.getByRole("button", { name: "All", exact: true }).click();
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "offers-offline");
});

test("offers as an analyst", async ({ page, demo }) => {
  await openApp(page, demo.analyst, "/offers");
  await expect(page.getByText("Festive hair care week")).toBeVisible();
  await captureScreen(page, "offers-analyst");
});

test("offers before there are any", async ({ page, admin }) => {
  await stallApi(page, /^\/offers$/);
  await openApp(page, admin, "/offers");
  await expect(page.getByRole("heading", { name: "Offers" })).toBeVisible();
  await captureScreen(page, "offers-loading");

  await failApi(page, /^\/offers$/);
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "offers-error");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await pressButton(page, "Retry");
  await expect(page.getByText("No offers yet")).toBeVisible();
  await captureScreen(page, "offers-empty");
});

test("the offer form", async ({ page, admin }) => {
  await openApp(page, admin, "/offers/new");
  await expect(page.getByRole("textbox", { name: "Title" })).toBeVisible();
  await captureScreen(page, "offers-form");

  await fillOfferForm(page);
  await chooseImage(page, "LOOK.md");
  await pickDate(page, "Ends, date", "2024-01-14");
  await pressButton(page, "West");
  await captureScreen(page, "offers-form-errors");

  await pressButton(page, "Back");
  await captureScreen(page, "offers-discard");
  await pressButton(page, "Keep editing");
  await pickDate(page, "Ends, date", "2040-01-14");
  await pressButton(page, "Publish");
  await stallApi(page, /^\/offers$/);
  await confirmDialog(page, "Publish");
  await captureScreen(page, "offers-publishing");
});

test("offers with long text", async ({ page, admin }) => {
  const { id } = await createOffer(admin, {
    title: "சிறப்பு பொங்கல் சலுகை · मकर संक्रांति पर बालों की देखभाल",
    discountText: "Buy two and get the third free",
    description: "सभी साझेदार दुकानों पर आँवला तेल और रीठा शैम्पू पर छूट पाएँ। ".repeat(5),
    zones: ["North", "South", "East", "Central", "NorthEast"],
  });
  await readJson(admin.api.post(`/offers/${id}/publish`));
  await openApp(page, admin, "/offers");
  await expect(page.getByText("Buy two")).toBeVisible();
  await captureScreen(page, "offers-long");

  await pressButton(page, /Buy two/);
  await captureScreen(page, "offers-detail-long");
  await pressButton(page, "Back");
  await pressButton(page, "Expired");
  await captureScreen(page, "offers-no-results");
});
