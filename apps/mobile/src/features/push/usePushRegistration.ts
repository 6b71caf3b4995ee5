import { useEffect } from "react";
import { Platform } from "react-native";
import { create } from "zustand";
import { useIsForeground, useIsOffline } from "@/api";
import { updateOwnMember } from "@/api/generated";
import { useSession } from "@/features/session";
import { type Services, useServices } from "@/services";

export const usePushPermissionStore = create(() => ({ hasAsked: false, isDenied: false }));

async function readPushToken({ push, system }: Services): Promise<string | null> {
  // The permission dialog backgrounds the app on Android, so asking at every return would loop.
  const { hasAsked } = usePushPermissionStore.getState();
  usePushPermissionStore.setState({ hasAsked: true });
  const isKnownDenied = hasAsked && (await system.isNotificationPermissionDenied());
  const pushToken = isKnownDenied ? null : await push.register();
  usePushPermissionStore.setState({ isDenied: await system.isNotificationPermissionDenied() });
  return pushToken;
}

/**
 * Sends the device's token at each return to the foreground, since the token or the permission
 * may have changed. Null tells the server to email instead.
 */
export function usePushRegistration(): void {
  const services = useServices();
  const { notificationsEnabled } = useSession().member;
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!notificationsEnabled || !isForeground || isOffline) return;
    const controller = new AbortController();
    const pushPlatform = Platform.OS === "ios" ? "ios" : "android";
    const registration = readPushToken(services).then((pushToken) =>
      updateOwnMember({ body: { pushToken, pushPlatform }, signal: controller.signal }),
    );
    // A failure is retried at the next return to the foreground, or on reconnection.
    void Promise.allSettled([registration]);
    return () => controller.abort();
  }, [services, notificationsEnabled, isForeground, isOffline]);
}
