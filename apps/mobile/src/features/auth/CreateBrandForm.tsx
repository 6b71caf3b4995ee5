import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { invalidateTags } from "@/api";
import { createBrandMutation } from "@/api/generated/@tanstack/react-query.gen";
import { Button } from "@/components";
import { AuthErrorNotice } from "./AuthErrorNotice";
import { AuthActions } from "./AuthPage";
import { BrandFields } from "./BrandFields";
import { brandSchema } from "./schemas";

export function CreateBrandForm() {
  const form = useForm({
    resolver: zodResolver(brandSchema),
    defaultValues: { name: "", category: "" },
  });
  const creation = useMutation({
    ...createBrandMutation(),
    // Also after an error: a request that timed out may still have created the brand.
    onSettled: () => invalidateTags("auth"),
  });

  return (
    <>
      <BrandFields control={form.control} />
      <AuthErrorNotice error={creation.error} />
      <AuthActions>
        <Button
          label="Create brand"
          isBusy={creation.isPending}
          onPress={form.handleSubmit((body) => creation.mutate({ body }))}
        />
      </AuthActions>
    </>
  );
}
