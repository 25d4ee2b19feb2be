import type { VerseKey } from '../quran/verses';

/** 0-based word indexes. */
export type WordRange = { first: number; endExclusive: number };

/** The recited position. `words` is null to mark the whole verse. */
export type Highlight = VerseKey & { words: WordRange | null };

export function isSameVerse(left: VerseKey, right: VerseKey): boolean {
  return left.surah === right.surah && left.verse === right.verse;
}

/** `wordIndex` is null for the end-of-verse marker, which only a whole-verse highlight covers. */
export function isWordInRange(words: WordRange | null, wordIndex: number | null): boolean {
  if (words === null) return true;
  return wordIndex !== null && words.first <= wordIndex && wordIndex < words.endExclusive;
}
