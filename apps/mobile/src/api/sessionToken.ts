import { create } from "zustand";

type SessionTokenState = {
  token: string | null;
  /** True when the server, and not the user, ended the last session. */
  wasRejected: boolean;
};

export const useSessionTokenStore = create<SessionTokenState>(() => ({
  token: null,
  wasRejected: false,
}));

export function toAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function getAuthorizationHeaders(): Record<string, string> {
  return toAuthorizationHeaders(useSessionTokenStore.getState().token);
}

export function rejectSessionToken(): void {
  useSessionTokenStore.setState({ token: null, wasRejected: true });
}
