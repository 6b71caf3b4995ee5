import { QueryObserver } from "@tanstack/react-query";
import { type ApiTag, queryClient } from "./queryClient";
import { dispatchServerEvent } from "./serverEvents";
import { COALESCING_DELAY_MS } from "./tagInvalidator";

function observeQuery(tag: ApiTag, queryFn: () => Promise<unknown>) {
  const options = { queryKey: [{ tags: [tag] }], queryFn, initialData: {}, staleTime: Infinity };
  return new QueryObserver(queryClient, options).subscribe(() => {});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("refetches the dashboard for each event while hotspots are still loading", async () => {
  const fetchDashboard = jest.fn().mockResolvedValue({});
  observeQuery("dashboard", fetchDashboard);
  observeQuery("hotspots", () => new Promise(() => {}));

  dispatchServerEvent({ type: "alert.created", id: "a1" });
  dispatchServerEvent({ type: "alert.created", id: "a2" });
  await jest.advanceTimersByTimeAsync(COALESCING_DELAY_MS);

  expect(fetchDashboard).toHaveBeenCalledTimes(2);
});
