/** Arranges accounts and data through the real API. */
import { randomBytes, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { type APIRequestContext, type APIResponse, expect, request } from "@playwright/test";
import logins from "../../dev/logins.json";
import { seedDemoBrand } from "../../dev/scripts/python";
import { waitForSignInLink } from "./inbox";
import { getInstallation } from "./installation";

export type Account = { email: string; token: string; api: APIRequestContext };
export type DemoBrand = { admin: Account; analyst: Account; consumerApi: APIRequestContext };

/** Returns the body of a response that must be successful. */
export async function readJson<Body>(pendingResponse: Promise<APIResponse>): Promise<Body> {
  const response = await pendingResponse;
  await expect(response).toBeOK();
  return response.json();
}

export function createEmailAddress(name = "user"): string {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

function createApi(headers: Record<string, string>): Promise<APIRequestContext> {
  return request.newContext({ baseURL: getInstallation().apiUrl, extraHTTPHeaders: headers });
}

async function createAccount(email: string, token: string): Promise<Account> {
  return { email, token, api: await createApi({ Authorization: `Bearer ${token}` }) };
}

/** Signs up by emailed link. The user has no brand and no password. */
export async function createUser(email = createEmailAddress()): Promise<Account> {
  // Each user counts as a client of its own, so the suite stays under the limit per address.
  const api = await createApi({ "X-Forwarded-For": `127.${randomBytes(3).join(".")}` });
  await expect(await api.post("/auth/magic", { data: { email } })).toBeOK();
  const data = { token: (await waitForSignInLink(email)).split("#token=")[1] };
  const { token } = await readJson<{ token: string }>(api.post("/auth/magic/redeem", { data }));
  return createAccount(email, token);
}

/** Returns the admin of a new, empty brand. */
export async function createAdmin(brandName = "Kesari Herbals"): Promise<Account> {
  const admin = await createUser(createEmailAddress("admin"));
  const data = { name: brandName, category: "Personal care" };
  await readJson(admin.api.post("/brands", { data }));
  return admin;
}

export async function createMember(admin: Account, role: "admin" | "analyst"): Promise<Account> {
  const member = await createUser(createEmailAddress(role));
  const data = { email: member.email, role };
  const { id } = await readJson<{ id: string }>(admin.api.post("/invitations", { data }));
  await readJson(member.api.post(`/invitations/${id}/accept`));
  return member;
}

/** Returns a client that calls the API as the consumer service of the admin's brand. */
export async function createConsumerApi(admin: Account): Promise<APIRequestContext> {
  const data = { name: "Consumer app" };
  const { key } = await readJson<{ key: string }>(admin.api.post("/api-keys", { data }));
  return createApi({ "X-API-Key": key });
}

async function logIn(data: { email: string; password: string }): Promise<Account> {
  const api = await createApi({});
  const { token } = await readJson<{ token: string }>(api.post("/auth/login", { data }));
  return createAccount(data.email, token);
}

export async function loadDemoBrand(): Promise<DemoBrand> {
  const { directory, env } = getInstallation();
  const apiKeyPath = path.join(directory, "api-key");
  seedDemoBrand(apiKeyPath, env);
  return {
    admin: await logIn(logins.admin),
    analyst: await logIn(logins.analyst),
    consumerApi: await createApi({ "X-API-Key": readFileSync(apiKeyPath, "utf8") }),
  };
}
