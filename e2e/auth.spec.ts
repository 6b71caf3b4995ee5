import type { Page } from "@playwright/test";
import {
  type Account,
  createEmailAddress,
  createUser,
  disconnectApi,
  expect,
  openApp,
  readJson,
  test,
  waitForSignInLink,
} from "./support";
import { followLink } from "./support/links";
import { confirmDialog, getButton } from "./support/locators";

const PASSWORD = "neem and tulsi";

const getDashboardTab = (page: Page) => page.getByRole("tab", { name: "Dashboard" });
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function setPassword(account: Account) {
  await expect(
    await account.api.put("/auth/password", { data: { newPassword: PASSWORD } }),
  ).toBeOK();
}

async function submitPassword(page: Page, email: string, password: string) {
  await page.getByLabel("Work email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await getButton(page, "Sign in").click();
}

async function requestLink(page: Page, email: string): Promise<string> {
  await openApp(page, null);
  await page.getByLabel("Work email").fill(email);
  await getButton(page, "Email me a sign-in link").click();
  await expect(page.getByText("Check your email")).toBeVisible();
  return waitForSignInLink(email);
}

test("a new user signs up by link, creates a brand and sets a password", async ({ page }) => {
  const email = createEmailAddress();
  await followLink(page, await requestLink(page, email));

  await page.getByLabel("Brand name").fill("Kesari Herbals");
  await getButton(page, "Personal care").click();
  await getButton(page, "Create brand").click();
  await page.getByLabel("New password", { exact: true }).fill(PASSWORD);
  await getButton(page, "Save password").click();
  await expect(getDashboardTab(page)).toBeVisible();

  await openApp(page, null);
  await submitPassword(page, email, PASSWORD);
  await expect(getDashboardTab(page)).toBeVisible();
});

test("a pasted link signs the user in", async ({ page }) => {
  const link = await requestLink(page, createEmailAddress());

  await getButton(page, "Paste the link").click();
  await page.getByLabel("Sign-in link", { exact: true }).fill(link);
  await getButton(page, "Continue").click();

  await expect(page.getByText("Create your brand")).toBeVisible();
});

test("a spent link says so and leads back to Sign in", async ({ page }) => {
  const link = await requestLink(page, createEmailAddress());
  await followLink(page, link);
  await getButton(page, "Sign out").click();

  await followLink(page, link);

  await expect(page.getByText("This link has expired or was already used.")).toBeVisible();
  await getButton(page, "Back to sign in").click();
  await expect(page.getByLabel("Work email")).toBeVisible();
});

test("a link opened while signed in switches account only on request", async ({ page, admin }) => {
  const email = createEmailAddress();
  const link = await requestLink(page, email);
  await openApp(page, admin);
  await followLink(page, link);

  await getButton(page, "Use this link").click();

  await expect(page.getByText(`Ask its admin to invite ${email}`)).toBeVisible();
  expect(await readStorage(page)).not.toContain(admin.email);
});

test("a wrong password is explained and the email is kept", async ({ page, admin }) => {
  await setPassword(admin);
  await openApp(page, null);

  await submitPassword(page, admin.email, "not the password");

  await expect(page.getByText("That email and password don’t match.")).toBeVisible();
  await expect(page.getByLabel("Work email")).toHaveValue(admin.email);
});

test("an unreachable server is explained at sign-in", async ({ page }) => {
  await openApp(page, null);
  await disconnectApi(page);

  await submitPassword(page, createEmailAddress(), PASSWORD);

  await expect(page.getByText("Parakh can’t be reached.")).toBeVisible();
});

test("an invitee joins the brand by accepting", async ({ page, admin }) => {
  const invitee = await createUser();
  const data = { email: invitee.email, role: "analyst" };
  await readJson(admin.api.post("/invitations", { data }));
  await openApp(page, invitee);

  await getButton(page, "Accept invitation from Kesari Herbals").click();

  await expect(getDashboardTab(page)).toBeVisible();
});

test("a session ended elsewhere returns to Sign in and erases the cache", async ({
  page,
  admin,
}) => {
  await openApp(page, admin);
  await expect.poll(() => readStorage(page)).toContain(admin.email);

  await admin.api.post("/auth/logout");

  await expect(page.getByText("Your session has ended. Sign in again.")).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/parakh\.cache|sessionToken/);
});

test("a sign-out made offline ends the server's session after a restart", async ({
  page,
  admin,
}) => {
  await openApp(page, admin, "/settings");
  await expect(getButton(page, "Sign out")).toBeVisible();
  await disconnectApi(page);
  await getButton(page, "Sign out").click();
  await confirmDialog(page, "Sign out");
  await expect(page.getByLabel("Work email")).toBeVisible();
  await page.reload();
  await expect(await admin.api.get("/auth/session")).toBeOK();

  await page.unrouteAll();

  await expect.poll(async () => (await admin.api.get("/auth/session")).status()).toBe(401);
  await expect.poll(() => readStorage(page)).not.toContain(admin.token);
});

test("the app starts offline from its cache and recovers by itself", async ({ page, admin }) => {
  await openApp(page, admin);
  await expect.poll(() => readStorage(page)).toContain("getDashboard");
  await disconnectApi(page);

  await page.reload();

  await expect(page.getByText(/You’re offline. This is a copy from/)).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText(/You’re offline/)).toBeHidden();
});
