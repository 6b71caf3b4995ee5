import { Image } from "expo-image";
import { getSession } from "@/api/generated";
import { getSessionQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { eraseOfflineCache, restoreOfflineCache } from "@/api/offlineCache";
import { queryClient } from "@/api/queryClient";
import { toAuthorizationHeaders, useSessionTokenStore } from "@/api/sessionToken";
import type { Services } from "@/services";
import { restoreSignedOutTokens, revokeSession } from "./sessionRevocation";

/** Removes everything that the device holds of an account. */
export async function eraseAccountData(services: Services): Promise<void> {
  queryClient.removeQueries();
  const mutationCache = queryClient.getMutationCache();
  // A pending mutation may be the sign-in that is calling this.
  for (const mutation of mutationCache.getAll()) {
    if (mutation.state.status !== "pending") mutationCache.remove(mutation);
  }
  await Promise.all([
    services.tokenStorage.clear(),
    eraseOfflineCache(),
    services.fileSharing.clearFiles(),
    services.system.dismissNotifications(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

export async function restoreSession(services: Services): Promise<void> {
  await restoreSignedOutTokens(services.tokenStorage);
  const token = await services.tokenStorage.load();
  if (token === null) return eraseOfflineCache();
  await restoreOfflineCache();
  useSessionTokenStore.setState({ token });
}

export async function startSession(services: Services, token: string): Promise<void> {
  // Erasing before the token is saved means that stored data always belongs to the stored token.
  await eraseAccountData(services);
  await services.tokenStorage.save(token);
  // Read first, so that the sign-in screen stays up until the next screen is known.
  await queryClient.prefetchQuery({
    queryKey: getSessionQueryKey(),
    queryFn: async () => (await getSession({ headers: toAuthorizationHeaders(token) })).data,
  });
  useSessionTokenStore.setState({ token, wasRejected: false });
}

/** Returns to Sign in and erases the account's data, without telling the server. */
export function endSession(): void {
  useSessionTokenStore.setState({ token: null, wasRejected: false });
}

/** Ends the current session, if any: on the device at once, and on the server when it answers. */
export function signOut({ tokenStorage }: Services): void {
  const { token } = useSessionTokenStore.getState();
  if (token) void revokeSession(tokenStorage, token);
  endSession();
}
