import { type ErrorMessages, getErrorMessage } from "@/api";
import { Notice } from "@/components";

export const AUTH_ERROR_MESSAGES: ErrorMessages = {
  invalid_credentials: "That email and password don’t match. Try again, or use a sign-in link.",
  invalid_link: "This link has expired or was already used. Ask for a new one.",
  too_many_logins:
    "Too many failed attempts: the limit is 10 in 15 minutes. Wait a while, or use a sign-in link.",
  too_many_links: "You can ask for 5 links in 15 minutes. Use the latest one, or wait a while.",
  too_many_client_logins:
    "Too many failed attempts from this network: the limit is 100 in 15 minutes. Wait a while, or use a sign-in link.",
  too_many_client_links:
    "This network can ask for 100 links in 15 minutes. Wait a while, or switch to mobile data.",
  already_in_brand: "You already belong to a brand.",
  not_found: "This invitation has expired or was withdrawn. Ask your admin for a new one.",
};

export function AuthErrorNotice({ error }: { error: unknown }) {
  if (!error) return null;
  return <Notice tone="danger" message={getErrorMessage(error, AUTH_ERROR_MESSAGES)} />;
}
