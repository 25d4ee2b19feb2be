import { PAGE_COUNT } from '../quran/juzPages';
import { parseTypedInteger } from '../text/normalizeDigits';

/** Parses a typed page number or count of pages; returns null unless it is from 1 to 604. */
export function parsePageNumber(text: string): number | null {
  const value = parseTypedInteger(text);
  return value !== null && value >= 1 && value <= PAGE_COUNT ? value : null;
}
