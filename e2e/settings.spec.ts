import type { Page } from "@playwright/test";
import { createUser, expect, getInstallation, openApp, test, waitForEmail } from "./support";
import { confirmDialog, getButton } from "./support/locators";

async function runTeamAction(page: Page, email: string, action: string, confirmLabel = action) {
  await page.getByRole("button", { name: email }).click();
  await getButton(page, action).click();
  await expect(getButton(page, "Cancel")).toBeVisible();
  await confirmDialog(page, confirmLabel);
}

test("a teammate is invited, accepts, is promoted and is removed", async ({
  page,
  browser,
  admin,
}) => {
  const invitee = await createUser();
  const inviteePage = await browser.newPage();
  const inviteeRow = page.getByRole("button", { name: invitee.email });
  await openApp(page, admin, "/settings/team");

  await getButton(page, "Invite a teammate").click();
  await page.getByLabel("Their work email").fill(invitee.email);
  await getButton(page, "Send invitation").click();
  await expect(inviteeRow).toContainText("Analyst · Expires in 7 days");
  await waitForEmail(invitee.email, /Join Kesari Herbals/);

  await openApp(inviteePage, invitee);
  await getButton(inviteePage, "Accept invitation from Kesari Herbals").click();
  await expect(page.getByText("Analyst · Joined")).toBeVisible();
  await openApp(inviteePage, invitee, "/consumers");
  await expect(inviteePage.getByText("No consumers yet")).toBeVisible();

  await runTeamAction(page, invitee.email, "Make admin");
  await expect(inviteeRow).toContainText("Admin");
  await expect(getButton(inviteePage, "Add consumer")).toBeVisible();

  await runTeamAction(page, invitee.email, "Remove from team", "Remove");
  await expect(page.getByText("Member removed")).toBeVisible();
  await expect(inviteeRow).toHaveCount(0);
  await expect(getButton(inviteePage, "Sign in")).toBeVisible();
  await inviteePage.close();
});

test("the last admin cannot leave", async ({ page, admin }) => {
  await openApp(page, admin, "/settings/team");

  await runTeamAction(page, admin.email, "Leave the team", "Leave");

  await expect(page.getByText("A brand needs at least one admin.")).toBeVisible();
});

test("an API key is shown once, records its use and stops when revoked", async ({
  page,
  admin,
  request,
}) => {
  await openApp(page, admin, "/settings/api-keys");
  await getButton(page, "Create a key").click();
  await page.getByLabel("Key name").fill("Production");
  await getButton(page, "Create key").click();
  await getButton(page, "Copy key").click();
  const key = await page.evaluate<string>("window.parakhDev.copiedTexts[0]");
  const getFeed = () =>
    request.get(`${getInstallation().apiUrl}/consumer-api/offers`, {
      headers: { "X-API-Key": key },
    });

  await expect(await getFeed()).toBeOK();
  await getButton(page, "Done").click();
  await page.reload();
  await expect(page.getByText("Last used just now")).toBeVisible();
  expect(await page.evaluate("JSON.stringify(localStorage)")).not.toContain(key);

  await getButton(page, "Revoke Production").click();
  await confirmDialog(page, "Revoke");
  await expect(page.getByText("No API keys yet")).toBeVisible();
  expect((await getFeed()).status()).toBe(401);
});

test("a sole member deletes the account by typing the brand's name", async ({ page, admin }) => {
  await openApp(page, admin, "/settings");
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();

  await page.getByLabel("Type Kesari Herbals to confirm").fill("Kesari Herbals");
  await confirmDialog(page, "Delete");

  await expect(getButton(page, "Sign in")).toBeVisible();
  expect((await admin.api.get("/auth/session")).status()).toBe(401);
});
