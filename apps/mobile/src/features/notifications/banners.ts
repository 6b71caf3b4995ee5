import { getAlert } from "@/api/generated";
import { showToast } from "@/components";
import { formatAlertLocation, formatAlertTitle } from "@/features/alerts/alertText";
import { formatCount, joinFacts } from "@/lib/text";
import type { PushMessage } from "@/services";
import { openPushTarget } from "./openPushTarget";

/** An alert that follows the previous one within this time joins its banner. */
const BURST_WINDOW_MS = 3_000;

export function showBanner({ title, body, target }: PushMessage): void {
  showToast({
    tone: "info",
    icon: target?.type === "hotspot" ? "flame-outline" : "notifications-outline",
    title,
    message: body,
    onPress: () => openPushTarget(target),
  });
}

async function describeAlert(alertId: string): Promise<string> {
  try {
    const { data: alert } = await getAlert({ path: { alert_id: alertId } });
    return joinFacts(formatAlertTitle(alert), formatAlertLocation(alert));
  } catch {
    return "Tap to open it.";
  }
}

/** Returns a function that announces each alert once, whether by socket, by push or by both. */
export function createAlertAnnouncer(): (alertId: string) => Promise<void> {
  const announcedIds = new Set<string>();
  let burstCount = 0;
  let lastAlertTime = Number.NEGATIVE_INFINITY;

  return async (alertId) => {
    if (announcedIds.has(alertId)) return;
    announcedIds.add(alertId);
    burstCount = Date.now() - lastAlertTime < BURST_WINDOW_MS ? burstCount + 1 : 1;
    lastAlertTime = Date.now();

    if (burstCount > 1) {
      const title = formatCount(burstCount, "new counterfeit report");
      return showBanner({ title, body: "Tap to see them in Alerts.", target: null });
    }
    const body = await describeAlert(alertId);
    // Further alerts may have arrived, and been announced, while this one was loading.
    if (burstCount === 1) {
      showBanner({ title: "New counterfeit report", body, target: { type: "alert", id: alertId } });
    }
  };
}
