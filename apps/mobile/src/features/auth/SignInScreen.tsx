import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { requestSignInLinkMutation } from "@/api/generated/@tanstack/react-query.gen";
import { useSessionTokenStore } from "@/api/sessionToken";
import { Button, FormTextField, Notice, Text } from "@/components";
import { AuthErrorNotice } from "./AuthErrorNotice";
import { AuthActions, AuthPage, AuthSecondaryAction } from "./AuthPage";
import { LinkSentPage } from "./LinkSentPage";
import { PasteLinkSheet } from "./PasteLinkSheet";
import { signInSchema } from "./schemas";
import { usePasswordSignIn } from "./signInMutations";

export function SignInScreen() {
  const wasRejected = useSessionTokenStore((state) => state.wasRejected);
  const [isPasteSheetVisible, setIsPasteSheetVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const passwordSignIn = usePasswordSignIn();
  const linkRequest = useMutation(requestSignInLinkMutation());
  const error = passwordSignIn.error ?? linkRequest.error;

  const submitPassword = form.handleSubmit((credentials) => {
    if (passwordSignIn.isPending) return;
    linkRequest.reset();
    passwordSignIn.mutate(credentials);
  });

  async function requestLink() {
    passwordSignIn.reset();
    form.clearErrors("password");
    if (await form.trigger("email", { shouldFocus: true })) {
      linkRequest.mutate({ body: { email: form.getValues("email").trim() } });
    }
  }

  if (linkRequest.isSuccess) {
    return <LinkSentPage email={linkRequest.variables.body.email} onBack={linkRequest.reset} />;
  }
  return (
    <AuthPage
      isWordmark
      title="Parakh"
      message="See where fakes of your products turn up, and act on them the same day."
    >
      {wasRejected && !error && <Notice message="Your session has ended. Sign in again." />}
      <FormTextField
        control={form.control}
        name="email"
        label="Work email"
        icon="mail-outline"
        placeholder="name@company.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />
      <AuthErrorNotice error={error} />
      <AuthActions>
        <Button label="Sign in" isBusy={passwordSignIn.isPending} onPress={submitPassword} />
        <Button
          label="Email me a sign-in link"
          icon="link-outline"
          variant="outlined"
          isBusy={linkRequest.isPending}
          onPress={requestLink}
        />
        <Text variant="secondary" tone="muted" align="center">
          New here, or forgot your password? Use the link.
        </Text>
        <AuthSecondaryAction label="I have a link" onPress={() => setIsPasteSheetVisible(true)} />
      </AuthActions>
      <PasteLinkSheet
        isVisible={isPasteSheetVisible}
        onClose={() => setIsPasteSheetVisible(false)}
      />
    </AuthPage>
  );
}
