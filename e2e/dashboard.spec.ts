import { expect, openApp, test } from "./support";
import { postReport } from "./support/alerts";

test("acceptance 1: a new brand's Dashboard reads 0 and prompts an upload", async ({
  page,
  admin,
}) => {
  await openApp(page, admin);

  await expect(page.getByText("Upload your first product file")).toBeVisible();
  for (const name of [/^0 counterfeit reports/, /^Unread alerts, 0/, /^Active offers, 0/]) {
    await expect(page.getByRole("button", { name }).getByText("0", { exact: true })).toBeVisible();
  }
});

test("a new report reaches the Dashboard, whose tile opens the counterfeit report", async ({
  page,
  admin,
  consumerApi,
}) => {
  await openApp(page, admin);
  await expect(page.getByRole("button", { name: /^Unread alerts, 0/ })).toBeVisible();

  await postReport(consumerApi);

  await expect(page.getByRole("button", { name: /^Unread alerts, 1/ })).toBeVisible();
  await page.getByRole("button", { name: /^1 counterfeit report/ }).click();
  await expect(page.getByRole("tab", { name: "Counterfeit", selected: true })).toBeVisible();
});
