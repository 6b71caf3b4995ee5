import { Stack } from "expo-router";
import { useEventSocket } from "@/api/serverEvents";
import { useNotifications } from "@/features/notifications/useNotifications";

export function MainLayout() {
  useEventSocket();
  useNotifications();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
