import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { getApiError, invalidateTags } from "@/api";
import { setPasswordMutation } from "@/api/generated/@tanstack/react-query.gen";
import { FormTextField, showToast, Text, useDiscardPrompt } from "@/components";
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from "@/features/auth/schemas";
import { useSession } from "@/features/session";
import { SettingsForm } from "../SettingsForm";
import { getSettingsErrorMessage } from "../settingsErrors";

const formSchema = z.object({ currentPassword: z.string(), newPassword: newPasswordSchema });

const isCurrentPasswordError = (error: unknown) =>
  Boolean(getApiError(error)?.fieldErrors?.currentPassword);

export function PasswordScreen() {
  const { user, isCurrentPasswordRequired } = useSession();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);
  const update = useMutation({
    ...setPasswordMutation(),
    // The mutation's variables hold both passwords.
    gcTime: 0,
    onSuccess() {
      showToast({ message: "Password saved" });
      leaveScreen(router.back);
      void invalidateTags("auth");
    },
    async onError(error) {
      if (!isCurrentPasswordError(error)) return;
      // The 15 minutes after a sign-in by link may have just ended, which reveals the field.
      await invalidateTags("auth");
      form.setError("currentPassword", { message: getSettingsErrorMessage(error) ?? "" });
    },
  });

  return (
    <SettingsForm
      title={user.hasPassword ? "Change password" : "Set a password"}
      submitLabel="Save password"
      onSubmit={form.handleSubmit((body) => update.mutate({ body }))}
      isSaving={update.isPending}
      errorMessage={
        isCurrentPasswordError(update.error) ? null : getSettingsErrorMessage(update.error)
      }
    >
      {isCurrentPasswordRequired && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign out and use a sign-in link."
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      )}
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        isPassword
        autoComplete="new-password"
      />
      <Text variant="secondary" tone="secondary">
        Saving signs you out on your other phones.
      </Text>
      {discardPrompt}
    </SettingsForm>
  );
}
