/** Starts a scratch installation: the real API, worker, PostgreSQL, Redis and SMTP, and the app. */
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { createInterface } from "node:readline";
import sirv from "sirv";
import { DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from "../../dev/scripts/environment";
import { startInbox } from "../../dev/scripts/inbox";
import { startPushGateway } from "../../dev/scripts/pushGateway";
import { type Installation, publishInstallation } from "./installation";

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Builds and serves the dev entry's web bundle. Returns its address. */
async function serveApp(): Promise<string> {
  execFileSync("npx", ["expo", "export", "--platform", "web"], { cwd: DEV_DIRECTORY });
  const port = await findFreePort();
  const handleRequest = sirv(path.join(DEV_DIRECTORY, "dist"), { single: true, dotfiles: true });
  createServer(handleRequest).listen(port, "127.0.0.1").unref();
  return `http://127.0.0.1:${port}`;
}

async function startServer(variables: Record<string, string>) {
  const assignments = Object.entries(variables).map(([name, value]) => `${name}=${value}`);
  const child = spawn(PYTHON_PATH, ["-m", "harness.serve", ...assignments], {
    cwd: SERVER_DIRECTORY,
    stdio: ["pipe", "pipe", "inherit"],
  });
  for await (const line of createInterface(child.stdout)) {
    const details: Pick<Installation, "apiUrl" | "directory" | "env" | "processId"> =
      JSON.parse(line);
    const stop = () => {
      child.stdin.end();
      return once(child, "exit");
    };
    return { details, stop };
  }
  throw new Error("harness.serve exited before it printed its address.");
}

export default async function setUpInstallation() {
  // E2E_APP_URL names a running `expo start`, which saves the build while working on a screen.
  const appUrl = process.env.E2E_APP_URL ?? (await serveApp());
  const smtpPort = await findFreePort();
  const inboxPort = await findFreePort();
  const inbox = await startInbox(smtpPort, inboxPort);
  const pushGatewayPort = await findFreePort();
  const pushGatewayUrl = `http://127.0.0.1:${pushGatewayPort}`;
  const pushGateway = await startPushGateway(pushGatewayPort);
  const server = await startServer({
    PUSH_GATEWAY_URL: `${pushGatewayUrl}/api/push`,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    CORS_ORIGINS: appUrl,
  });
  publishInstallation({
    appUrl,
    pushGatewayUrl,
    inboxUrl: `http://127.0.0.1:${inboxPort}`,
    ...server.details,
  });

  return async () => {
    await server.stop();
    await inbox.stop();
    pushGateway.close();
  };
}
