import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { getApiError, invalidateTags } from "@/api";
import type { InvitationInput } from "@/api/generated";
import { createInvitationMutation } from "@/api/generated/@tanstack/react-query.gen";
import {
  FieldFrame,
  FormTextField,
  SegmentedControl,
  showToast,
  useDiscardPrompt,
} from "@/components";
import { AdminOnly } from "@/features/session";
import { ROLE_DISPLAYS } from "../roles";
import { SettingsForm } from "../SettingsForm";
import { getSettingsErrorMessage } from "../settingsErrors";

const ROLES = ["analyst", "admin"] as const;
const INVALID_EMAIL_MESSAGE = "Enter an email like name@company.com.";

const invitationSchema = z.object({
  email: z.string().trim().pipe(z.email(INVALID_EMAIL_MESSAGE)),
  role: z.enum(ROLES),
});

const isEmailError = (error: unknown) => Boolean(getApiError(error)?.fieldErrors?.email);

export function InviteScreen() {
  return (
    <AdminOnly>
      <InvitationForm />
    </AdminOnly>
  );
}

function InvitationForm() {
  const form = useForm<InvitationInput>({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: "", role: "analyst" },
  });
  const { field: role } = useController({ control: form.control, name: "role" });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);
  const creation = useMutation({
    ...createInvitationMutation(),
    onSuccess() {
      showToast({ message: "Invitation sent" });
      leaveScreen(router.back);
      void invalidateTags("members");
    },
    onError(error) {
      if (!isEmailError(error)) return;
      const isConflict = getApiError(error)?.status === 409;
      const message = isConflict ? getSettingsErrorMessage(error) : INVALID_EMAIL_MESSAGE;
      form.setError("email", { message: message ?? "" });
    },
  });

  return (
    <SettingsForm
      title="Invite a teammate"
      submitLabel="Send invitation"
      onSubmit={form.handleSubmit((body) => creation.mutate({ body }))}
      isSaving={creation.isPending}
      errorMessage={isEmailError(creation.error) ? null : getSettingsErrorMessage(creation.error)}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Their work email"
        icon="mail-outline"
        hint="They have 7 days to sign in with it and accept."
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FieldFrame label="Role" hint={ROLE_DISPLAYS[role.value].summary}>
        <SegmentedControl
          label="Role"
          options={ROLES.map((value) => ({ value, label: ROLE_DISPLAYS[value].label }))}
          value={role.value}
          onChange={role.onChange}
        />
      </FieldFrame>
      {discardPrompt}
    </SettingsForm>
  );
}
