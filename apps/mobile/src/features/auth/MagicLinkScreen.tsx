import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { getErrorMessage, isUnreachableError } from "@/api";
import { Button } from "@/components";
import { useReturnHome, useSessionQuery } from "@/features/session";
import { colors } from "@/theme";
import { AUTH_ERROR_MESSAGES } from "./AuthErrorNotice";
import { AuthActions, AuthPage } from "./AuthPage";
import { useLinkSignIn, useLinkSignInAttempt } from "./signInMutations";

/** Opened by `parakh://auth/magic?token=…`. */
export function MagicLinkScreen() {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  // A second link can arrive while the first one's error is on screen.
  return <LinkRedemption key={token} token={token} />;
}

function LinkRedemption({ token }: { token: string }) {
  const signedInEmail = useSessionQuery().data?.user.email;
  const returnHome = useReturnHome();
  const linkSignIn = useLinkSignIn();
  const attempt = useLinkSignInAttempt(token);
  const isSuccess = attempt?.status === "success";
  const redeemLink = () => linkSignIn.mutate(token);

  // A signed-in user is asked first, so that someone else's link cannot switch their account.
  const redeemIfSignedOut = useEffectEvent(() => {
    if (!signedInEmail && !attempt) redeemLink();
  });
  useEffect(() => redeemIfSignedOut(), []);

  const leaveScreen = useEffectEvent(returnHome);
  useEffect(() => {
    if (isSuccess) leaveScreen();
  }, [isSuccess]);

  if (attempt?.error) {
    const canRetry = isUnreachableError(attempt.error);
    return (
      <AuthPage
        title="This link didn’t work"
        message={getErrorMessage(attempt.error, AUTH_ERROR_MESSAGES)}
      >
        <AuthActions>
          {canRetry && <Button label="Retry" onPress={redeemLink} />}
          <Button
            label={signedInEmail ? "Back to Parakh" : "Back to sign in"}
            variant={canRetry ? "outlined" : "primary"}
            onPress={returnHome}
          />
        </AuthActions>
      </AuthPage>
    );
  }
  if (signedInEmail && !attempt) {
    return (
      <AuthPage
        title="You’re already signed in"
        message={`This link opens the account it was sent to, and signs out ${signedInEmail}.`}
      >
        <AuthActions>
          <Button label="Use this link" onPress={redeemLink} />
          <Button label="Stay signed in" variant="outlined" onPress={returnHome} />
        </AuthActions>
      </AuthPage>
    );
  }
  return (
    <AuthPage title="Signing you in" message="This takes only a moment.">
      <ActivityIndicator aria-label="Signing you in" color={colors.accent} style={styles.spinner} />
    </AuthPage>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: "flex-start" } });
