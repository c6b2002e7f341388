export const SHARE_CODE_LENGTH = 6;

const JOIN_LINK_PATTERN = /\/join\/([a-z0-9]{6})(?![a-z0-9])/i;
const ISSUED_CODE_PATTERN = /\b[A-HJ-NP-Z2-9]{6}\b/;

export function findShareCodeInLink(text: string): string | null {
  return JOIN_LINK_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null;
}

function removeSeparators(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

/** Finds a whole code in a link, in a message, or alone in any case and with separators. */
export function findShareCode(text: string): string | null {
  const compactText = removeSeparators(text);
  if (compactText.length === SHARE_CODE_LENGTH) {
    return compactText;
  }
  return (
    findShareCodeInLink(text) ?? ISSUED_CODE_PATTERN.exec(text)?.[0] ?? null
  );
}

/** Reads the code field, which may hold a partial code or pasted text. */
export function parseShareCodeInput(text: string): string {
  return (
    findShareCode(text) ?? removeSeparators(text).slice(0, SHARE_CODE_LENGTH)
  );
}
