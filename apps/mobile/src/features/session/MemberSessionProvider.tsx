import { createContext, type PropsWithChildren, use } from "react";
import type { BrandResponse, MemberResponse, SessionResponse } from "@/api/generated";
import { useSessionQuery } from "./sessionStage";

export type MemberSession = SessionResponse & { member: MemberResponse; brand: BrandResponse };

const MemberSessionContext = createContext<MemberSession | null>(null);

function isMemberSession(session: SessionResponse | undefined): session is MemberSession {
  return Boolean(session?.member && session.brand);
}

/** Renders its children only while the user is a member of a brand. */
export function MemberSessionProvider({ children }: PropsWithChildren) {
  const { data: session } = useSessionQuery();
  if (!isMemberSession(session)) return null;
  return <MemberSessionContext value={session}>{children}</MemberSessionContext>;
}

export function useSession(): MemberSession {
  const session = use(MemberSessionContext);
  if (!session) throw new Error("useSession was called outside MemberSessionProvider");
  return session;
}

export function useIsAdmin(): boolean {
  return useSession().member.role === "admin";
}
