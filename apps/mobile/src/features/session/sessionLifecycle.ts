import { Image } from "expo-image";
import { getSession, logOut } from "@/api/generated";
import { getSessionQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { eraseOfflineCache, restoreOfflineCache } from "@/api/offlineCache";
import { queryClient } from "@/api/queryClient";
import {
  getAuthorizationHeaders,
  toAuthorizationHeaders,
  useSessionTokenStore,
} from "@/api/sessionToken";
import type { Services } from "@/services";

/** Removes everything that the device holds of an account. */
export async function eraseAccountData({ tokenStorage, fileSharing }: Services): Promise<void> {
  queryClient.removeQueries();
  const mutationCache = queryClient.getMutationCache();
  // A pending mutation may be the sign-in that is calling this.
  for (const mutation of mutationCache.getAll()) {
    if (mutation.state.status !== "pending") mutationCache.remove(mutation);
  }
  await Promise.all([
    tokenStorage.clear(),
    eraseOfflineCache(),
    fileSharing.clearFiles(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

export async function restoreSession(services: Services): Promise<void> {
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

/** Ends the session here even when the server cannot be reached to end it there. */
export async function signOut(): Promise<void> {
  void Promise.allSettled([logOut({ headers: getAuthorizationHeaders() })]);
  endSession();
}
