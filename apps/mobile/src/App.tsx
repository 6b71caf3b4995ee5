import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useSessionRestore } from "@/features/session";
import type { Services } from "@/services";
import { fontAssets } from "@/theme/fontAssets";
import { AppProviders } from "./AppProviders";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <Router />
    </AppProviders>
  );
}

function Router() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionRestore();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <ExpoRoot context={require.context("./app")} /> : null;
}
