import { randomUUID } from "node:crypto";
import type { APIRequestContext, Locator, Page } from "@playwright/test";
import { readJson } from "./accounts";

export const REPORT_DESCRIPTION = "The cap has no seal.";

/** Posts a report as the consumer service, by default in Bengaluru. Returns its id. */
export async function postReport(
  consumerApi: APIRequestContext,
  overrides: Record<string, unknown> = {},
): Promise<string> {
  const data = {
    externalId: randomUUID(),
    lat: 12.9716,
    lng: 77.5946,
    description: REPORT_DESCRIPTION,
    ...overrides,
  };
  const receipt = await readJson<{ id: string }>(
    consumerApi.post("/consumer-api/reports", { data }),
  );
  return receipt.id;
}

export async function swipeRow(
  page: Page,
  row: Locator,
  direction: "left" | "right",
): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("The row is not visible.");
  const y = box.y + box.height / 2;
  const [left, right] = [box.x + 10, box.x + box.width - 10];
  await page.mouse.move(direction === "left" ? right : left, y);
  await page.mouse.down();
  await page.mouse.move(direction === "left" ? left : right, y, { steps: 12 });
  await page.mouse.up();
}
