import type { ConsumerResponse } from "@/api/generated";

function normalizeText(text: string): string {
  return text.normalize("NFC").toLowerCase().replace(/\s+/g, " ");
}

/** Applies the server's matching rules to a consumer of the offline copy. */
export function matchesSearch(consumer: ConsumerResponse, search: string): boolean {
  const { name, email, city, phone } = consumer;
  const term = normalizeText(search);
  if ([name, email, city].some((text) => text && normalizeText(text).includes(term))) return true;

  const digits = term.replace(/[\s-]/g, "");
  if (!phone || !digits) return false;
  return phone.includes(digits) || phone.startsWith(digits.replace(/^0(?=\d)/, "+91"));
}
