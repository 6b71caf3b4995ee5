import { groupDigits, roundDecimal } from "./decimals";
import { formatCompactNumber } from "./numbers";

function addRupeeSign(formatted: string): string {
  return formatted.replace(/^-?/, "$&₹");
}

/** "₹1,86,40,250", or "₹1,250.50" when the decimal string `amount` has paise. */
export function formatMoney(amount: string): string {
  return addRupeeSign(groupDigits(roundDecimal(amount, 2).replace(/\.00$/, "")));
}

/** A unit price with two to four decimal places: "₹185.00" or "₹0.1275". */
export function formatPrice(amount: string): string {
  return addRupeeSign(groupDigits(roundDecimal(amount, 4).replace(/0{1,2}$/, "")));
}

/** A headline amount: "₹4.82 Cr", "₹1.5 L" or "₹48,210". */
export function formatCompactMoney(amount: string): string {
  return addRupeeSign(formatCompactNumber(amount));
}
