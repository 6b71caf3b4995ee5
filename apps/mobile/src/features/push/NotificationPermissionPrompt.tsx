import { Notice } from "@/components";
import { useSession } from "@/features/session";
import { useServices } from "@/services";
import { usePushPermissionStore } from "./usePushRegistration";

/** Renders nothing unless the member wants notifications and the system blocks them. */
export function NotificationPermissionPrompt() {
  const { system } = useServices();
  const { notificationsEnabled } = useSession().member;
  const isDenied = usePushPermissionStore((state) => state.isDenied);

  if (!isDenied || !notificationsEnabled) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off on this phone"
      message="Allow them to hear about a counterfeit the moment it’s reported."
      action={{ label: "Open settings", onPress: system.openSettings }}
    />
  );
}
