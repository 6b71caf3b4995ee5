import type { Page } from "@playwright/test";
import { type Account, expect, openApp, readJson, test, waitForEmail } from "./support";
import { postReport, REPORT_DESCRIPTION } from "./support/alerts";
import { followLink } from "./support/links";

async function readPushToken({ api }: Account): Promise<string | null> {
  const session = await readJson<{ member: { pushToken: string | null } }>(
    api.get("/auth/session"),
  );
  return session.member.pushToken;
}

async function openRegisteredApp(page: Page, account: Account) {
  await openApp(page, account);
  await expect.poll(() => readPushToken(account)).not.toBeNull();
}

function setDevOverride(page: Page, name: string, value: string) {
  return page.addInitScript((entries) => Object.assign(localStorage, entries), {
    [`parakh.dev.${name}`]: value,
  });
}

function startAppByTap(page: Page, reportId: string) {
  const payload = { title: "", message: "", data: { body: { reportId } } };
  return setDevOverride(page, "launchPayload", JSON.stringify(payload));
}

test("acceptance 7: a report in Karnataka arrives by push, and a tap opens it as South and new", async ({
  page,
  admin,
  consumerApi,
}) => {
  await openRegisteredApp(page, admin);

  const reportId = await postReport(consumerApi);
  await expect
    .poll(() => page.evaluate("parakhDev.push.receivedMessages"))
    .toMatchObject([
      { title: "Counterfeit reported in Bengaluru", target: { type: "alert", id: reportId } },
    ]);
  await page.evaluate("parakhDev.push.tapLastMessage()");

  await expect(page.getByText(REPORT_DESCRIPTION)).toBeVisible();
  await expect(page.getByText(/South zone/)).toBeVisible();
  await expect(page.getByText("New", { exact: true })).toBeVisible();
});

test("an open app shows a banner that opens the report", async ({ page, admin, consumerApi }) => {
  await openRegisteredApp(page, admin);

  await postReport(consumerApi);
  await page.getByText("New counterfeit report", { exact: true }).click();

  await expect(page.getByText(REPORT_DESCRIPTION)).toBeVisible();
});

test("a new report raises the Alerts tab's badge", async ({ page, admin, consumerApi }) => {
  await openRegisteredApp(page, admin);

  await postReport(consumerApi);

  await expect(page.getByRole("tab", { name: "Alerts, 1 unread" })).toBeVisible();
});

test("a tap that starts the app opens the report above the tabs", async ({
  page,
  admin,
  consumerApi,
}) => {
  await startAppByTap(page, await postReport(consumerApi));

  await openApp(page, admin);

  await expect(page.getByText(REPORT_DESCRIPTION)).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("tab", { name: "Dashboard" })).toBeVisible();
});

test("a tap while signed out opens the report after sign-in", async ({
  page,
  admin,
  consumerApi,
}) => {
  const password = "neem and tulsi";
  await admin.api.put("/auth/password", { data: { newPassword: password } });
  await startAppByTap(page, await postReport(consumerApi));
  await openApp(page, null);

  await page.getByLabel("Work email").fill(admin.email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect(page.getByText(REPORT_DESCRIPTION)).toBeVisible();
});

test("with permission denied, Alerts shows the prompt and the member is emailed", async ({
  page,
  admin,
  consumerApi,
}) => {
  await setDevOverride(page, "pushPermission", "denied");
  await openApp(page, admin, "/alerts");
  await expect(page.getByText("Notifications are off on this phone")).toBeVisible();

  await postReport(consumerApi);

  const email = await waitForEmail(admin.email, /Counterfeit reported in Bengaluru/);
  expect(email.text).toContain("Karnataka · South");
});

test("an email's button opens its report", async ({ page, admin, consumerApi }) => {
  await postReport(consumerApi);
  const email = await waitForEmail(admin.email, /Counterfeit reported in Bengaluru/);
  await openApp(page, admin);

  await followLink(page, email.text.match(/Open the report: (\S+)/)?.[1] ?? "");

  await expect(page.getByText(REPORT_DESCRIPTION)).toBeVisible();
});
