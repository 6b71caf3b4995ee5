/** Starts an SMTP server, with a web page that shows what it receives, on loopback. */
export async function startInbox(smtpPort: number, webPort: number) {
  const { MailDev } = await import("maildev");
  const inbox = new MailDev({
    ip: "127.0.0.1",
    smtp: smtpPort,
    webIp: "127.0.0.1",
    web: webPort,
    silent: true,
  });
  await inbox.start();
  return inbox;
}
