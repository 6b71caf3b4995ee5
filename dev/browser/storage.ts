import type { TokenStorage } from "@/services";

const TOKEN_KEY = "parakh.dev.sessionToken";
const SIGNED_OUT_TOKENS_KEY = "parakh.dev.signedOutTokens";

/** Tests set these, so that several server stacks can share one bundle. */
export function readOverride(
  name: "apiUrl" | "pushGatewayUrl" | "pushPermission" | "launchPayload",
): string | null {
  return localStorage.getItem(`parakh.dev.${name}`);
}

export const tokenStorage: TokenStorage = {
  load: async () => localStorage.getItem(TOKEN_KEY),
  save: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
  loadSignedOutTokens: async () => JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? "[]"),
  async saveSignedOutTokens(tokens) {
    localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens));
  },
};
