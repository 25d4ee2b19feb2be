const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export function toLatinDigits(text: string): string {
  // Both Arabic-Indic blocks start at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/** Converts Arabic-Indic digits and full-width characters to ASCII. */
export function normalizeDigits(text: string): string {
  return toLatinDigits(text.normalize('NFKC'));
}

/** Parses a typed non-negative integer in any supported script; returns null for other input. */
export function parseTypedInteger(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
