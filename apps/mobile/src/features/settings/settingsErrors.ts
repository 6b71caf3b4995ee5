import { getErrorMessage } from "@/api";

const MESSAGES = {
  last_admin: "A brand needs at least one admin. Make someone else an admin first.",
  already_member: "This person is already on your team.",
  too_many_invitations: "You can send 50 invitations a day. Try again tomorrow.",
  current_password_required: "Enter your current password.",
  current_password_incorrect: "That isn’t your current password.",
  too_many_logins: "Too many failed attempts: the limit is 10 in 15 minutes. Wait a while.",
  brand_name_mismatch: "Your team or your brand’s name has just changed. Check it and try again.",
};

export function getSettingsErrorMessage(error: unknown): string | null {
  return error ? getErrorMessage(error, MESSAGES) : null;
}
