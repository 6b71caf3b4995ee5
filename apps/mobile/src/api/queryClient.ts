import { QueryClient, type QueryKey } from "@tanstack/react-query";
import { DAY_MS } from "@/lib/indiaTime";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isCachedOffline?: boolean };
  }
}

/** The `tags` of the server's routers, which the generated client puts in each query key. */
export type ApiTag =
  | "alerts"
  | "api-keys"
  | "auth"
  | "brands"
  | "consumers"
  | "dashboard"
  | "evidence"
  | "files"
  | "hotspots"
  | "members"
  | "offers"
  | "reports"
  | "zones";

// With networkMode "always" a request fails at once when offline, where the default would hold it
// and send it later, after the user had been told nothing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: DAY_MS },
    mutations: { networkMode: "always" },
  },
});

export function hasTag(queryKey: QueryKey, tag: ApiTag): boolean {
  const [descriptor] = queryKey as [{ tags?: string[] }?];
  return descriptor?.tags?.includes(tag) ?? false;
}

/** Marks the queries of these tags stale, and resolves when the mounted ones have refetched. */
export async function invalidateTags(...tags: ApiTag[]): Promise<void> {
  const predicate = ({ queryKey }: { queryKey: QueryKey }) =>
    tags.some((tag) => hasTag(queryKey, tag));
  // Invalidation alone would reuse a first fetch that began before the change.
  await queryClient.cancelQueries({ predicate, type: "active" });
  await queryClient.invalidateQueries({ predicate });
}
