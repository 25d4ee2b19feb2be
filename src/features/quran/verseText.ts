import type { VerseKey } from './verses';

/** Follows the `separator` of each word but the last in an encoded verse. */
export const WORD_DELIMITER = '|';

/** Word indexes are 0-based and agree across fonts, glosses and mushaf pages. */
export type QuranWord = {
  text: string;
  /** Precedes the next word. Empty for a verse's last word and where two are written as one. */
  separator: '' | ' ';
};

/** `text` has no verse marker. `encodedText` is the input of `splitVerseWords`. */
export type QuranVerse = VerseKey & { text: string; encodedText: string };

export type SurahText = {
  /** The unnumbered basmala above verse 1; null for surahs 1 and 9. */
  basmala: string | null;
  verses: QuranVerse[];
};

/** The English meaning and Latin spelling of one word. */
export type WordGloss = { meaning: string; transliteration: string };

export function decodeVerseText(encodedText: string): string {
  return encodedText.replaceAll(WORD_DELIMITER, '');
}

/** Splits on demand, so that opening a surah allocates no words for verses that are not shown. */
export function splitVerseWords({ encodedText }: Pick<QuranVerse, 'encodedText'>): QuranWord[] {
  return encodedText
    .split(WORD_DELIMITER)
    .map(word =>
      word.endsWith(' ')
        ? { text: word.slice(0, -1), separator: ' ' }
        : { text: word, separator: '' },
    );
}

/**
 * Adds a no-break space after each pause mark that ends a word. The mark overhangs its word, and
 * Android cuts off whatever passes the end of a line, padding or not.
 */
export function padPauseMarks(text: string): string {
  return text.replace(/[\u06d6-\u06dc](?= |$)/g, '$&\u00a0');
}
