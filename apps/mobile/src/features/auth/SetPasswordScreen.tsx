import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { invalidateTags } from "@/api";
import { setPasswordMutation } from "@/api/generated/@tanstack/react-query.gen";
import { Button, FormTextField, showToast } from "@/components";
import { usePasswordOfferStore, useSessionQuery } from "@/features/session";
import { AuthErrorNotice } from "./AuthErrorNotice";
import { AuthActions, AuthPage } from "./AuthPage";
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from "./schemas";

const formSchema = z.object({ newPassword: newPasswordSchema });

const closePasswordOffer = () => usePasswordOfferStore.setState({ isPending: false });

/** The offer that follows a sign-in by link. */
export function SetPasswordScreen() {
  const hasPassword = useSessionQuery().data?.user.hasPassword;
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { newPassword: "" } });
  const passwordChange = useMutation({
    ...setPasswordMutation(),
    onSuccess() {
      showToast({ message: "Password saved" });
      closePasswordOffer();
      void invalidateTags("auth");
    },
  });
  const submitPassword = form.handleSubmit((body) => {
    if (!passwordChange.isPending) passwordChange.mutate({ body });
  });

  return (
    <AuthPage
      title={hasPassword ? "Forgot your password?" : "Set a password"}
      message={
        hasPassword
          ? "You’re signed in. You can choose a new password now, which signs you out on other phones."
          : "Next time, sign in without waiting for an email. You can also do this later in Settings."
      }
    >
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => submitPassword()}
      />
      <AuthErrorNotice error={passwordChange.error} />
      <AuthActions>
        <Button label="Save password" isBusy={passwordChange.isPending} onPress={submitPassword} />
        <Button label="Not now" variant="outlined" onPress={closePasswordOffer} />
      </AuthActions>
    </AuthPage>
  );
}
