import { router } from "expo-router";
import { type SessionStage, useSessionStage } from "./sessionStage";

const HOME_PATHS: Record<SessionStage, string> = {
  signedOut: "/sign-in",
  loading: "/",
  noBrand: "/welcome",
  passwordOffer: "/set-password",
  member: "/",
};

/** Returns a function that leaves an unguarded screen for the first screen of the user's stage. */
export function useReturnHome(): () => void {
  const stage = useSessionStage();
  return () => router.dismissTo(HOME_PATHS[stage]);
}
