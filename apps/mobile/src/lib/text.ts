import { formatNumber } from "./numbers";

const PACK_SIZE = /(\d+ × )?\d+ [a-z]{1,3}$/i;

export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 report" or "48,210 rows". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralize(count, singular, plural)}`;
}

/** Joins the non-empty `facts` with middle dots. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}

/** Makes `text` wrap as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

/** Keeps the pack size at the end of `name`, such as "200 ml" or "4 × 75 g", on one line. */
export function formatProductName(name: string): string {
  return name.replace(PACK_SIZE, preventLineBreaks);
}

/** Counts code points, as the server's length limits do; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** "KH" for "Kesari Herbals". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = ""]) => initial.toUpperCase()).join("");
}
