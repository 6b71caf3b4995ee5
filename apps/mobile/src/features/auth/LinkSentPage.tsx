import { useMutation } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { BackHandler } from "react-native";
import { requestSignInLinkMutation } from "@/api/generated/@tanstack/react-query.gen";
import { Button, showToast } from "@/components";
import { AuthErrorNotice } from "./AuthErrorNotice";
import { AuthActions, AuthPage, AuthSecondaryAction } from "./AuthPage";
import { PasteLinkSheet } from "./PasteLinkSheet";

export function LinkSentPage({ email, onBack }: { email: string; onBack: () => void }) {
  const [isPasteSheetVisible, setIsPasteSheetVisible] = useState(false);
  const resend = useMutation({
    ...requestSignInLinkMutation(),
    onSuccess: () => showToast({ message: "We’ve sent a new link." }),
  });

  // This page is a state of the Sign in route, so Android's back button would leave the app.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  return (
    <AuthPage
      title="Check your email"
      message={`We’ve sent a sign-in link to ${email}. Open it on this phone. It works once, for 15 minutes.`}
    >
      <AuthErrorNotice error={resend.error} />
      <AuthActions>
        <Button
          label="Paste the link"
          icon="clipboard-outline"
          onPress={() => setIsPasteSheetVisible(true)}
        />
        <Button
          label="Send it again"
          variant="outlined"
          isBusy={resend.isPending}
          onPress={() => resend.mutate({ body: { email } })}
        />
        <AuthSecondaryAction label="Back to sign in" onPress={onBack} />
      </AuthActions>
      <PasteLinkSheet
        isVisible={isPasteSheetVisible}
        onClose={() => setIsPasteSheetVisible(false)}
      />
    </AuthPage>
  );
}
