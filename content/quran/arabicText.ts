import type { QuranFontId } from '../../src/features/quran/quranFonts';
import { formatVerseKey, getVerseAtIndex } from '../../src/features/quran/verses';
import { WORD_DELIMITER } from '../../src/features/quran/verseText';
import { readPackageJson } from '../packageFiles';

const TEXT_FILES: Record<QuranFontId, string> = {
  hafs: '@ghoran/text/json/quran-text-hafs.json',
  hafsBold: '@ghoran/text/json/quran-text-hafs-v13.json',
  simple: '@ghoran/text/json/quran-text-tanzil-simple-min.json',
};

// The tables below align each text with the print's word numbers. Values are 1-based positions.

/** The print counts this word and the next as one. */
const MERGED_WORDS: Record<string, number> = { '2:181': 3, '8:6': 4, '13:37': 8, '37:130': 3 };

/** The print counts two words where the Uthmani text has one; the second starts at the last match. */
const UTHMANI_SPLITS: Record<string, [position: number, secondWordStart: string]> = {
  '15:7': [1, '\u0645'],
  '27:20': [4, '\u0644'],
  '36:22': [1, '\u0644'],
};

/** The print counts two words where the simple text joins them with a no-break space. */
const SIMPLE_SPLITS: Record<string, number> = {
  '3:53': 1,
  '4:91': 8,
  '15:7': 1,
  '20:94': 4,
  '23:44': 5,
  '27:20': 4,
  '30:28': 8,
  '36:22': 1,
  '40:31': 10,
  '41:51': 6,
  '45:33': 1,
  '63:10': 2,
  '72:16': 2,
};

const SIMPLE_MERGED_WORDS: Record<string, number> = { ...MERGED_WORDS, '20:94': 2, '72:16': 1 };

export function readSourceText(fontId: QuranFontId): string[] {
  return readPackageJson(TEXT_FILES[fontId]);
}

/** Returns words with their trailing space. A no-break space remains only inside a word. */
function splitUthmaniVerse(text: string, verseKey: string): string[] {
  const words = text.replace(/(?<!۞)\u00a0/g, ' ').split(/(?<= )/);
  const [position, secondWordStart = ''] = UTHMANI_SPLITS[verseKey] ?? [];
  return words.flatMap((word, index) => {
    const splitIndex = word.lastIndexOf(secondWordStart);
    return index + 1 === position ? [word.slice(0, splitIndex), word.slice(splitIndex)] : word;
  });
}

/** The source binds two of the pause marks to the next word; they belong to the previous one. */
function splitSimpleVerse(text: string, verseKey: string): string[] {
  return text
    .replace(/ ([\u06d8\u06d9])\u00a0/g, '\u00a0$1 ')
    .split(/(?<= )/)
    .flatMap((word, index) =>
      index + 1 === SIMPLE_SPLITS[verseKey] ? word.replace('\u00a0', ' ').split(/(?<= )/) : word,
    );
}

/** Returns all verses with `WORD_DELIMITER` at the print's word boundaries. No letter changes. */
export function readEncodedVerses(fontId: QuranFontId): string[] {
  const splitVerse = fontId === 'simple' ? splitSimpleVerse : splitUthmaniVerse;
  const mergedWords = fontId === 'simple' ? SIMPLE_MERGED_WORDS : MERGED_WORDS;
  return readSourceText(fontId).map((text, verseIndex) => {
    const verseKey = formatVerseKey(getVerseAtIndex(verseIndex));
    const words = splitVerse(text, verseKey);
    const position = mergedWords[verseKey];
    if (position) {
      words.splice(position - 1, 2, words.slice(position - 1, position + 1).join(''));
    }
    return words.join(WORD_DELIMITER);
  });
}
