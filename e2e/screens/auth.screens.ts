import type { Page } from "@playwright/test";
import {
  captureScreen,
  createEmailAddress,
  createUser,
  disconnectApi,
  expect,
  openApp,
  stallApi,
  test,
  waitForSignInLink,
} from "../support";
import { getButton } from "../support/locators";

const pressButton = (page: Page, name: string) => getButton(page, name).click();

async function captureWithText(page: Page, name: string, text: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, `auth-${name}`);
}

test("sign in", async ({ page }) => {
  await openApp(page, null);
  await captureWithText(page, "sign-in", "Work email");
  await pressButton(page, "Sign in");
  await captureWithText(page, "sign-in-invalid", "Enter your work email.");
  await page.getByLabel("Work email").fill(createEmailAddress("meera"));
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await pressButton(page, "Sign in");
  await captureWithText(page, "sign-in-refused", "don’t match");
});

test("sign up", async ({ page }) => {
  const email = createEmailAddress("meera");
  await openApp(page, null);
  await page.getByLabel("Work email").fill(email);
  await pressButton(page, "Email me a sign-in link");
  await captureWithText(page, "link-sent", "Check your email");
  await pressButton(page, "Paste the link");
  await captureWithText(page, "paste-link", "Paste your link");
  await page.getByLabel("Sign-in link", { exact: true }).fill(await waitForSignInLink(email));
  await pressButton(page, "Continue");
  await page.getByLabel("Brand name").fill("केसरी हर्बल्स");
  await pressButton(page, "Personal care");
  await captureWithText(page, "create-brand", "Create your brand");
  await pressButton(page, "Create brand");
  await captureWithText(page, "set-password", "Set a password");
  await pressButton(page, "Not now");
  await captureWithText(page, "tabs", "Upload your first product file");
});

test("invitation", async ({ page, admin }) => {
  const invitee = await createUser(createEmailAddress("arjun"));
  await admin.api.post("/invitations", { data: { email: invitee.email, role: "analyst" } });
  await openApp(page, invitee);
  await captureWithText(page, "invitation", "You’re invited");
});

test("links", async ({ page, admin }) => {
  await openApp(page, null, "/auth/magic?token=spent");
  await captureWithText(page, "link-spent", "This link didn’t work");
  await openApp(page, admin, "/auth/magic?token=spent");
  await captureWithText(page, "link-while-signed-in", "You’re already signed in");
  await openApp(page, admin, "/no-such-screen");
  await captureWithText(page, "not-found", "This link leads nowhere");
  await stallApi(page, /redeem/);
  await openApp(page, null, "/auth/magic?token=slow");
  await captureWithText(page, "link-redeeming", "This takes only a moment.");
});

test("unreachable with no cache", async ({ page, admin }) => {
  await disconnectApi(page);
  await openApp(page, admin);
  await captureWithText(page, "session-error", "Couldn’t load your account");
});
