import { router } from "expo-router";

export function showTab(path: "/files" | "/alerts"): void {
  // Navigating from a pushed screen would stack a second set of tabs above it.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
