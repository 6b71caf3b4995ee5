/** Checks what `npm run dev` needs, and names whatever is missing. */
import { once } from "node:events";
import { existsSync } from "node:fs";
import { connect } from "node:net";
import { Client, escapeIdentifier } from "pg";
import { PYTHON_PATH } from "./environment";

const CONNECT_TIMEOUT_MS = 5000;

export function checkServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are missing. Run: poetry -P apps/server install");
  }
}

export async function checkRedis(redisUrl: string): Promise<void> {
  const { hostname, port } = new URL(redisUrl);
  const address = { host: hostname, port: Number(port || 6379) };
  const socket = connect(address);
  try {
    await once(socket, "connect", { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    throw new Error(
      `Redis does not answer at ${address.host}:${address.port}. Start it, or set REDIS_URL in .env.`,
    );
  } finally {
    socket.destroy();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = "/postgres";
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL does not accept a connection at ${client.host}:${client.port} (${error.message}). ` +
        "Start it, or set DATABASE_URL in .env.",
    );
  });
  try {
    const { rowCount } = await client.query("SELECT 1 FROM pg_database WHERE datname = $1", [name]);
    if (!rowCount) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  } finally {
    await client.end();
  }
}
