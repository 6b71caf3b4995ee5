import { expect, openApp, readJson, test } from "./support";
import { postReport } from "./support/alerts";
import { CONSUMER, createConsumer, getBirthdayIn } from "./support/consumers";
import { confirmDialog, getButton } from "./support/locators";
import { createOffer, OFFER, pickDate } from "./support/offers";

test("acceptance 12: a consumer with a birthday in 10 days is an upcoming occasion", async ({
  page,
  admin,
}) => {
  const distant = { name: "Dev Rao", email: null, phone: null, birthday: getBirthdayIn(31) };
  await createConsumer(admin, distant);
  await openApp(page, admin);
  await page.getByRole("button", { name: /menu/i }).click();
  await page.getByRole("button", { name: /^Consumers/ }).click();
  await getButton(page, "Add consumer").click();
  await page.getByRole("textbox", { name: "Name" }).fill(CONSUMER.name);
  await pickDate(page, "Birthday", getBirthdayIn(10));
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: CONSUMER.name })).toBeVisible();
  await getButton(page, "Back").click();

  await getButton(page, "Upcoming occasions").click();

  await expect(page.getByRole("button", { name: distant.name })).toHaveCount(0);
  await expect(page.getByRole("button", { name: CONSUMER.name })).toContainText(
    "Birthday in 10 days",
  );
});

test("an admin finds, edits and deletes a consumer", async ({ page, admin }) => {
  await createConsumer(admin);
  await openApp(page, admin, "/consumers");
  await page.getByRole("searchbox").fill("98765 432");
  await page.getByRole("button", { name: CONSUMER.name }).click();

  await getButton(page, "Edit").click();
  await page.getByRole("button", { name: /^State/ }).click();
  await page.getByRole("button", { name: /^Assam/ }).click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Pune · North-East zone")).toBeVisible();

  await getButton(page, "Delete").click();
  await confirmDialog(page, "Delete");
  await expect(page.getByText("No results")).toBeVisible();
});

test("a duplicate phone leads to the existing record", async ({ page, admin }) => {
  await createConsumer(admin);
  await openApp(page, admin, "/consumers/new");
  await page.getByRole("textbox", { name: "Name" }).fill("A. Verma");
  await page.getByRole("textbox", { name: "Phone" }).fill("098765-43210");

  await getButton(page, "Save").click();
  await getButton(page, "Open their record").click();

  await expect(page.getByRole("heading", { name: CONSUMER.name })).toBeVisible();
});

test("a synced consumer shows their earlier report and is greeted with an offer", async ({
  page,
  admin,
  consumerApi,
}) => {
  await postReport(consumerApi, { consumerExternalId: "c1" });
  const data = { ...CONSUMER, birthday: getBirthdayIn(0) };
  const { id } = await readJson<{ id: string }>(
    consumerApi.put("/consumer-api/consumers/c1", { data }),
  );
  const offer = await createOffer(admin);
  await readJson(admin.api.post(`/offers/${offer.id}/publish`));
  await openApp(page, admin, `/consumers/${id}`);
  await expect(page.getByRole("button", { name: /Bengaluru/ })).toBeVisible();

  await getButton(page, "Greet").click();
  await page.getByRole("button", { name: /^Include a live offer/ }).click();
  await page.getByRole("button", { name: OFFER.title }).click();
  await getButton(page, "WhatsApp").click();

  const url = new URL(await page.evaluate<string>("window.parakhDev.openedUrls[0]"));
  expect(url.searchParams.get("phone")).toBe("919876543210");
  expect(url.searchParams.get("text")).toContain("Happy birthday from Kesari Herbals!");
  expect(url.searchParams.get("text")).toContain(OFFER.title);
});
