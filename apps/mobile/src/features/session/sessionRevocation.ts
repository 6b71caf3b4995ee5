import { useEffect } from "react";
import { getApiError, useIsOffline } from "@/api";
import { logOut } from "@/api/generated";
import { toAuthorizationHeaders } from "@/api/sessionToken";
import { type TokenStorage, useServices } from "@/services";

const REVOCATION_RETRY_INTERVAL_MS = 30_000;

// Until the server ends these sessions, it keeps pushing the brand's alerts to this phone.
let signedOutTokens: string[] = [];

async function sendRevocation(tokenStorage: TokenStorage, token: string): Promise<void> {
  try {
    await logOut({ headers: toAuthorizationHeaders(token) });
  } catch (error) {
    const isAlreadyEnded = getApiError(error)?.status === 401;
    if (!isAlreadyEnded) return;
  }
  signedOutTokens = signedOutTokens.filter((otherToken) => otherToken !== token);
  await tokenStorage.saveSignedOutTokens(signedOutTokens);
}

/** Ends the session of `token` on the server, or stores the token until that is possible. */
export async function revokeSession(tokenStorage: TokenStorage, token: string): Promise<void> {
  signedOutTokens = [...signedOutTokens, token];
  await Promise.all([
    tokenStorage.saveSignedOutTokens(signedOutTokens),
    sendRevocation(tokenStorage, token),
  ]);
}

export async function restoreSignedOutTokens(tokenStorage: TokenStorage): Promise<void> {
  signedOutTokens = await tokenStorage.loadSignedOutTokens();
}

/** Retries the stored revocations on reconnection, and on an interval while online. */
export function useRevocationRetry(isEnabled: boolean): void {
  const { tokenStorage } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isEnabled || isOffline) return;
    function retryRevocations() {
      for (const token of signedOutTokens) void sendRevocation(tokenStorage, token);
    }
    retryRevocations();
    const timer = setInterval(retryRevocations, REVOCATION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, isOffline, tokenStorage]);
}
