import type { TranslationId } from './editions';
import type { Passage } from './passages';
import type { QuranFontId } from './quranFonts';
import type { QuranVerse } from './verseText';

/** Consecutive verses of one surah; both ends are inclusive. */
export type PassageReference = { surah: number; firstVerse: number; lastVerse: number };

/** A translation's passage can cover more verses than `reference`. */
export type Quotation = {
  reference: PassageReference;
  fontId: QuranFontId;
  verses: QuranVerse[];
  translation: { id: TranslationId; passages: Passage[] } | null;
};

/** The verses of supplication that close a completed reading. */
export const CLOSING_PASSAGES: readonly PassageReference[] = [
  { surah: 1, firstVerse: 1, lastVerse: 7 },
  { surah: 2, firstVerse: 1, lastVerse: 5 },
  { surah: 2, firstVerse: 128, lastVerse: 128 },
  { surah: 3, firstVerse: 8, lastVerse: 8 },
  { surah: 3, firstVerse: 53, lastVerse: 53 },
  { surah: 3, firstVerse: 193, lastVerse: 194 },
  { surah: 14, firstVerse: 40, lastVerse: 41 },
  { surah: 37, firstVerse: 180, lastVerse: 182 },
];

/** Returns "255" or "1–5". */
function formatVerseSpan({ firstVerse, lastVerse }: Omit<Passage, 'text'>): string {
  return firstVerse === lastVerse ? String(firstVerse) : `${firstVerse}–${lastVerse}`;
}

/** Returns "2:255" or "2:1–5", isolated as left-to-right so that Arabic text does not reverse it. */
export function formatPassageReference(reference: PassageReference): string {
  return `\u2066${reference.surah}:${formatVerseSpan(reference)}\u2069`;
}

export function joinPassageTexts(passages: readonly { text: string }[]): string {
  return passages.map(({ text }) => text).join(' ');
}
