export { AdminOnly } from "./AdminOnly";
export {
  type MemberSession,
  MemberSessionProvider,
  useIsAdmin,
  useSession,
} from "./MemberSessionProvider";
export { endSession, signOut, startSession } from "./sessionLifecycle";
export {
  type SessionStage,
  usePasswordOfferStore,
  useSessionQuery,
  useSessionStage,
} from "./sessionStage";
export { useReturnHome } from "./useReturnHome";
export { useSessionRestore } from "./useSessionRestore";
export { useSignOut } from "./useSignOut";
