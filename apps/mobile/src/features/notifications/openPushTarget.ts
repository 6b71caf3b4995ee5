import { router } from "expo-router";
import { dismissOverlays, showTab } from "@/components";
import type { PushTarget } from "@/services";

const TARGET_PATHS = { alert: "/alerts", hotspot: "/hotspots" };

/** A message with no target summarises several alerts. */
export function openPushTarget(target: PushTarget | null): void {
  dismissOverlays();
  if (target) router.navigate(`${TARGET_PATHS[target.type]}/${encodeURIComponent(target.id)}`);
  else showTab("/alerts");
}
