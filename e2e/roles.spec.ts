import { expect, openApp, test } from "./support";
import { CONSUMER, createConsumer } from "./support/consumers";
import { importFile, readWorkbook } from "./support/files";
import { createOffer, OFFER } from "./support/offers";

const WRITE_CONTROL =
  /^(Upload|Replace|New offer|Publish|Duplicate|Add|Edit|Delete|Invite|Create|Revoke)/;

test("acceptance 11: an analyst has no Upload, Publish or edit control", async ({
  page,
  admin,
  analyst,
}) => {
  const file = await importFile(admin, readWorkbook("valid-100-rows.xlsx", "Sales.xlsx"));
  const offer = await createOffer(admin);
  const consumer = await createConsumer(admin);
  const textsByRoute = {
    "/files": file.fileName,
    [`/files/${file.id}`]: "Rows loaded",
    "/offers": OFFER.title,
    [`/offers/${offer.id}`]: OFFER.description,
    "/consumers": CONSUMER.name,
    [`/consumers/${consumer.id}`]: CONSUMER.email,
    "/settings/team": admin.email,
    "/settings/api-keys": "No API keys yet",
  };

  for (const [route, text] of Object.entries(textsByRoute)) {
    await test.step(route, async () => {
      const controls = page.getByRole("button", { name: WRITE_CONTROL });
      await openApp(page, admin, route);
      await expect(controls.first()).toBeVisible();

      await openApp(page, analyst, route);
      await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
      await expect(controls).toHaveCount(0);
    });
  }

  await openApp(page, analyst, `/files/${file.id}`);
  await page.getByRole("button", { name: "More actions" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await expect(page.getByRole("button", { name: WRITE_CONTROL })).toHaveCount(0);
});

test("acceptance 11: an analyst's direct API calls are refused", async ({
  admin,
  analyst: { api },
}) => {
  const offer = await createOffer(admin);
  const consumerPath = `/consumers/${(await createConsumer(admin)).id}`;

  const responses = await Promise.all([
    api.post("/files", { multipart: { file: readWorkbook("valid-100-rows.xlsx") } }),
    api.post(`/offers/${offer.id}/publish`),
    api.post("/consumers", { data: { name: "Dev Rao" } }),
    api.patch(consumerPath, { data: { name: "Dev Rao" } }),
    api.delete(consumerPath),
  ]);

  expect(responses.map((response) => response.status())).toEqual([403, 403, 403, 403, 403]);
});

test("an analyst's link to a form opens the Dashboard instead", async ({
  page,
  admin,
  analyst,
}) => {
  const routes = [
    "/offers/new",
    `/offers/${(await createOffer(admin)).id}/edit`,
    "/consumers/new",
    `/consumers/${(await createConsumer(admin)).id}/edit`,
    "/settings/brand",
    "/settings/invite",
    "/settings/api-keys/new",
  ];

  for (const route of routes) {
    await test.step(route, async () => {
      await openApp(page, analyst, route);

      await expect(page).toHaveURL((url) => url.pathname === "/");
      await expect(page.getByRole("textbox")).toHaveCount(0);
    });
  }
});
