import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { invalidateTags } from "@/api";
import { createApiKeyMutation } from "@/api/generated/@tanstack/react-query.gen";
import { FormTextField, useDiscardPrompt } from "@/components";
import { AdminOnly } from "@/features/session";
import { SettingsForm } from "../SettingsForm";
import { getSettingsErrorMessage } from "../settingsErrors";
import { CreatedKeyPage } from "./CreatedKeyPage";

const apiKeySchema = z.object({
  name: z.string().trim().min(1, "Give the key a name.").max(60, "Use at most 60 characters."),
});

export function NewApiKeyScreen() {
  return (
    <AdminOnly>
      <ApiKeyForm />
    </AdminOnly>
  );
}

function ApiKeyForm() {
  const form = useForm({ resolver: zodResolver(apiKeySchema), defaultValues: { name: "" } });
  const creation = useMutation({
    ...createApiKeyMutation(),
    // The result holds the key, which must not outlive this screen.
    gcTime: 0,
    onSettled: () => void invalidateTags("api-keys"),
  });
  const { discardPrompt } = useDiscardPrompt(form.formState.isDirty && !creation.data);

  if (creation.data) return <CreatedKeyPage secret={creation.data.key} />;
  return (
    <SettingsForm
      title="New API key"
      submitLabel="Create key"
      onSubmit={form.handleSubmit((body) => creation.mutate({ body }))}
      isSaving={creation.isPending}
      errorMessage={getSettingsErrorMessage(creation.error)}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Key name"
        placeholder="Consumer app"
        hint="Say where it’s used, so you know what stops if you revoke it."
        autoComplete="off"
      />
      {discardPrompt}
    </SettingsForm>
  );
}
