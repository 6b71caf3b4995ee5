import type { SystemService } from "@/services";
import { readOverride } from "./storage";

export const copiedTexts: string[] = [];
export const openedUrls: string[] = [];

export const system: SystemService = {
  async copyText(text) {
    copiedTexts.push(text);
    // The browser refuses when the page has no focus, as in a test.
    await Promise.allSettled([navigator.clipboard?.writeText(text)]);
  },
  async openUrl(url) {
    openedUrls.push(url);
  },
  async openSettings() {
    openedUrls.push("app-settings:");
  },
  isNotificationPermissionDenied: async () => readOverride("pushPermission") === "denied",
  async dismissNotifications() {},
};
