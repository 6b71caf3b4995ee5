import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";
import { useSessionRestore } from "@/features/session";
import { fontAssets } from "@/theme/fontAssets";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionRestore();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
