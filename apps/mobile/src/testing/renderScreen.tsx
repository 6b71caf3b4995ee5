import { act, render } from "@testing-library/react-native";
import { ExpoRoot, router, Stack, useGlobalSearchParams, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { AppProviders } from "@/AppProviders";
import { queryClient } from "@/api";
import { useConnectivityStore } from "@/api/connectivity";
import type { MemberResponse } from "@/api/generated";
import { getSessionQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { useSessionTokenStore } from "@/api/sessionToken";
import { OverlayProvider } from "@/components";
import { type MemberSession, MemberSessionProvider } from "@/features/session";
import { buildSession, SESSION_TOKEN } from "./buildSession";
import { createRouteContext } from "./createRouteContext";
import { fakeApi } from "./fakeApi";
import { createFakeServices, type ServiceOverrides } from "./fakeServices";

export const SCREEN_PATH = "/screen";

type Options = {
  role?: MemberResponse["role"];
  session?: MemberSession;
  /** Shows the offline state. Requests still succeed unless `fakeApi.disconnect()` is called. */
  isOffline?: boolean;
  params?: Record<string, string>;
  services?: ServiceOverrides;
};

let location = { pathname: "/", params: {} };

export const getPathname = () => location.pathname;
export const getSearchParams = () => location.params;

function Layout() {
  location = { pathname: usePathname(), params: useGlobalSearchParams() };
  return (
    <MemberSessionProvider>
      <OverlayProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </OverlayProvider>
    </MemberSessionProvider>
  );
}

/** Renders `element` for a signed-in member at `SCREEN_PATH`, in a real stack above "/". */
export async function renderScreen(element: ReactElement, options: Options = {}) {
  const session = options.session ?? buildSession({ role: options.role ?? "admin" });
  const services = createFakeServices(options.services);
  if (!fakeApi.has("GET /auth/session")) fakeApi.on("GET /auth/session", session);
  queryClient.setQueryData(getSessionQueryKey(), session);
  useSessionTokenStore.setState({ token: SESSION_TOKEN });
  useConnectivityStore.setState({ hasNetwork: !options.isOffline });

  const context = createRouteContext({
    _layout: Layout,
    index: () => null,
    screen: () => element,
    "[...otherPath]": () => null,
  });
  const result = render(
    <AppProviders services={services}>
      <ExpoRoot context={context} location="/" />
    </AppProviders>,
  );
  await act(async () => router.push({ pathname: SCREEN_PATH, params: options.params }));
  return { ...result, services };
}
