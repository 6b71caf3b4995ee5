import type { PushTarget } from "./types";

/** Reads the record that a push payload's `data.body` points to. */
export function toPushTarget(data: Record<string, unknown> | undefined): PushTarget | null {
  if (typeof data?.reportId === "string") return { type: "alert", id: data.reportId };
  if (typeof data?.hotspotId === "string") return { type: "hotspot", id: data.hotspotId };
  return null;
}
