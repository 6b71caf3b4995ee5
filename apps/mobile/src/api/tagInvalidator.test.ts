import { COALESCING_DELAY_MS, createTagInvalidator } from "./tagInvalidator";

beforeEach(() => jest.useFakeTimers());

test("invalidates the first event's tags at once", () => {
  const invalidate = jest.fn().mockResolvedValue(undefined);

  createTagInvalidator(invalidate)(["alerts", "dashboard"]);

  expect(invalidate.mock.calls).toEqual([["alerts", "dashboard"]]);
});

test("merges a burst into one further invalidation", async () => {
  const invalidate = jest.fn().mockResolvedValue(undefined);
  const scheduleInvalidation = createTagInvalidator(invalidate);

  for (let index = 0; index < 100; index++) scheduleInvalidation(["alerts"]);
  scheduleInvalidation(["files"]);
  await jest.runAllTimersAsync();

  expect(invalidate.mock.calls).toEqual([["alerts"], ["alerts", "files"]]);
});

test("does not interrupt a refetch in progress", async () => {
  const invalidate = jest.fn(() => new Promise<void>(() => {}));
  const scheduleInvalidation = createTagInvalidator(invalidate);

  scheduleInvalidation(["alerts"]);
  scheduleInvalidation(["alerts"]);
  await jest.advanceTimersByTimeAsync(10 * COALESCING_DELAY_MS);

  expect(invalidate).toHaveBeenCalledTimes(1);
});
