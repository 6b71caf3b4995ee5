const TOKEN_PARAMETER = /[#?&]token=([\w-]{1,200})/;
const BARE_TOKEN = /^[\w-]{20,200}$/;

/** Finds the token in a pasted email link, a `parakh://` link, or the bare token. */
export function extractLinkToken(text: string): string | null {
  const trimmedText = text.trim();
  if (BARE_TOKEN.test(trimmedText)) return trimmedText;
  return TOKEN_PARAMETER.exec(trimmedText)?.[1] ?? null;
}
