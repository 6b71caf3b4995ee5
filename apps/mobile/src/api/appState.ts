import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

// iOS reports "inactive" under a system dialog, while the app is still on screen.
const getIsForeground = () => AppState.currentState !== "background";

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}

/** Makes queries refetch on return to the foreground, and pauses polling in the background. */
export function monitorAppState(): () => void {
  return subscribeToAppState(() => focusManager.setFocused(getIsForeground()));
}
