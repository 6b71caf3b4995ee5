import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import type { SystemService } from "../types";

export const system: SystemService = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  async isNotificationPermissionDenied() {
    const { status } = await Notifications.getPermissionsAsync();
    return status === Notifications.PermissionStatus.DENIED;
  },
  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
};
