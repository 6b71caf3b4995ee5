import { expect, getInstallation, openApp, test } from "./support";
import { postReport } from "./support/alerts";

test("the open app recovers by itself when a killed API returns", async ({
  page,
  admin,
  consumerApi,
}) => {
  const { processId } = getInstallation();
  await openApp(page, admin, "/alerts");
  await expect(page.getByText("No counterfeit reports")).toBeVisible();
  const offlineBanner = page.getByText("You’re offline").filter({ visible: true });

  process.kill(processId, "SIGUSR1");
  try {
    await page.getByRole("tab", { name: "Files" }).click();
    await expect(offlineBanner.first()).toBeVisible();
  } finally {
    process.kill(processId, "SIGUSR2");
    await expect(async () => expect(await admin.api.get("/health")).toBeOK()).toPass();
  }
  await postReport(consumerApi, { productSku: "KH-HO-200" });

  await expect(offlineBanner).toHaveCount(0);
  await page.getByRole("tab", { name: "Alerts" }).click();
  await expect(page.getByRole("button", { name: /^Unread, KH-HO-200/ })).toBeVisible();
});
