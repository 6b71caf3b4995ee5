import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { getApiError, invalidateTags, queryClient, showErrorToast } from "@/api";
import { type ConsumerResponse, createConsumer, updateConsumer } from "@/api/generated";
import { getConsumerQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { showToast } from "@/components";
import {
  type ConsumerValues,
  consumerSchema,
  INVALID_FIELD_MESSAGES,
  toConsumerValues,
} from "./consumerSchema";

const DUPLICATE_MESSAGES: Partial<Record<string, string>> = {
  duplicate_email: "Another consumer already has this email.",
  duplicate_phone: "Another consumer already has this phone number.",
};

const isFieldName = (name: string): name is keyof typeof INVALID_FIELD_MESSAGES =>
  name in INVALID_FIELD_MESSAGES;

/** Edits `consumer`, or adds a new one when it is undefined. */
export function useConsumerForm(
  consumer: ConsumerResponse | undefined,
  onSaved: (consumer: ConsumerResponse) => void,
) {
  const form = useForm({
    resolver: zodResolver(consumerSchema),
    values: toConsumerValues(consumer),
    resetOptions: { keepDirtyValues: true },
    mode: "onTouched",
  });
  const { dirtyFields } = form.formState;

  async function saveConsumer(values: ConsumerValues): Promise<ConsumerResponse> {
    if (!consumer) return (await createConsumer({ body: values })).data;
    // Sending an untouched field could undo a change made meanwhile, such as withdrawn consent.
    const changes = Object.entries(values).filter(
      ([name]) => dirtyFields[name as keyof ConsumerValues],
    );
    const path = { consumer_id: consumer.id };
    return (await updateConsumer({ path, body: Object.fromEntries(changes) })).data;
  }

  function showSaveError(error: unknown) {
    const { code = "", fieldErrors } = getApiError(error) ?? {};
    const fieldNames = Object.keys(fieldErrors ?? {}).filter(isFieldName);
    if (fieldNames.length === 0) showErrorToast(error);
    for (const name of fieldNames) {
      const message = DUPLICATE_MESSAGES[code] ?? INVALID_FIELD_MESSAGES[name];
      form.setError(name, { type: code, message }, { shouldFocus: true });
    }
  }

  const save = useMutation({
    mutationFn: saveConsumer,
    onSuccess(saved) {
      queryClient.setQueryData(getConsumerQueryKey({ path: { consumer_id: saved.id } }), saved);
      void invalidateTags("consumers", "alerts");
      showToast({ message: consumer ? "Changes saved" : "Consumer added" });
      onSaved(saved);
    },
    onError: showSaveError,
  });

  const hasDuplicateError = Object.values(form.formState.errors).some(
    ({ type }) => String(type) in DUPLICATE_MESSAGES,
  );
  return {
    form,
    submitForm: form.handleSubmit((values) => save.mutate(values)),
    isSaving: save.isPending,
    duplicateId: hasDuplicateError ? getApiError(save.error)?.existingId : undefined,
  };
}
