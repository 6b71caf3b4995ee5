import type { ErrorBoundaryProps } from "expo-router";
import { ErrorState, Screen } from "@/components";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Parakh couldn’t show this screen. Everything you saved is safe."
        onRetry={retry}
      />
    </Screen>
  );
}
