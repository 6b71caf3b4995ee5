import { Stack } from "expo-router";
import { useEventSocket } from "@/api/serverEvents";
import { useNotifications } from "@/features/notifications/useNotifications";
import { MemberSessionProvider } from "@/features/session";

export function MainLayout() {
  return (
    <MemberSessionProvider>
      <MainStack />
    </MemberSessionProvider>
  );
}

function MainStack() {
  useEventSocket();
  useNotifications();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
