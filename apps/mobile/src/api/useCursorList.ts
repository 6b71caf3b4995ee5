import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";
import { useMemo } from "react";

type CursorPage = { items: unknown[]; nextCursor?: string | null };

export type CursorList<Item> = UseInfiniteQueryResult<unknown, unknown> & {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
};

type ListOptions<Page, Failure, Key extends QueryKey, PageParam> = Omit<
  UseInfiniteQueryOptions<Page, Failure, InfiniteData<Page>, Key, PageParam>,
  "select"
>;

/** Pages through a generated `…InfiniteOptions` list by its `nextCursor`. */
export function useCursorList<Page extends CursorPage, Failure, Key extends QueryKey, PageParam>(
  options: ListOptions<Page, Failure, Key, PageParam>,
  overrides?: Partial<NoInfer<ListOptions<Page, Failure, Key, PageParam>>>,
) {
  const query = useInfiniteQuery({
    ...options,
    ...overrides,
    // The generated query function takes request options or a cursor as its page parameter.
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam,
  });
  const items = useMemo<Page["items"][number][] | undefined>(
    () => query.data?.pages.flatMap((page) => page.items),
    [query.data],
  );
  return { ...query, items };
}
