import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey, type InfiniteData, type Query, type QueryKey } from "@tanstack/react-query";
import { isNotFound } from "./errors";
import { hasTag, queryClient } from "./queryClient";

// Android's AsyncStorage holds 6 MB in all and cannot read a row above about 2 MB.
export const MAX_TOTAL_BYTES = 3_000_000;
export const MAX_ENTRY_BYTES = 400_000;
export const MAX_PAGE_COUNT = 3;
/** Raise the version when a cached response changes shape incompatibly. */
const ENTRY_PREFIX = "parakh.cache.v1.";
const CACHE_PREFIX = "parakh.cache.";

type Entry = { queryKey: QueryKey; data: unknown; updatedAt: number };
type EntryUsage = { byteCount: number; updatedAt: number; isPinned: boolean };

const usageByKey = new Map<string, EntryUsage>();
let pendingWrites: Promise<unknown> = Promise.resolve();

/** Runs storage changes in order, so that no earlier write lands after an erase. */
function enqueueWrite(write: () => Promise<void>): Promise<void> {
  const result = pendingWrites.then(write);
  pendingWrites = Promise.allSettled([result]);
  return result;
}

function measureUsage(storageKey: string, json: string, entry: Entry): EntryUsage {
  return {
    byteCount: new TextEncoder().encode(storageKey + json).length,
    updatedAt: entry.updatedAt,
    // Without the session the app cannot start offline at all.
    isPinned: hasTag(entry.queryKey, "auth"),
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function toEntry({ queryKey, state: { data, dataUpdatedAt } }: Query): Entry {
  const storedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return { queryKey, data: storedData, updatedAt: dataUpdatedAt };
}

function findKeysOverBudget(): string[] {
  const byPriority = [...usageByKey].sort(
    ([, left], [, right]) =>
      Number(right.isPinned) - Number(left.isPinned) || right.updatedAt - left.updatedAt,
  );
  let totalBytes = 0;
  return byPriority.flatMap(([storageKey, { byteCount }]) => {
    totalBytes += byteCount;
    return totalBytes > MAX_TOTAL_BYTES ? [storageKey] : [];
  });
}

async function removeEntries(storageKeys: string[]): Promise<void> {
  for (const storageKey of storageKeys) usageByKey.delete(storageKey);
  if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
}

async function writeEntry(storageKey: string, entry: Entry): Promise<void> {
  const json = JSON.stringify(entry);
  const usage = measureUsage(storageKey, json, entry);
  if (usage.byteCount > MAX_ENTRY_BYTES) return removeEntries([storageKey]);
  usageByKey.set(storageKey, usage);
  await AsyncStorage.setItem(storageKey, json);
  await removeEntries(findKeysOverBudget());
}

async function restoreEntry(storageKey: string): Promise<void> {
  const json = await AsyncStorage.getItem(storageKey);
  if (json === null) return;
  const entry: Entry = JSON.parse(json);
  usageByKey.set(storageKey, measureUsage(storageKey, json, entry));
  queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
}

async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
}

/** Loads the stored queries into memory. An unreadable entry is a cache miss. */
export async function restoreOfflineCache(): Promise<void> {
  await Promise.allSettled((await listStorageKeys(ENTRY_PREFIX)).map(restoreEntry));
}

/** Stores each query's data as it changes, until the returned function is called. */
export function persistQueries(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.query.meta?.isCachedOffline === false) return;
    const storageKey = ENTRY_PREFIX + event.query.queryHash;
    // enqueueWrite absorbs a failure, which only costs a later cache miss.
    if (event.action.type === "success") {
      const entry = toEntry(event.query);
      void enqueueWrite(() => writeEntry(storageKey, entry));
    } else if (event.action.type === "error" && isNotFound(event.action.error)) {
      void enqueueWrite(() => removeEntries([storageKey]));
    }
  });
}

/** Removes a deleted record's query from memory and from storage. */
export function forgetQuery(queryKey: QueryKey): void {
  queryClient.removeQueries({ queryKey, exact: true });
  void enqueueWrite(() => removeEntries([ENTRY_PREFIX + hashKey(queryKey)]));
}

export function eraseOfflineCache(): Promise<void> {
  return enqueueWrite(async () => removeEntries(await listStorageKeys(CACHE_PREFIX)));
}
