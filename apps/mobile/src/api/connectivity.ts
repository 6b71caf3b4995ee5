import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

export const PROBE_INTERVAL_MS = 3_000;

type ConnectivityState = { hasNetwork: boolean; isApiReachable: boolean };

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isApiReachable: true,
}));

const selectIsOffline = (state: ConnectivityState) => !state.hasNetwork || !state.isApiReachable;

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}

export function setApiReachable(isApiReachable: boolean): void {
  useConnectivityStore.setState({ isApiReachable });
}

/**
 * Tracks the network and, while the API is unreachable, calls `probeApi` on an interval. The probe
 * reports its outcome through `setApiReachable`, as every request does. Returns a stop function.
 */
export function monitorConnectivity(probeApi: () => Promise<unknown>): () => void {
  // NetInfo's own reachability check polls a Google host and says nothing about this API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    useConnectivityStore.setState({ hasNetwork: isConnected !== false }),
  );

  onlineManager.setEventListener((setOnline) =>
    useConnectivityStore.subscribe((state) => setOnline(!selectIsOffline(state))),
  );

  let isProbing = false;
  const probeTimer = setInterval(async () => {
    const { hasNetwork, isApiReachable } = useConnectivityStore.getState();
    if (isProbing || isApiReachable || !hasNetwork) return;
    isProbing = true;
    await Promise.allSettled([probeApi()]);
    isProbing = false;
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    clearInterval(probeTimer);
  };
}
