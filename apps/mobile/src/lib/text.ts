import { formatNumber } from "./numbers";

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

/** Counts code points, as the server's length limits do; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** "KH" for "Kesari Herbals". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = ""]) => initial.toUpperCase()).join("");
}
