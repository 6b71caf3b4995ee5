/** `npm run dev`: prepares the database, then runs the API, the worker, the inbox and Expo. */
import { mkdirSync } from "node:fs";
import concurrently from "concurrently";
import logins from "../logins.json";
import {
  API_KEY_PATH,
  DATA_DIRECTORY,
  DEV_DIRECTORY,
  environment,
  PYTHON_PATH,
  ports,
  SERVER_DIRECTORY,
} from "./environment";
import { startInbox } from "./inbox";
import { checkRedis, checkServerPackages, createDatabaseIfMissing } from "./prerequisites";
import { startPushGateway } from "./pushGateway";
import { runPythonModule, seedDemoBrand } from "./python";

async function prepareDatabase(): Promise<void> {
  checkServerPackages();
  await checkRedis(environment.REDIS_URL);
  await createDatabaseIfMissing(environment.DATABASE_URL);
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  runPythonModule(["alembic", "upgrade", "head"], SERVER_DIRECTORY, environment);
  seedDemoBrand(API_KEY_PATH, environment);
}

function printAddresses(): void {
  console.log(`
  App      http://localhost:${ports.expo} in a browser, or scan Expo's QR code with a phone
  API      ${environment.PUBLIC_URL}
  Inbox    http://127.0.0.1:${ports.inbox}
  Admin    ${logins.admin.email} / ${logins.admin.password}
  Analyst  ${logins.analyst.email} / ${logins.analyst.password}

  Post a consumer's report with: npm run dev:report
`);
}

function runProcesses(): Promise<unknown> {
  const python = `"${PYTHON_PATH}" -m`;
  const commands = [
    {
      name: "api",
      command: `${python} uvicorn parakh.main:app --host 0.0.0.0 --port ${ports.api} --reload --reload-dir src`,
      cwd: SERVER_DIRECTORY,
    },
    {
      name: "worker",
      command: `${python} celery --quiet -A parakh.worker worker --beat --pool=solo`,
      cwd: DATA_DIRECTORY,
    },
    // Expo keeps the terminal, for its QR code and its keyboard commands.
    { name: "expo", command: `expo start --port ${ports.expo}`, cwd: DEV_DIRECTORY, raw: true },
  ];
  return concurrently(
    commands.map((command) => ({ ...command, env: environment })),
    { killOthersOn: ["failure", "success"] },
  ).result;
}

async function main(): Promise<void> {
  await prepareDatabase();
  await startInbox(ports.smtp, ports.inbox);
  await startPushGateway(ports.pushGateway, "0.0.0.0");
  printAddresses();
  await runProcesses();
}

main().then(
  () => process.exit(0),
  (error: unknown) => {
    // concurrently rejects with the exit codes, which it has already printed.
    if (error instanceof Error) console.error(error.message);
    process.exit(1);
  },
);
