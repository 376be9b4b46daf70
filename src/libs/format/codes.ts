/** The character count of sign-in, invitation and redemption codes. */
export const CODE_LENGTH = 8;

/** Splits a code into two groups for reading aloud: "7KQ4 M2XD". */
export function formatCode(code: string): string {
  const groupLength = CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`.trim();
}

/** Converts typed text to Crockford base32: upper case, no separators, O as 0, I and L as 1. */
export function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the normalized code if `text` is one code and nothing else. */
export function parseCode(text: string): string | undefined {
  const code = normalizeCode(text);
  return /^[a-z\d\s-]+$/i.test(text) && code.length === CODE_LENGTH
    ? code
    : undefined;
}
