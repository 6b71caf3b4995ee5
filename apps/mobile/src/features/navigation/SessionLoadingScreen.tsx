import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/api";
import { BrandMark, Button, ErrorState, Screen } from "@/components";
import { useSessionQuery, useSignOut } from "@/features/session";

/** Shown when there is a session token but no stored copy of the session. */
export function SessionLoadingScreen() {
  const session = useSessionQuery();
  const signOut = useSignOut();

  if (!session.error) {
    return (
      <View role="progressbar" aria-label="Signing you in" style={styles.centered}>
        <BrandMark size={72} />
      </View>
    );
  }
  return (
    <Screen
      footer={<Button label="Sign out" variant="outlined" isFlexible onPress={signOut.mutate} />}
    >
      <ErrorState
        title="Couldn’t load your account"
        message={getErrorMessage(session.error)}
        onRetry={() => session.refetch()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: "center", justifyContent: "center" },
});
