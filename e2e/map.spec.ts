import type { Locator, Page } from "@playwright/test";
import { riskColors } from "../apps/mobile/src/theme/colors";
import { expect, openApp, test } from "./support";
import { postReport } from "./support/alerts";
import { getButton } from "./support/locators";

type Point = { x: number; y: number };

const MUMBAI = { lat: 19.0728, lng: 72.8826 };
const PUNE = { lat: 18.5196, lng: 73.8553 };

async function getCentre(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error("The element is not visible.");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Dispatches one touch gesture; `getFrame` gives the touch points at a progress of 0 to 1. */
async function performTouch(page: Page, getFrame: (progress: number) => Point[]): Promise<void> {
  const stepCount = 20;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const type = step === 0 ? "touchStart" : "touchMove";
    const touchPoints = getFrame(step / stepCount);
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("acceptance 8: five reports in West this month tint it medium", async ({
  page,
  admin,
  consumerApi,
}) => {
  for (let index = 0; index < 5; index++) await postReport(consumerApi, MUMBAI);

  await openApp(page, admin);
  await getButton(page, "Menu").click();
  await getButton(page, "Zone map").click();

  await expect(getButton(page, "West, 5 reports, risk medium")).toBeVisible();
  await expect(page.getByTestId("outline-map").getByTestId("zone-West")).toHaveAttribute(
    "fill",
    new RegExp(`^${riskColors.medium}`),
  );
});

test("a new report appears on the open map, and its marker opens it", async ({
  page,
  admin,
  consumerApi,
}) => {
  await openApp(page, admin, "/map");
  await expect(page.getByText("No reports")).toBeVisible();

  const reportId = await postReport(consumerApi);

  await getButton(page, "Report in Bengaluru").tap();
  await expect(page).toHaveURL(new RegExp(`/alerts/${reportId}`));
});

test("a cluster splits, and reports at one point open as a list", async ({
  page,
  admin,
  consumerApi,
}) => {
  for (const location of [MUMBAI, MUMBAI, PUNE]) await postReport(consumerApi, location);
  await openApp(page, admin, "/map");

  await getButton(page, "3 reports near Mumbai").click();
  await expect(getButton(page, "Report in Pune")).toBeVisible();
  await getButton(page, "2 reports near Mumbai").click();

  await expect(page.getByText("Mumbai · West")).toHaveCount(2);
  await expect(page.getByText("Pune · West")).toHaveCount(0);
});

test("the map follows a drag and a pinch, and a tap opens a zone", async ({
  page,
  admin,
  consumerApi,
}) => {
  for (const location of [MUMBAI, MUMBAI, PUNE]) await postReport(consumerApi, location);
  await openApp(page, admin, "/map");
  const cluster = getButton(page, "3 reports near Mumbai");
  const start = await getCentre(cluster);

  await performTouch(page, (progress) => [{ x: start.x + 120 * progress, y: start.y }]);
  await expect.poll(async () => (await getCentre(cluster)).x).toBeGreaterThan(start.x + 80);

  const { x, y } = await getCentre(cluster);
  await performTouch(page, (progress) =>
    [-1, 1].map((side) => ({ x: x + side * 10 * 16 ** progress, y })),
  );
  await expect(getButton(page, "Report in Pune")).toBeVisible();

  const pune = await getCentre(getButton(page, "Report in Pune"));
  await page.touchscreen.tap(pune.x + 10, pune.y + 60);
  await expect(page.getByRole("heading", { name: "West zone" })).toBeVisible();
});
