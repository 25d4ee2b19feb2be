import { getPackedInteger, type PackedIntegers } from '../content/packedIntegers';
import { QURAN_FONT_FAMILIES } from './quranFonts';
import { getPageVerseRange, getVerseCount, type VerseKey } from './verses';
import { WORD_DELIMITER } from './verseText';

/** The only font in which mushaf widths are measured, and so the only one that may draw a page. */
export const MUSHAF_FONT_FAMILY = QURAN_FONT_FAMILIES.hafs;

/** A word, or the end-of-verse marker, whose `wordIndex` is null. `width` is in em. */
export type MushafWord = VerseKey & { wordIndex: number | null; text: string; width: number };

/** `words` are in reading order, right to left. `width` is the sum of theirs, without gaps. */
export type MushafWordLine = {
  type: 'words';
  isCentered: boolean;
  width: number;
  words: MushafWord[];
};

export type MushafLine =
  { type: 'surahHeader'; surah: number } | { type: 'basmala'; text: string } | MushafWordLine;

/** A surah header can be the last line, with its basmala on the next page. */
export type MushafPage = { page: number; lines: MushafLine[] };

/** `text` joins the words with `WORD_DELIMITER`. */
export type EncodedWordLine = [text: string, widths: PackedIntegers, isCentered?: true];

/** A line in a page file: a header's surah number, the basmala's text, or words. */
export type EncodedMushafLine = number | string | EncodedWordLine;

/** Encoded widths are integers in this fraction of an em. */
export const WIDTH_UNITS_PER_EM = 100;

export const MUSHAF_LINE_COUNT = 15;
const OPENING_PAGE_LINE_COUNT = 8;

const VERSE_MARKER = /^[\u0660-\u0669]/;

/** Pages 1 and 2 hold a short, centred block of text. */
export function isOpeningPage(page: number): boolean {
  return page <= 2;
}

export function getMushafLineCount(page: number): number {
  return isOpeningPage(page) ? OPENING_PAGE_LINE_COUNT : MUSHAF_LINE_COUNT;
}

/** Numbers the words by counting from the page's first verse; each marker starts the next verse. */
export function decodeMushafPage(page: number, encodedLines: EncodedMushafLine[]): MushafPage {
  let { surah, verse } = getPageVerseRange(page).first;
  let nextWordIndex = 0;

  function decodeWord(text: string, width: number): MushafWord {
    if (!VERSE_MARKER.test(text)) {
      return { surah, verse, wordIndex: nextWordIndex++, text, width };
    }
    const marker = { surah, verse, wordIndex: null, text, width };
    [surah, verse] = verse === getVerseCount(surah) ? [surah + 1, 1] : [surah, verse + 1];
    nextWordIndex = 0;
    return marker;
  }

  const lines = encodedLines.map((line): MushafLine => {
    if (typeof line === 'number') return { type: 'surahHeader', surah: line };
    if (typeof line === 'string') return { type: 'basmala', text: line };
    const [lineText, widths, isCentered = false] = line;
    const words = lineText
      .split(WORD_DELIMITER)
      .map((text, index) => decodeWord(text, getPackedInteger(widths, index) / WIDTH_UNITS_PER_EM));
    const width = words.reduce((sum, word) => sum + word.width, 0);
    return { type: 'words', isCentered, width, words };
  });
  return { page, lines };
}
