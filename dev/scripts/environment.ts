/** The paths and settings of a development installation. The environment and .env override them. */
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/server");
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, ".dev-data");
export const API_KEY_PATH = path.join(DATA_DIRECTORY, "api-key");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

const envFilePath = path.join(ROOT_DIRECTORY, ".env");
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

export const ports = {
  api: Number(process.env.API_PORT ?? 8000),
  expo: Number(process.env.EXPO_PORT ?? 8081),
  smtp: Number(process.env.SMTP_PORT ?? 1025),
  inbox: Number(process.env.INBOX_PORT ?? 1080),
  pushGateway: Number(process.env.PUSH_GATEWAY_PORT ?? 8088),
};

/** The address at which a phone on the same network reaches this machine. */
const lanHost =
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal)?.address ?? "localhost";

export const LOCAL_API_URL = `http://127.0.0.1:${ports.api}`;

export const environment = {
  DATABASE_URL: "postgresql://postgres@127.0.0.1:5432/parakh",
  REDIS_URL: "redis://127.0.0.1:6379/0",
  SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  MAIL_FROM: "Parakh <parakh@example.com>",
  STORAGE_URL: pathToFileURL(path.join(DATA_DIRECTORY, "storage")).href,
  JWT_SECRET: "development-only-secret-not-for-deployment",
  PUBLIC_URL: `http://${lanHost}:${ports.api}`,
  PUSH_GATEWAY_URL: `http://127.0.0.1:${ports.pushGateway}/api/push`,
  CORS_ORIGINS: ["localhost", "127.0.0.1", lanHost]
    .map((host) => `http://${host}:${ports.expo}`)
    .join(","),
  ...process.env,
};
