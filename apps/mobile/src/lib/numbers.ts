import { groupDigits, roundDecimal } from "./decimals";

// Hermes on iOS has no compact notation in Intl, so lakh and crore are formatted here.
// Each `minimum` is the smallest value that rounds to one unit: 99.995 L reads 1 Cr, not 100 L.
const COMPACT_UNITS = [
  { suffix: "Cr", exponent: 7, minimum: 9_999_500 },
  { suffix: "L", exponent: 5, minimum: 99_999.5 },
];

function toDecimal(value: number | string): string {
  return typeof value === "number" ? value.toFixed(0) : value;
}

/** "48,210" or "1,86,40,250", rounded to an integer. */
export function formatNumber(value: number | string): string {
  return groupDigits(roundDecimal(toDecimal(value), 0));
}

/** "4.82 Cr" from a crore, "1.5 L" from a lakh, and the whole number below that. */
export function formatCompactNumber(value: number | string): string {
  const unit = COMPACT_UNITS.find(({ minimum }) => Math.abs(Number(value)) >= minimum);
  if (!unit) return formatNumber(value);
  const scaled = roundDecimal(toDecimal(value), 2, unit.exponent).replace(/\.?0+$/, "");
  return `${groupDigits(scaled)} ${unit.suffix}`;
}

/** "38.6%" for a `ratio` of 0.386. */
export function formatPercent(ratio: number, fractionDigits = 1): string {
  return `${groupDigits((ratio * 100).toFixed(fractionDigits))}%`;
}
