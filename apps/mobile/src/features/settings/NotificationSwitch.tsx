import { useMutation } from "@tanstack/react-query";
import { invalidateTags, showErrorToast, useIsOffline } from "@/api";
import { updateOwnMemberMutation } from "@/api/generated/@tanstack/react-query.gen";
import { SwitchRow } from "@/components";
import { useSession } from "@/features/session";

export function NotificationSwitch() {
  const { member } = useSession();
  const isOffline = useIsOffline();
  const update = useMutation({
    ...updateOwnMemberMutation(),
    onSuccess: () => invalidateTags("auth"),
    onError: showErrorToast,
  });
  const pendingValue = update.isPending ? update.variables.body.notificationsEnabled : null;

  return (
    <SwitchRow
      title="Counterfeit alerts"
      subtitle="By push, or else by email"
      value={pendingValue ?? member.notificationsEnabled}
      onValueChange={(notificationsEnabled) => update.mutate({ body: { notificationsEnabled } })}
      isDisabled={isOffline || update.isPending}
    />
  );
}
