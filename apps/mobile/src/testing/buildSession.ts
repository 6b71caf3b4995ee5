import type { MemberResponse } from "@/api/generated";
import type { MemberSession } from "@/features/session";

export const SESSION_TOKEN = "test-session-token";

export function buildSession(member: Partial<MemberResponse> = {}): MemberSession {
  const email = "meera@example.com";
  const createdAt = "2026-04-01T04:30:00Z";
  return {
    user: { id: "user-1", email, hasPassword: true },
    brand: { id: "brand-1", name: "Kesari Herbals", category: "Personal care", createdAt },
    member: {
      id: "member-1",
      brandId: "brand-1",
      authUserId: "user-1",
      email,
      role: "admin",
      notificationsEnabled: true,
      pushToken: null,
      createdAt,
      ...member,
    },
    invitations: [],
    isCurrentPasswordRequired: true,
  };
}
