import { act, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { AppProviders } from "@/AppProviders";
import { Button } from "@/components";
import { RootLayout } from "@/features/navigation/RootLayout";
import { usePasswordOfferStore, useSignOut } from "@/features/session";
import { StartupGate } from "@/StartupGate";
import { buildSession, createFakeServices, fakeApi, SESSION_TOKEN } from "@/testing";
import { createRouteContext } from "@/testing/createRouteContext";
import { MagicLinkScreen } from "./MagicLinkScreen";
import { SetPasswordScreen } from "./SetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { WelcomeScreen } from "./WelcomeScreen";

export const MAIN_LABEL = "Sign out of the main screen";

function MainLayout() {
  return <Button label={MAIN_LABEL} onPress={useSignOut().mutate} />;
}

const routes = createRouteContext({
  _layout: RootLayout,
  "(main)/_layout": MainLayout,
  "(main)/index": () => null,
  "sign-in": SignInScreen,
  welcome: WelcomeScreen,
  "set-password": SetPasswordScreen,
  "auth/magic": MagicLinkScreen,
});

/** Starts the root layout with the real account screens and a stand-in for the tabs. */
export async function startApp({
  location = "/",
  storedToken = null as string | null,
  signedOutTokens = [] as string[],
} = {}) {
  const services = createFakeServices({
    tokenStorage: {
      load: async () => storedToken,
      loadSignedOutTokens: async () => signedOutTokens,
    },
  });
  render(
    <AppProviders services={services}>
      <StartupGate>
        <ExpoRoot context={routes} location={location} />
      </StartupGate>
    </AppProviders>,
  );
  await act(async () => {});
  return services;
}

beforeEach(() => {
  usePasswordOfferStore.setState({ isPending: false });
  fakeApi.on("GET /auth/session", buildSession());
  fakeApi.on("POST /auth/logout", null);
  fakeApi.on("POST /auth/login", { token: SESSION_TOKEN });
  fakeApi.on("POST /auth/magic/redeem", { token: SESSION_TOKEN });
});
