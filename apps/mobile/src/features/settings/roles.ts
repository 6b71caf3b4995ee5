import type { Role } from "@/api/generated";
import type { Tone } from "@/theme";

export const ROLE_DISPLAYS: Record<Role, { label: string; tone: Tone; summary: string }> = {
  analyst: {
    label: "Analyst",
    tone: "neutral",
    summary:
      "Analysts see everything, receive alerts and share reports, but can’t change anything.",
  },
  admin: {
    label: "Admin",
    tone: "accent",
    summary: "Admins upload files, act on reports, post offers, and manage consumers and the team.",
  },
};
