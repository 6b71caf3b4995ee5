import AsyncStorage from "@react-native-async-storage/async-storage";
import { apiError, fakeApi } from "@/testing";
import { getSessionOptions } from "./generated/@tanstack/react-query.gen";
import {
  eraseOfflineCache,
  forgetQuery,
  MAX_ENTRY_BYTES,
  MAX_PAGE_COUNT,
  MAX_TOTAL_BYTES,
  persistQueries,
  restoreOfflineCache,
} from "./offlineCache";
import { queryClient } from "./queryClient";

const LARGE_TEXT = "x".repeat(MAX_ENTRY_BYTES - 1_000);
const OVER_BUDGET_COUNT = Math.ceil(MAX_TOTAL_BYTES / LARGE_TEXT.length);

let stopPersisting: () => void;
beforeEach(async () => {
  await eraseOfflineCache();
  stopPersisting = persistQueries();
});
afterEach(() => stopPersisting());

const waitForWrites = () => new Promise((resolve) => setTimeout(resolve));

async function restartApp() {
  await waitForWrites();
  stopPersisting();
  queryClient.clear();
  await restoreOfflineCache();
}

function fillBudget() {
  for (let index = 0; index < OVER_BUDGET_COUNT; index++) {
    queryClient.setQueryData(["large", index], LARGE_TEXT, { updatedAt: 100 + index });
  }
}

test("restores a query's data and its time", async () => {
  queryClient.setQueryData(["files"], { items: [1] }, { updatedAt: 1234 });

  await restartApp();

  expect(queryClient.getQueryState(["files"])).toMatchObject({
    data: { items: [1] },
    dataUpdatedAt: 1234,
  });
});

test("keeps the first pages of a long list", async () => {
  const pages = [0, 1, 2, 3, 4];
  queryClient.setQueryData(["list"], { pages, pageParams: pages });

  await restartApp();

  const firstPages = pages.slice(0, MAX_PAGE_COUNT);
  expect(queryClient.getQueryData(["list"])).toEqual({ pages: firstPages, pageParams: firstPages });
});

test("skips a query that opts out", async () => {
  const meta = { isCachedOffline: false };
  await queryClient.fetchQuery({ queryKey: ["secret"], queryFn: () => "value", meta });

  await restartApp();

  expect(queryClient.getQueryData(["secret"])).toBeUndefined();
});

test("skips an entry over the limit, counting bytes and not characters", async () => {
  queryClient.setQueryData(["hindi"], "क".repeat(MAX_ENTRY_BYTES / 2));

  await restartApp();

  expect(queryClient.getQueryData(["hindi"])).toBeUndefined();
});

test("evicts the oldest entry when over budget", async () => {
  fillBudget();

  await restartApp();

  expect(queryClient.getQueryData(["large", 0])).toBeUndefined();
  expect(queryClient.getQueryData(["large", 1])).toBeDefined();
});

test("never evicts the session", async () => {
  const sessionKey = [{ tags: ["auth"] }];
  queryClient.setQueryData(sessionKey, "session", { updatedAt: 1 });
  fillBudget();

  await restartApp();

  expect(queryClient.getQueryData(sessionKey)).toBe("session");
});

test("treats a corrupt entry as a miss and restores the others", async () => {
  await AsyncStorage.setItem("parakh.cache.v1.corrupt", "{");
  queryClient.setQueryData(["files"], "data");

  await restartApp();

  expect(queryClient.getQueryData(["files"])).toBe("data");
});

test("keeps storing after a write fails", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("The disk is full"));
  queryClient.setQueryData(["first"], "lost");
  queryClient.setQueryData(["second"], "stored");

  await restartApp();

  expect(queryClient.getQueryData(["second"])).toBe("stored");
});

test("drops the stored copy of a record that the server no longer has", async () => {
  const options = getSessionOptions();
  fakeApi.on("GET /auth/session", {});
  await queryClient.prefetchQuery(options);
  fakeApi.on("GET /auth/session", apiError(404, "not_found"));
  await queryClient.prefetchQuery(options);

  await restartApp();

  expect(queryClient.getQueryData(options.queryKey)).toBeUndefined();
});

test("does not restore a forgotten query", async () => {
  queryClient.setQueryData(["consumer"], "details");
  forgetQuery(["consumer"]);

  await restartApp();

  expect(queryClient.getQueryData(["consumer"])).toBeUndefined();
});

test("erases writes still in progress and leaves other keys", async () => {
  await AsyncStorage.setItem("parakh.installMarker", "true");
  queryClient.setQueryData(["files"], "data");

  await eraseOfflineCache();
  await waitForWrites();

  expect(await AsyncStorage.getAllKeys()).toEqual(["parakh.installMarker"]);
});
