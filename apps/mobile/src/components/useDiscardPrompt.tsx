import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

/**
 * Asks before the screen is left while `isDirty`. Render `discardPrompt`, and after a save
 * navigate through `leaveScreen`, which skips the question.
 */
export function useDiscardPrompt(isDirty: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(isDirty && !exit, ({ data }) => setBlockedAction(data.action));

  // Runs after the render that lifts the guard.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  function leaveScreen(navigate: () => void) {
    setExit({ navigate });
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) leaveScreen(() => navigation.dispatch(blockedAction));
  }

  const discardPrompt = (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { discardPrompt, leaveScreen };
}
