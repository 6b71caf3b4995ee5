import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useIsOffline } from "@/api";
import { ConfirmDialog, showToast } from "@/components";
import { getSettingsErrorMessage } from "./settingsErrors";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  confirmationText?: string;
  runAction: () => Promise<unknown>;
};

/** Runs a server action after a dialog, which stays open to show a failure. */
export function useConfirmation() {
  const isOffline = useIsOffline();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const action = useMutation({
    mutationFn: ({ runAction }: Confirmation) => runAction(),
    onSuccess(_, { successMessage }) {
      setIsVisible(false);
      showToast({ message: successMessage });
    },
  });

  function requestConfirmation(request: Confirmation) {
    action.reset();
    setConfirmation(request);
    setIsVisible(true);
  }

  const confirmationDialog = confirmation && (
    <ConfirmDialog
      {...confirmation}
      isVisible={isVisible}
      isBusy={action.isPending}
      isDisabled={isOffline}
      error={getSettingsErrorMessage(action.error)}
      onConfirm={() => action.mutate(confirmation)}
      onCancel={() => setIsVisible(false)}
    />
  );

  return { requestConfirmation, confirmationDialog };
}
