import { captureScreen, disconnectApi, expect, failApi, openApp, stallApi, test } from "../support";
import { getButton } from "../support/locators";

test("settings of an admin", async ({ page, admin, analyst }) => {
  const data = { email: "rajalakshmi.venkataraman@example.com", role: "admin" };
  await admin.api.post("/invitations", { data });
  await openApp(page, admin, "/settings");
  await expect(page.getByText(admin.email)).toBeVisible();
  await captureScreen(page, "settings");

  const buttonsByScreen = {
    brand: "Edit brand profile",
    password: "Set a password",
    about: "About Parakh",
    "delete-last-admin": "Delete account",
  };
  for (const [screenName, name] of Object.entries(buttonsByScreen)) {
    await page.getByRole("button", { name }).click();
    await captureScreen(page, `settings-${screenName}`);
    await getButton(page, "Back").click();
  }

  await page.getByRole("button", { name: /^Team/ }).click();
  await captureScreen(page, "settings-team");
  await page.getByRole("button", { name: analyst.email }).click();
  await captureScreen(page, "settings-team-actions");
  await getButton(page, "Remove from team").click();
  await captureScreen(page, "settings-team-remove");
  await getButton(page, "Cancel").click();
  await getButton(page, "Invite a teammate").click();
  await page.getByLabel("Their work email").fill(analyst.email);
  await getButton(page, "Send invitation").click();
  await captureScreen(page, "settings-invite");
});

test("API keys", async ({ page, admin }) => {
  await openApp(page, admin, "/settings/api-keys");
  await expect(page.getByText("No API keys yet")).toBeVisible();
  await captureScreen(page, "settings-keys-empty");
  await getButton(page, "Create a key").click();
  await page.getByLabel("Key name").fill("Consumer app, production");
  await getButton(page, "Create key").click();
  await captureScreen(page, "settings-keys-created");
  await getButton(page, "Done").click();
  await captureScreen(page, "settings-keys");
});

test("account deletion by a sole member", async ({ page, admin }) => {
  await openApp(page, admin, "/settings/delete-account");
  await expect(page.getByText("Your brand is erased too")).toBeVisible();
  await captureScreen(page, "settings-delete");
  await getButton(page, "Delete my account").click();
  await captureScreen(page, "settings-delete-confirmation");
});

test("settings of an analyst, while loading, failing and offline", async ({ page, analyst }) => {
  await openApp(page, analyst, "/settings");
  await stallApi(page, /^\/members$/);
  await page.getByRole("button", { name: /^Team/ }).click();
  await captureScreen(page, "settings-team-loading");
  await getButton(page, "Back").click();
  await failApi(page, /^\/api-keys/);
  await page.getByRole("button", { name: /^API keys/ }).click();
  await captureScreen(page, "settings-keys-error");
  await getButton(page, "Back").click();

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText("This is a copy").last()).toBeVisible();
  await captureScreen(page, "settings-analyst-offline");
});
