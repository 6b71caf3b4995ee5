import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { forgetQuery, getErrorMessage, ignoreNotFound, invalidateTags, useIsOffline } from "@/api";
import { type ConsumerResponse, deleteConsumer } from "@/api/generated";
import { getConsumerQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { Button, ConfirmDialog, showToast } from "@/components";

export function ConsumerActions({ consumer }: { consumer: ConsumerResponse }) {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const path = { consumer_id: consumer.id };
  const deletion = useMutation({
    mutationFn: () => deleteConsumer({ path }).catch(ignoreNotFound),
    onSuccess() {
      setIsConfirming(false);
      router.back();
      showToast({ message: "Consumer deleted" });
      forgetQuery(getConsumerQueryKey({ path }));
      void invalidateTags("consumers", "alerts");
    },
  });

  function confirmDeletion() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={confirmDeletion}
        isDisabled={isOffline}
        isFlexible
      />
      <Button
        label="Edit"
        icon="create-outline"
        variant="outlined"
        onPress={() => router.navigate(`/consumers/${consumer.id}/edit`)}
        isDisabled={isOffline}
        isFlexible
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${consumer.name}?`}
        message="Their details are erased for good. Their counterfeit reports stay, without their name."
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isPending}
        isDisabled={isOffline}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
