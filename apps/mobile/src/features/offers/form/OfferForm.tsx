import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import { type FieldErrors, useForm } from "react-hook-form";
import { QueryBanner, useIsOffline } from "@/api";
import type { OfferResponse } from "@/api/generated";
import { Button, Screen, ScreenHeader, showToast, useDiscardPrompt } from "@/components";
import { ENDED_MESSAGE, showOfferError } from "../offerErrors";
import { SAVED_MESSAGES } from "../offerText";
import { PublishDialog } from "../PublishDialog";
import { OfferFields } from "./OfferFields";
import { type OfferFormValues, offerFormSchema } from "./offerFormValues";
import { useImageUpload } from "./useImageUpload";
import { useSaveOffer } from "./useSaveOffer";

type Props = { title: string; initialValues: OfferFormValues; editedOffer?: OfferResponse };

export function OfferForm({ title, initialValues, editedOffer }: Props) {
  const isOffline = useIsOffline();
  const form = useForm({ resolver: zodResolver(offerFormSchema), defaultValues: initialValues });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);
  const saveOffer = useSaveOffer(editedOffer?.id);
  const imageUpload = useImageUpload((imageId) =>
    form.setValue("imageId", imageId, { shouldDirty: true }),
  );
  const [valuesToPublish, setValuesToPublish] = useState<OfferFormValues | null>(null);
  // Stays true after a save, while the screen slides away.
  const isSaving = saveOffer.isPending || saveOffer.isSuccess;
  const isPublished = editedOffer !== undefined && editedOffer.status !== "draft";

  function submitOffer(values: OfferFormValues, isPublishing: boolean) {
    saveOffer.mutate(
      { values, isPublishing },
      {
        onSuccess(offer) {
          showToast({ message: SAVED_MESSAGES[offer.status] });
          leaveScreen(() => (editedOffer ? router.back() : router.replace(`/offers/${offer.id}`)));
        },
        onError: showOfferError,
        onSettled: () => setValuesToPublish(null),
      },
    );
  }

  function requestPublishing(values: OfferFormValues) {
    if (Date.parse(values.endsAt) > Date.now()) {
      setValuesToPublish(values);
      return;
    }
    form.setError("endsAt", { message: ENDED_MESSAGE });
    showToast({ tone: "error", message: ENDED_MESSAGE });
  }

  // An earlier start can make a scheduled offer live, which no edit can undo.
  function requestSaving(values: OfferFormValues) {
    if (isPublished && Date.parse(values.startsAt) <= Date.now()) requestPublishing(values);
    else submitOffer(values, false);
  }

  // An invalid text field takes focus and scrolls into view, which a date field can't.
  function showEndError({ endsAt }: FieldErrors<OfferFormValues>) {
    if (endsAt?.message) showToast({ tone: "error", message: endsAt.message });
  }

  const buttonProps = { isFlexible: true, isDisabled: isOffline || imageUpload.isUploading };
  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={title} onBack={router.back} />}
      banner={<QueryBanner />}
      footer={
        <>
          <Button
            {...buttonProps}
            variant={isPublished ? "primary" : "outlined"}
            label={isPublished ? "Save changes" : "Save draft"}
            isBusy={isSaving && !valuesToPublish}
            onPress={form.handleSubmit(requestSaving, showEndError)}
          />
          {!isPublished && (
            <Button
              {...buttonProps}
              label="Publish"
              isDisabled={buttonProps.isDisabled || isSaving}
              onPress={form.handleSubmit(requestPublishing, showEndError)}
            />
          )}
        </>
      }
    >
      <OfferFields form={form} imageUpload={imageUpload} />
      <PublishDialog
        startsAt={form.getValues("startsAt")}
        zones={form.getValues("zones")}
        isVisible={valuesToPublish !== null}
        isBusy={isSaving}
        onConfirm={() => valuesToPublish && submitOffer(valuesToPublish, true)}
        onCancel={() => setValuesToPublish(null)}
      />
      {discardPrompt}
    </Screen>
  );
}
