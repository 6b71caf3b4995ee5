import type { APIRequestContext } from "@playwright/test";
import { test as base } from "@playwright/test";
import {
  type Account,
  createAdmin,
  createConsumerApi,
  createMember,
  type DemoBrand,
  loadDemoBrand,
} from "./accounts";

export { expect } from "@playwright/test";
export * from "./accounts";
export * from "./app";
export * from "./inbox";
export { getInstallation } from "./installation";
export { captureScreen, captureWhenVisible } from "./screenshots";

type TestFixtures = {
  /** The admin of a new, empty brand. `analyst` and `consumerApi` belong to the same brand. */
  admin: Account;
  analyst: Account;
  consumerApi: APIRequestContext;
};

export const test = base.extend<TestFixtures, { demo: DemoBrand }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from this pattern.
  admin: async ({}, use) => use(await createAdmin()),
  analyst: async ({ admin }, use) => use(await createMember(admin, "analyst")),
  consumerApi: async ({ admin }, use) => use(await createConsumerApi(admin)),
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from this pattern.
  demo: [async ({}, use) => use(await loadDemoBrand()), { scope: "worker", timeout: 300_000 }],
});
