import { useEffect, useState } from "react";
import { monitorAppState } from "@/api/appState";
import { monitorConnectivity } from "@/api/connectivity";
import { configureApi, probeApi } from "@/api/httpClient";
import { persistQueries } from "@/api/offlineCache";
import { useSessionTokenStore } from "@/api/sessionToken";
import { useServices } from "@/services";
import { eraseAccountData, restoreSession } from "./sessionLifecycle";
import { useRevocationRetry } from "./sessionRevocation";

/** Starts the API layer, and returns true once the stored session and its cache are loaded. */
export function useSessionRestore(): boolean {
  const services = useServices();
  const isSignedIn = useSessionTokenStore((state) => state.token !== null);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    configureApi(services.config.apiUrl);
    const stopFunctions = [
      monitorConnectivity(probeApi),
      monitorAppState(),
      useSessionTokenStore.subscribe((state, previousState) => {
        if (previousState.token && !state.token) void eraseAccountData(services);
      }),
    ];
    // If storage cannot be read, the app still starts, at Sign in.
    void restoreSession(services).finally(() => setIsRestored(true));
    return () => {
      for (const stop of stopFunctions) stop();
    };
  }, [services]);

  useEffect(() => (isSignedIn ? persistQueries() : undefined), [isSignedIn]);
  useRevocationRetry(isRestored);

  return isRestored;
}
