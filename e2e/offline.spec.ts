import { disconnectApi, expect, getInstallation, interceptApi, openApp, test } from "./support";
import { CONSUMER, createConsumer } from "./support/consumers";
import { importFile, readWorkbook } from "./support/files";
import { getButton } from "./support/locators";
import { createOffer, OFFER } from "./support/offers";

test("opened screens stay readable after an offline restart, with writes disabled", async ({
  page,
  admin,
}) => {
  const file = await importFile(admin, readWorkbook("valid-100-rows.xlsx", "Sales.xlsx"));
  const offer = await createOffer(admin);
  const consumer = await createConsumer(admin);
  await admin.api.post("/api-keys", { data: { name: "Production" } });
  const screens = [
    { route: "/files", text: file.fileName, controls: ["Upload"] },
    { route: "/offers", text: OFFER.title, controls: ["New offer"] },
    { route: `/offers/${offer.id}`, text: OFFER.description, controls: ["Publish", "Edit"] },
    { route: "/consumers", text: CONSUMER.name, controls: ["Add consumer"] },
    { route: `/consumers/${consumer.id}`, text: CONSUMER.email, controls: ["Edit", "Delete"] },
    { route: "/settings", text: admin.email, controls: ["Set a password", "Delete account"] },
    { route: "/settings/team", text: admin.email, controls: ["Invite a teammate"] },
    { route: "/settings/api-keys", text: "Production", controls: ["Create a key"] },
  ];
  const getVisibleText = (text: string) => page.getByText(text).filter({ visible: true });
  await openApp(page, admin);
  for (const { route, text } of screens) {
    await page.goto(getInstallation().appUrl + route);
    await expect(getVisibleText(text)).toBeVisible();
  }

  await disconnectApi(page);

  for (const { route, text, controls } of screens) {
    await test.step(route, async () => {
      await page.goto(getInstallation().appUrl + route);
      await expect(getVisibleText("You’re offline").last()).toBeVisible();
      await expect(getVisibleText(text)).toBeVisible();
      for (const name of controls) await expect(getButton(page, name)).toBeDisabled();
    });
  }
});

test("a form keeps its input while offline and saves on reconnection", async ({ page, admin }) => {
  await openApp(page, admin, "/consumers/new");
  await page.getByRole("textbox", { name: "Name" }).fill(CONSUMER.name);
  // The connection drops during the save. Any sooner, and a refetch could disable Save first.
  let isDisconnected = false;
  await interceptApi(page, /./, (route, request) => {
    isDisconnected ||= request.method() === "POST";
    return isDisconnected ? route.abort() : route.fallback();
  });
  await getButton(page, "Save").click();
  await expect(page.getByText("You’re offline").last()).toBeVisible();
  await expect(getButton(page, "Save")).toBeDisabled();

  await page.unrouteAll();
  await getButton(page, "Save").click({ timeout: 60_000 });

  await expect(page.getByRole("heading", { name: CONSUMER.name })).toBeVisible();
});

test("an offer's image loads on reconnection and then stays offline", async ({ page, demo }) => {
  const loadedImages = page.locator("img[src^='blob:']").filter({ visible: true });
  await interceptApi(page, /^\/offer-images/, (route) => route.abort());
  await openApp(page, demo.admin, "/offers");
  const offerCard = page.getByRole("button", { name: "Festive hair care week" });
  await expect(offerCard).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You’re offline").last()).toBeVisible();

  // Playwright disables the browser's cache while any route is set.
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(offerCard.locator(loadedImages)).toHaveCount(1);
  await offerCard.click();
  await expect(page.getByText("Consumers can see this now")).toBeVisible();
  await getButton(page, "Back").click();

  await page.context().setOffline(true);
  await offerCard.click();
  await expect(page.getByText("Consumers can see this now")).toBeVisible();
  await expect(loadedImages).toHaveCount(1);
});
