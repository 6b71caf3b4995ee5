import * as Notifications from "expo-notifications";
import { toPushTarget } from "../pushTarget";
import type { PushMessage, PushService } from "../types";

/** The server names this channel in each Android payload. */
const ANDROID_CHANNEL_ID = "alerts";

function toPushMessage({ request: { content } }: Notifications.Notification): PushMessage {
  return {
    title: content.title ?? "",
    body: content.body ?? "",
    target: toPushTarget(content.data),
  };
}

async function requestPermission(): Promise<boolean> {
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return permission.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export function createPushService(): PushService {
  const openedIdentifiers = new Set<string>();

  Notifications.setNotificationHandler({
    // In the foreground the app draws its own banner.
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      // Android 13 shows the permission dialog only once a channel exists.
      if (process.env.EXPO_OS === "android") {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: "Counterfeit alerts",
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if (!(await requestPermission())) return null;
      try {
        return (await Notifications.getDevicePushTokenAsync()).data;
      } catch {
        // A build without APNs or Firebase credentials has no token; the server emails instead.
        return null;
      }
    },

    onReceive(callback) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        callback(toPushMessage(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(callback) {
      // A cold-start tap can arrive both as the last response and through the listener.
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        if (openedIdentifiers.has(notification.request.identifier)) return;
        openedIdentifiers.add(notification.request.identifier);
        callback(toPushMessage(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },
  };
}
