import { ExpoRoot } from "expo-router";
import type { Services } from "@/services";
import { AppProviders } from "./AppProviders";
import { StartupGate } from "./StartupGate";

// This component must hold no state: each render of ExpoRoot remounts every screen and reads the
// launch link again.
export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <StartupGate>
        <ExpoRoot context={require.context("./app")} />
      </StartupGate>
    </AppProviders>
  );
}
