import { useMutation } from "@tanstack/react-query";
import {
  invalidateAffectedQueries,
  invalidateTags,
  queryClient,
  showErrorToast,
  useCursorList,
} from "@/api";
import type { ListAlertsData } from "@/api/generated";
import {
  getAlertQueryKey,
  listAlertsInfiniteOptions,
  markAllAlertsReadMutation,
  updateAlertMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { showToast } from "@/components";
import { formatStatusChange } from "./alertStatuses";

export type AlertQuery = NonNullable<ListAlertsData["query"]>;

export function useAlertList(query: AlertQuery) {
  return useCursorList(listAlertsInfiniteOptions({ query }), {
    // Earlier rows stay while a new filter loads, but an earlier empty state would mislead.
    placeholderData: (previous) => (previous?.pages[0]?.items.length ? previous : undefined),
    meta: { isCachedOffline: !query.search },
  });
}

/** Sets an alert's status, adds a note, or both. The caller shows a failure. */
export function useTriageAlert() {
  return useMutation({
    ...updateAlertMutation(),
    onSuccess: (alert, { path, body }) => {
      queryClient.setQueryData(getAlertQueryKey({ path }), alert);
      showToast({ message: body.status ? formatStatusChange(body.status) : "Note added" });
      void invalidateAlertQueries();
    },
  });
}

export function useSetAlertRead() {
  return useMutation({ ...updateAlertMutation(), onSuccess: invalidateReadState });
}

export function useMarkAllRead() {
  return useMutation({
    ...markAllAlertsReadMutation(),
    onSuccess: async () => {
      await invalidateReadState();
      showToast({ message: "All alerts marked as read" });
    },
    onError: showErrorToast,
  });
}

// Hotspots, the map and the charts are slow to compute, and reading an alert changes none of them.
function invalidateReadState() {
  return invalidateTags("alerts", "dashboard");
}

export function invalidateAlertQueries() {
  return invalidateAffectedQueries("alert.updated");
}
