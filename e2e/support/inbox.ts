import { expect } from "@playwright/test";
import { getInstallation } from "./installation";

export type Email = {
  id: string;
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
  attachments: { filename: string; generatedFileName: string; contentType: string }[];
};

async function findEmail(recipient: string, subject: RegExp): Promise<Email | undefined> {
  const response = await fetch(`${getInstallation().inboxUrl}/api/email`);
  const emails: Email[] = await response.json();
  return emails.findLast(
    (email) => email.to.some(({ address }) => address === recipient) && subject.test(email.subject),
  );
}

/** Returns the newest email to `recipient` whose subject matches. */
export async function waitForEmail(recipient: string, subject = /./): Promise<Email> {
  let email: Email | undefined;
  await expect(async () => {
    email = await findEmail(recipient, subject);
    expect(email, `an email to ${recipient}`).toBeDefined();
  }).toPass({ timeout: 30_000, intervals: [100] });
  return email as Email;
}

export async function waitForSignInLink(recipient: string): Promise<string> {
  const { text } = await waitForEmail(recipient, /sign-in link/);
  return text.match(/http\S+#token=\S+/)?.[0] ?? "";
}

export async function readAttachment(email: Email): Promise<Buffer> {
  const name = encodeURIComponent(email.attachments[0]?.generatedFileName ?? "");
  const url = `${getInstallation().inboxUrl}/api/email/${email.id}/attachment/${name}`;
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}
