import { router } from "expo-router";
import { useEffect } from "react";
import { useSessionTokenStore } from "@/api/sessionToken";
import { dismissOverlays } from "@/components";

const NOTIFICATION_LINK = /^parakh:\/(\/(?:alerts|hotspots)(?:\/[\w-]+)?)$/;

let deferredPath: string | undefined;

/** Runs before the router opens a link from another app, such as an email's button. */
export function handleIncomingLink({ path: url }: { path: string }): string {
  dismissOverlays();
  const isSignedIn = useSessionTokenStore.getState().token !== null;
  if (!isSignedIn) deferredPath = NOTIFICATION_LINK.exec(url)?.[1] ?? deferredPath;
  return url;
}

/** Opens the notification link that arrived before sign-in, if any. */
export function useDeferredLink(): void {
  useEffect(() => {
    if (deferredPath) router.navigate(deferredPath);
    deferredPath = undefined;
  }, []);
}
