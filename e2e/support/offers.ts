import path from "node:path";
import type { Page } from "@playwright/test";
import { ROOT_DIRECTORY } from "../../dev/scripts/environment";
import { type Account, readJson } from "./accounts";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export const OFFER = {
  title: "Sankranti hair care week",
  discountText: "20% off",
  description: "Save on Amla Hair Oil and Reetha Shampoo at every partner store.",
};

/** Creates a draft that runs for the coming week. */
export function createOffer(admin: Account, overrides: object = {}): Promise<{ id: string }> {
  const dates = { startsAt: new Date(), endsAt: new Date(Date.now() + WEEK_MS) };
  return readJson(admin.api.post("/offers", { data: { ...OFFER, ...dates, ...overrides } }));
}

export async function fillOfferForm(page: Page): Promise<void> {
  await page.getByRole("textbox", { name: "Title" }).fill(OFFER.title);
  await page.getByRole("textbox", { name: "Discount" }).fill(OFFER.discountText);
  await page.getByRole("textbox", { name: "Description" }).fill(OFFER.description);
}

/** `filePath` is relative to the repository. */
export async function chooseImage(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add an image" }).click();
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, filePath));
}

export async function pickDate(page: Page, fieldName: string, value: string): Promise<void> {
  await page.getByRole("button", { name: fieldName }).click();
  await page.getByTestId("date-picker-input").fill(value);
  await page.getByRole("button", { name: "Done" }).click();
}
