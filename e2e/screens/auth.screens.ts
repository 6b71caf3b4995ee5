import {
  captureScreen,
  captureWhenVisible,
  createEmailAddress,
  createUser,
  disconnectApi,
  openApp,
  stallApi,
  test,
  waitForSignInLink,
} from "../support";
import { pressButton } from "../support/locators";

test("sign in", async ({ page }) => {
  await openApp(page, null);
  await captureWhenVisible(page, "Work email", "auth-sign-in");
  await pressButton(page, "Sign in");
  await captureWhenVisible(page, "Enter your work email.", "auth-sign-in-invalid");
  await page.getByLabel("Work email").fill(createEmailAddress("meera"));
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await pressButton(page, "Sign in");
  await captureWhenVisible(page, "don’t match", "auth-sign-in-refused");
  await stallApi(page, /^\/auth\/login$/);
  await pressButton(page, "Sign in");
  await captureScreen(page, "auth-sign-in-saving");
});

test("sign up", async ({ page }) => {
  const email = createEmailAddress("meera");
  await openApp(page, null);
  await page.getByLabel("Work email").fill(email);
  await pressButton(page, "Email me a sign-in link");
  await captureWhenVisible(page, "Check your email", "auth-link-sent");
  await pressButton(page, "Paste the link");
  await captureWhenVisible(page, "Paste your link", "auth-paste-link");
  await page.getByLabel("Sign-in link", { exact: true }).fill(await waitForSignInLink(email));
  await pressButton(page, "Continue");
  await page.getByLabel("Brand name").fill("केसरी हर्बल्स");
  await pressButton(page, "Personal care");
  await captureWhenVisible(page, "Create your brand", "auth-create-brand");
  await pressButton(page, "Create brand");
  await captureWhenVisible(page, "Set a password", "auth-set-password");
  await pressButton(page, "Not now");
  await captureWhenVisible(page, "Upload your first product file", "auth-tabs");
});

test("creating a brand", async ({ page }) => {
  await openApp(page, await createUser());
  await page.getByLabel("Brand name").fill("Kesari Herbals");
  await pressButton(page, "Personal care");
  await stallApi(page, /^\/brands$/);
  await pressButton(page, "Create brand");
  await captureScreen(page, "auth-create-brand-saving");
});

test("invitation", async ({ page, admin }) => {
  const invitee = await createUser(createEmailAddress("arjun"));
  await admin.api.post("/invitations", { data: { email: invitee.email, role: "analyst" } });
  await openApp(page, invitee);
  await captureWhenVisible(page, "You’re invited", "auth-invitation");
});

test("links", async ({ page, admin }) => {
  await openApp(page, null, "/auth/magic?token=spent");
  await captureWhenVisible(page, "This link didn’t work", "auth-link-spent");
  await openApp(page, admin, "/auth/magic?token=spent");
  await captureWhenVisible(page, "You’re already signed in", "auth-link-while-signed-in");
  await openApp(page, admin, "/no-such-screen");
  await captureWhenVisible(page, "This link leads nowhere", "auth-not-found");
  await stallApi(page, /redeem/);
  await openApp(page, null, "/auth/magic?token=slow");
  await captureWhenVisible(page, "This takes only a moment.", "auth-link-redeeming");
});

test("unreachable with no cache", async ({ page, admin }) => {
  await disconnectApi(page);
  await openApp(page, admin);
  await captureWhenVisible(page, "Couldn’t load your account", "auth-session-error");
});
