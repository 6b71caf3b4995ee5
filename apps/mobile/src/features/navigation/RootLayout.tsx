import { DarkTheme, Stack, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { OverlayProvider } from "@/components";
import { MemberSessionProvider, type SessionStage, useSessionStage } from "@/features/session";
import { useServices } from "@/services";
import { colors } from "@/theme";
import { SessionLoadingScreen } from "./SessionLoadingScreen";

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};

export function RootLayout() {
  const { Host: DatePickerHost } = useServices().datePicker;
  const stage = useSessionStage();
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <MemberSessionProvider>
        <OverlayProvider>
          <StageStack stage={stage} />
          {DatePickerHost && <DatePickerHost />}
        </OverlayProvider>
      </MemberSessionProvider>
    </ThemeProvider>
  );
}

// When a stage ends, the router moves to the first screen whose guard holds.
function StageStack({ stage }: { stage: SessionStage }) {
  if (stage === "loading") return <SessionLoadingScreen />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={stage === "member"}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "noBrand"}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "passwordOffer"}>
        <Stack.Screen name="set-password" />
      </Stack.Protected>
      <Stack.Screen name="auth/magic" />
    </Stack>
  );
}
