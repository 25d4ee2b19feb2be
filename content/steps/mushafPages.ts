import { packIntegers } from '../../src/features/content/packedIntegers';
import { getMushafPagePath } from '../../src/features/quran/contentPaths';
import {
  type EncodedMushafLine,
  isOpeningPage,
  WIDTH_UNITS_PER_EM,
} from '../../src/features/quran/mushafPage';
import { formatVerseMarker } from '../../src/features/quran/quranFonts';
import { getVerseAtIndex, getVerseCount } from '../../src/features/quran/verses';
import {
  decodeVerseText,
  splitVerseWords,
  WORD_DELIMITER,
} from '../../src/features/quran/verseText';
import type { ContentStep } from '../contentStep';
import { HAFS_FONT_FILE, openFont } from '../fontFiles';
import { readEncodedVerses } from '../quran/arabicText';
import { type PrintWord, readPrintPages } from '../quran/printLayout';

/** In em, without gaps. The print stretches letters to justify every line wider than these. */
const MAX_CENTERED_WIDTH = 8;
const MAX_CENTERED_SURAH_END_WIDTH = 10;

/** Returns a function that gives the shaped width of a word in width units, rounded up. */
function createWidthMeasurer(): (text: string) => number {
  const font = openFont(HAFS_FONT_FILE);
  const widths = new Map<string, number>();
  return text => {
    const width =
      widths.get(text) ??
      Math.ceil((font.layout(text).advanceWidth / font.unitsPerEm) * WIDTH_UNITS_PER_EM);
    widths.set(text, width);
    return width;
  };
}

function isSurahEnd(word: PrintWord): boolean {
  const { surah, verse } = getVerseAtIndex(word.ayahIndex - 1);
  return word.char_type_name === 'end' && verse === getVerseCount(surah);
}

/** The source does not mark centred lines, so they are inferred from their width. */
function isLineCentered(page: number, words: PrintWord[], widths: number[]): boolean {
  const width = widths.reduce((sum, wordWidth) => sum + wordWidth) / WIDTH_UNITS_PER_EM;
  const maxWidth = words.some(isSurahEnd) ? MAX_CENTERED_SURAH_END_WIDTH : MAX_CENTERED_WIDTH;
  return isOpeningPage(page) || width < maxWidth;
}

/** Sets the Hafs text in the print's lines and measures each word. */
export const step: ContentStep = {
  run({ writeContent }) {
    const encodedVerses = readEncodedVerses('hafs');
    const verseWords = encodedVerses.map(encodedText => splitVerseWords({ encodedText }));
    const basmala = decodeVerseText(String(encodedVerses[0]));
    const measureWidth = createWidthMeasurer();

    function getWordText({ ayahIndex, position, char_type_name }: PrintWord): string {
      if (char_type_name === 'end') {
        return formatVerseMarker(getVerseAtIndex(ayahIndex - 1).verse, 'hafs');
      }
      const word = verseWords[ayahIndex - 1]?.[position - 1];
      if (!word) {
        throw new Error(`The text has no word at ayahIndex ${ayahIndex}, position ${position}.`);
      }
      return word.text;
    }

    let headerCount = 0;
    readPrintPages().forEach((printLines, pageIndex) => {
      const page = pageIndex + 1;
      const lines = printLines.map(({ metaData, words }): EncodedMushafLine => {
        if (metaData.lineType === 'start_sura') {
          return ++headerCount;
        }
        if (metaData.lineType === 'besmellah') {
          return basmala;
        }
        const texts = words.map(getWordText);
        const widths = texts.map(measureWidth);
        const line = [texts.join(WORD_DELIMITER), packIntegers(widths)] as const;
        return isLineCentered(page, words, widths) ? [...line, true] : [...line];
      });
      writeContent(getMushafPagePath(page), JSON.stringify(lines));
    });
  },
};
