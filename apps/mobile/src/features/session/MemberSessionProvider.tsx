import { createContext, type PropsWithChildren, use, useState } from "react";
import type { BrandResponse, MemberResponse, SessionResponse } from "@/api/generated";
import { useSessionQuery } from "./sessionStage";

export type MemberSession = SessionResponse & { member: MemberResponse; brand: BrandResponse };

const MemberSessionContext = createContext<MemberSession | null>(null);

function isMemberSession(session: SessionResponse | undefined): session is MemberSession {
  return Boolean(session?.member && session.brand);
}

/** Keeps the last session after sign-out, because a sheet unmounts later than its screen. */
export function MemberSessionProvider({ children }: PropsWithChildren) {
  const { data: session } = useSessionQuery();
  const [memberSession, setMemberSession] = useState<MemberSession | null>(null);
  if (isMemberSession(session) && session !== memberSession) setMemberSession(session);
  return <MemberSessionContext value={memberSession}>{children}</MemberSessionContext>;
}

export function useSession(): MemberSession {
  const session = use(MemberSessionContext);
  if (!session) throw new Error("useSession was called before the user had a brand");
  return session;
}

export function useIsAdmin(): boolean {
  return useSession().member.role === "admin";
}
