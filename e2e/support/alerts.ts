import { randomUUID } from "node:crypto";
import type { APIRequestContext, Locator, Page } from "@playwright/test";
import { readJson } from "./accounts";

/** Posts a report as the consumer service, by default in Bengaluru. Returns its id. */
export async function postReport(
  consumerApi: APIRequestContext,
  overrides: Record<string, unknown> = {},
): Promise<string> {
  const data = {
    externalId: randomUUID(),
    lat: 12.9716,
    lng: 77.5946,
    description: "The cap has no seal.",
    ...overrides,
  };
  const receipt = await readJson<{ id: string }>(
    consumerApi.post("/consumer-api/reports", { data }),
  );
  return receipt.id;
}

export async function swipeRowLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("The row is not visible.");
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 10, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 10, y, { steps: 12 });
  await page.mouse.up();
}
