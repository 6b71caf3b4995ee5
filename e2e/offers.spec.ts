import type { APIRequestContext, Page } from "@playwright/test";
import { expect, interceptApi, openApp, readJson, test } from "./support";
import { confirmDialog } from "./support/locators";
import { chooseImage, createOffer, fillOfferForm, OFFER, pickDate } from "./support/offers";

type FeedOffer = { title: string; imageUrl: string; startsAt: string };

async function listFeed(consumerApi: APIRequestContext, state?: string): Promise<FeedOffer[]> {
  const response = consumerApi.get("/consumer-api/offers", { params: state ? { state } : {} });
  return (await readJson<{ items: FeedOffer[] }>(response)).items;
}

async function pressAndConfirm(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name }).click();
  await confirmDialog(page, name);
}

test("acceptance 10: an offer with a past start goes live, and withdrawing hides it", async ({
  page,
  admin,
  consumerApi,
}) => {
  await openApp(page, admin, "/offers");
  await page.getByRole("button", { name: "New offer" }).click();
  await fillOfferForm(page);
  await pickDate(page, "Starts, date", "2024-01-14");
  await pickDate(page, "Starts, time", "09:00");
  await pressAndConfirm(page, "Publish");

  await expect(page.getByText("Consumers can see this now")).toBeVisible();
  expect(await listFeed(consumerApi)).toMatchObject([
    { title: OFFER.title, status: "live", startsAt: "2024-01-14T03:30:00Z" },
  ]);

  await pressAndConfirm(page, "Withdraw");

  await expect(page.getByText("Consumers no longer see this")).toBeVisible();
  expect(await listFeed(consumerApi)).toEqual([]);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: OFFER.title })).toContainText("Withdrawn");
});

for (const pathPattern of [/^\/offers$/, /\/publish$/]) {
  test(`a lost response to POST ${pathPattern} publishes one offer`, async ({ page, admin }) => {
    await openApp(page, admin, "/offers/new");
    await fillOfferForm(page);
    let isResponseLost = false;
    await interceptApi(page, pathPattern, async (route, request) => {
      if (isResponseLost || request.method() !== "POST") return route.continue();
      isResponseLost = true;
      await route.fetch();
      await route.abort();
    });

    await pressAndConfirm(page, "Publish");

    await expect(page.getByText("Consumers can see this now")).toBeVisible();
    expect(isResponseLost).toBe(true);
    expect(await readJson(admin.api.get("/offers"))).toMatchObject({ items: [{ status: "live" }] });
  });
}

test("an offer with an image reaches only its zone", async ({
  page,
  admin,
  consumerApi,
  request,
}) => {
  await openApp(page, admin, "/offers/new");
  await fillOfferForm(page);
  await chooseImage(page, "apps/mobile/assets/icon.png");
  await expect(page.getByRole("button", { name: "Change image" })).toBeVisible();
  await page.getByRole("button", { name: "South" }).click();
  await pressAndConfirm(page, "Publish");
  await expect(page.getByText("Consumers can see this now")).toBeVisible();

  const [offer] = await listFeed(consumerApi, "Karnataka");

  await expect(await request.get(String(offer?.imageUrl))).toBeOK();
  expect(await listFeed(consumerApi, "Punjab")).toEqual([]);
});

test("a scheduled offer turns live on screen at its start", async ({ page, admin }) => {
  await openApp(page, admin, "/offers");
  await expect(page.getByText("No offers yet")).toBeVisible();
  const { id } = await createOffer(admin, { startsAt: new Date(Date.now() + 5000) });

  await readJson(admin.api.post(`/offers/${id}/publish`));

  await expect(page.getByRole("button", { name: OFFER.title })).toContainText("Live");
});

test("an analyst can read an offer but not publish it", async ({ page, admin, analyst }) => {
  const { id } = await createOffer(admin);

  await openApp(page, analyst, `/offers/${id}`);

  await expect(page.getByText(OFFER.description)).toBeVisible();
  await expect(page.getByRole("button", { name: /Publish|Edit|Delete|Duplicate/ })).toHaveCount(0);
  expect((await analyst.api.post(`/offers/${id}/publish`)).status()).toBe(403);
});
