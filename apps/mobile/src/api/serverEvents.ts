import { useEffect, useEffectEvent } from "react";
import { useIsForeground } from "./appState";
import { useIsOffline } from "./connectivity";
import { openEventSocket, type ServerEvent, type ServerEventType } from "./eventSocket";
import { getApiUrl, probeApi } from "./httpClient";
import { type ApiTag, invalidateTags } from "./queryClient";
import { useSessionTokenStore } from "./sessionToken";
import { createTagInvalidator } from "./tagInvalidator";

const ALERT_TAGS: ApiTag[] = ["alerts", "dashboard", "reports", "hotspots", "consumers"];

const TAGS_BY_EVENT_TYPE: Record<ServerEventType, ApiTag[]> = {
  "alert.created": ALERT_TAGS,
  "alert.updated": ALERT_TAGS,
  "file.updated": ["files", "reports", "dashboard", "alerts", "hotspots"],
  "offer.updated": ["offers", "dashboard", "consumers"],
  "member.updated": ["auth", "brands", "members"],
};

const HOTSPOT_COALESCING_DELAY_MS = 3_000;

const listeners = new Set<(event: ServerEvent) => void>();
const invalidateOtherTags = createTagInvalidator(invalidateTags);
const invalidateHotspots = createTagInvalidator(invalidateTags, HOTSPOT_COALESCING_DELAY_MS);

// Hotspots are slow to compute, so they are refetched less often and no other query waits for them.
function scheduleInvalidation(tags: ApiTag[]): void {
  invalidateOtherTags(tags.filter((tag) => tag !== "hotspots"));
  invalidateHotspots(tags.filter((tag) => tag === "hotspots"));
}

/** Refetches what a change made on this phone affects, without waiting for its event. */
export function invalidateAffectedQueries(type: ServerEventType): Promise<void> {
  return invalidateTags(...TAGS_BY_EVENT_TYPE[type]);
}

/** Refetches what `event` changed and tells the subscribers, however the event arrived. */
export function dispatchServerEvent(event: ServerEvent): void {
  // A newer server may send types that this version of the app does not know.
  scheduleInvalidation(TAGS_BY_EVENT_TYPE[event.type] ?? []);
  for (const listener of listeners) listener(event);
}

export function useServerEvent(type: ServerEventType, onEvent: (id: string) => void): void {
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) onEvent(event.id);
  });

  useEffect(() => {
    const listener = (event: ServerEvent) => handleEvent(event);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}

/** Holds the event socket open while the app is signed in, online and in the foreground. */
export function useEventSocket(): void {
  const token = useSessionTokenStore((state) => state.token);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!token || !isForeground || isOffline) return;
    return openEventSocket({
      url: getApiUrl("/events").replace(/^http/, "ws"),
      token,
      onReady: () => scheduleInvalidation(Object.values(TAGS_BY_EVENT_TYPE).flat()),
      onEvent: dispatchServerEvent,
      onDisconnect: () => void Promise.allSettled([probeApi()]),
      // The session route tells an ended session (401) from a member who has left the brand.
      onSessionEnd: () => void invalidateTags("auth"),
    });
  }, [token, isForeground, isOffline]);
}
