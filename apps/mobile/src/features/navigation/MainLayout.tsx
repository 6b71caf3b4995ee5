import { Stack } from "expo-router";
import { useEventSocket } from "@/api/serverEvents";
import { useNotifications } from "@/features/notifications/useNotifications";
import { useDeferredLink } from "./incomingLinks";

export function MainLayout() {
  useEventSocket();
  useNotifications();
  useDeferredLink();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
