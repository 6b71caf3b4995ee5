import type { ApiTag } from "./queryClient";

export const COALESCING_DELAY_MS = 500;

/**
 * Returns a function that invalidates tags at once when idle. Tags that arrive during a refetch,
 * or shortly after it, share the next one, so that a burst of events cannot starve the queries.
 */
export function createTagInvalidator(
  invalidate: (...tags: ApiTag[]) => Promise<void>,
  delayMs = COALESCING_DELAY_MS,
) {
  const pendingTags = new Set<ApiTag>();
  let isBusy = false;

  async function flushTags() {
    isBusy = pendingTags.size > 0;
    if (!isBusy) return;
    const tags = [...pendingTags];
    pendingTags.clear();
    await invalidate(...tags);
    setTimeout(flushTags, delayMs);
  }

  return (tags: readonly ApiTag[]): void => {
    for (const tag of tags) pendingTags.add(tag);
    if (!isBusy) void flushTags();
  };
}
