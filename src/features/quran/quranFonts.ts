export const QURAN_FONT_IDS = ['hafs', 'hafsBold', 'simple'] as const;

/** Selects a font together with the only text that it draws correctly. */
export type QuranFontId = (typeof QURAN_FONT_IDS)[number];

export const DEFAULT_QURAN_FONT_ID: QuranFontId = 'hafs';

/** PostScript names. The first is truncated in the font file itself. */
export const QURAN_FONT_FAMILIES: Record<QuranFontId, string> = {
  hafs: 'KFGQPCHAFSUthmanicScript-Regula',
  hafsBold: 'KFGQPCHAFSUthmanicScript-Bold',
  simple: 'Amiri-Regular',
};

const ARABIC_INDIC_ZERO = 0x0660;
const END_OF_VERSE_SIGN = '\u06dd';

/** Returns the text that the font draws as the numbered end-of-verse ornament. */
export function formatVerseMarker(verse: number, fontId: QuranFontId): string {
  const digits = String(verse).replace(/\d/g, digit =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
  return fontId === 'simple' ? END_OF_VERSE_SIGN + digits : digits;
}
