import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { ignoreNotFound, useIsOffline } from "@/api";
import { deleteOffer, type OfferResponse, publishOffer, withdrawOffer } from "@/api/generated";
import { Button, ConfirmDialog, showToast } from "@/components";
import { showOfferError } from "./offerErrors";
import { isPublished } from "./offerStatus";
import { SAVED_MESSAGES } from "./offerText";
import { PublishDialog } from "./PublishDialog";
import { cacheOffer, forgetOffer, invalidateOffers, shouldRetryWrite } from "./queries";

type Command = "publish" | "withdraw" | "delete";

async function runCommand(command: Command, offerId: string): Promise<OfferResponse | null> {
  const request = { path: { offer_id: offerId } };
  if (command === "delete") {
    await deleteOffer(request).catch(ignoreNotFound);
    return null;
  }
  const { data } = await (command === "publish" ? publishOffer(request) : withdrawOffer(request));
  return data;
}

/** The footer buttons that the offer's status allows, with their confirmations. */
export function OfferActions({ offer }: { offer: OfferResponse }) {
  const isOffline = useIsOffline();
  const [pendingCommand, setPendingCommand] = useState<Command | null>(null);
  const mutation = useMutation({
    mutationFn: (command: Command) => runCommand(command, offer.id),
    retry: shouldRetryWrite,
    onSuccess(changedOffer) {
      if (changedOffer) {
        cacheOffer(changedOffer);
        showToast({ message: SAVED_MESSAGES[changedOffer.status] });
        return;
      }
      router.back();
      forgetOffer(offer.id);
      showToast({ message: "Draft deleted" });
    },
    onError(error) {
      showOfferError(error);
      invalidateOffers();
    },
    onSettled: () => setPendingCommand(null),
  });

  const isDraft = offer.status === "draft";
  const buttonProps = { isFlexible: true, isDisabled: isOffline };
  const getDialogProps = (command: Command) => ({
    isVisible: pendingCommand === command,
    isBusy: mutation.isPending,
    onConfirm: () => mutation.mutate(command),
    onCancel: () => setPendingCommand(null),
  });

  return (
    <>
      {isDraft && (
        <Button
          {...buttonProps}
          variant="danger"
          label="Delete"
          onPress={() => setPendingCommand("delete")}
        />
      )}
      {isPublished(offer.status) && (
        <Button
          {...buttonProps}
          variant="danger"
          icon="stop-circle-outline"
          label="Withdraw"
          onPress={() => setPendingCommand("withdraw")}
        />
      )}
      {(isDraft || offer.status === "scheduled") && (
        <Button
          {...buttonProps}
          variant={isDraft ? "outlined" : "primary"}
          label="Edit"
          onPress={() => router.navigate(`/offers/${offer.id}/edit`)}
        />
      )}
      {isDraft && (
        <Button {...buttonProps} label="Publish" onPress={() => setPendingCommand("publish")} />
      )}

      <PublishDialog {...getDialogProps("publish")} startsAt={offer.startsAt} zones={offer.zones} />
      <ConfirmDialog
        {...getDialogProps("withdraw")}
        title="Withdraw this offer?"
        message={`Consumers won’t see “${offer.title}” from now on. It stays in your list, and you can duplicate it.`}
        confirmLabel="Withdraw"
        isDestructive
        isDisabled={isOffline}
      />
      <ConfirmDialog
        {...getDialogProps("delete")}
        title="Delete this draft?"
        message={`“${offer.title}” will be deleted for everyone on your team.`}
        confirmLabel="Delete draft"
        isDestructive
        isDisabled={isOffline}
      />
    </>
  );
}
