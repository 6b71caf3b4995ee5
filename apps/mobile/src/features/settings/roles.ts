import type { Role } from "@/api/generated";

export const ROLE_DISPLAYS: Record<Role, { label: string; summary: string }> = {
  analyst: {
    label: "Analyst",
    summary:
      "Analysts see everything, receive alerts and share reports, but can’t change anything.",
  },
  admin: {
    label: "Admin",
    summary: "Admins upload files, act on reports, post offers, and manage consumers and the team.",
  },
};
