import type { AlertResponse } from "@/api/generated";
import { joinFacts } from "@/lib/text";
import { formatZone } from "@/lib/zones";

/** The server stops counting unread alerts just above this. */
const MAX_EXACT_UNREAD_COUNT = 999;

const PACK_SIZE = /\d+ [a-z]{1,3}$/i;

/** Makes `text` wrap as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

export function formatAlertTitle({ productName, productSku }: AlertResponse): string {
  return productName?.replace(PACK_SIZE, preventLineBreaks) ?? productSku ?? "Unnamed product";
}

export function formatAlertLocation(alert: AlertResponse): string {
  return joinFacts(alert.city, formatZone(alert.zone));
}

export function formatUnreadCount(count: number): string {
  return count > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : String(count);
}
