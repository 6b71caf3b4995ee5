import { z } from "zod";

export const MAX_RECIPIENT_COUNT = 10;

const SEPARATORS = /[\s,;]+/;

/** The address chips, the text typed after them, and why that text is not a chip. */
export type RecipientDraft = { addresses: string[]; text: string; error?: string };

export const EMPTY_DRAFT: RecipientDraft = { addresses: [], text: "" };

function findError(addresses: string[], address: string): string | undefined {
  if (!z.email().safeParse(address).success) {
    return `“${address}” isn’t an email like name@company.com.`;
  }
  return addresses.length >= MAX_RECIPIENT_COUNT
    ? `You can send to up to ${MAX_RECIPIENT_COUNT} addresses at once.`
    : undefined;
}

/** Turns the typed text into chips. Whatever can't become one stays in the text, with an error. */
export function commitText(draft: RecipientDraft): RecipientDraft {
  const addresses = [...draft.addresses];
  const rejected: { word: string; error: string }[] = [];
  for (const word of draft.text.split(SEPARATORS).filter(Boolean)) {
    const address = word.toLowerCase();
    if (addresses.includes(address)) continue;
    const error = findError(addresses, address);
    if (error) rejected.push({ word, error });
    else addresses.push(address);
  }
  return { addresses, text: rejected.map(({ word }) => word).join(" "), error: rejected[0]?.error };
}

/** A typed separator ends an address. Deleting back to one does not. */
export function changeText(draft: RecipientDraft, text: string): RecipientDraft {
  const changed = { addresses: draft.addresses, text };
  const isAddressEnded = text.length > draft.text.length && SEPARATORS.test(text.slice(-1));
  return isAddressEnded ? commitText(changed) : changed;
}
