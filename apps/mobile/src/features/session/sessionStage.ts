import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";
import { getSessionOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useSessionTokenStore } from "@/api/sessionToken";

export type SessionStage = "signedOut" | "loading" | "noBrand" | "passwordOffer" | "member";

/** Set by a sign-in by link, which is both sign-up and password recovery. */
export const usePasswordOfferStore = create(() => ({ isPending: false }));

export function useSessionQuery() {
  const isSignedIn = useSessionTokenStore((state) => state.token !== null);
  return useQuery({ ...getSessionOptions(), enabled: isSignedIn });
}

/** Decides which group of screens the user may see. */
export function useSessionStage(): SessionStage {
  const isSignedIn = useSessionTokenStore((state) => state.token !== null);
  const isPasswordOfferPending = usePasswordOfferStore((state) => state.isPending);
  const { data: session } = useSessionQuery();

  if (!isSignedIn) return "signedOut";
  if (!session) return "loading";
  if (!session.member) return "noBrand";
  return isPasswordOfferPending && !session.isCurrentPasswordRequired ? "passwordOffer" : "member";
}
