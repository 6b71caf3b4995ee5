import type { AlertResponse } from "@/api/generated";
import { formatProductName, joinFacts } from "@/lib/text";
import { formatZone } from "@/lib/zones";

/** The server stops counting unread alerts just above this. */
const MAX_EXACT_UNREAD_COUNT = 999;

export function formatAlertTitle({ productName, productSku }: AlertResponse): string {
  return productName ? formatProductName(productName) : (productSku ?? "Unnamed product");
}

export function formatAlertLocation(alert: AlertResponse): string {
  return joinFacts(alert.city, formatZone(alert.zone));
}

export function formatUnreadCount(count: number): string {
  return count > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : String(count);
}
