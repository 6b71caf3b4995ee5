import { EmptyState, Screen } from "@/components";
import { useReturnHome } from "@/features/session";

export function NotFoundScreen() {
  const returnHome = useReturnHome();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be incomplete, or meant for a newer version of Parakh."
        action={{ label: "Back to Parakh", onPress: returnHome }}
      />
    </Screen>
  );
}
