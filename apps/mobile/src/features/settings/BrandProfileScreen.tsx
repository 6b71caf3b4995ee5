import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { invalidateTags } from "@/api";
import { updateBrandMutation } from "@/api/generated/@tanstack/react-query.gen";
import { showToast, useDiscardPrompt } from "@/components";
import { BrandFields } from "@/features/auth/BrandFields";
import { brandSchema } from "@/features/auth/schemas";
import { AdminOnly, useSession } from "@/features/session";
import { SettingsForm } from "./SettingsForm";
import { getSettingsErrorMessage } from "./settingsErrors";

export function BrandProfileScreen() {
  return (
    <AdminOnly>
      <BrandProfileForm />
    </AdminOnly>
  );
}

function BrandProfileForm() {
  const { name, category } = useSession().brand;
  const form = useForm({ resolver: zodResolver(brandSchema), defaultValues: { name, category } });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);
  const update = useMutation({
    ...updateBrandMutation(),
    async onSuccess() {
      await invalidateTags("auth");
      showToast({ message: "Brand profile saved" });
      leaveScreen(router.back);
    },
  });

  return (
    <SettingsForm
      title="Brand profile"
      submitLabel="Save"
      onSubmit={form.handleSubmit((body) => update.mutate({ body }))}
      isSaving={update.isPending}
      errorMessage={getSettingsErrorMessage(update.error)}
    >
      <BrandFields control={form.control} />
      {discardPrompt}
    </SettingsForm>
  );
}
