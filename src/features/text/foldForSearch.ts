import { normalizeDigits } from './normalizeDigits';

/** Latin accents, Arabic vowels and Quranic signs, tatweel, and invisible format characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u0610-\u061a]|[\u064b-\u065f]|\u0670|[\u06d6-\u06ed]|[\u08d3-\u08ff]|\u0640|[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const APOSTROPHES = /['`\u00b4\u02bb\u02bc\u02be\u02bf\u2018\u2019]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Letters that have no Unicode decomposition to the letter that people type in their place. */
const LETTER_VARIANTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ł: 'l',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla → alef
  '\u0629': '\u0647', // teh marbuta → heh
  '\u06c1': '\u0647', // heh goal → heh
  '\u06be': '\u0647', // heh doachashmee → heh
  '\u0649': '\u064a', // alef maksura → yeh
  '\u06cc': '\u064a', // Farsi yeh → yeh
  '\u06a9': '\u0643', // keheh → kaf
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

/** Like `foldForSearch`, but keeps whitespace, so that it can be applied to parts of a text. */
export function foldCharacters(text: string): string {
  return normalizeDigits(text.replace(APOSTROPHES, ''))
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(VARIANT_LETTERS, letter => LETTER_VARIANTS[letter] ?? letter)
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/**
 * Returns a comparison key that ignores case, accents, the Turkish dotted and dotless i,
 * apostrophes, Arabic vowels and letter variants, digit script, kana type, character width and
 * repeated whitespace. Apply it to both the query and the searched text; never display it.
 */
export function foldForSearch(text: string): string {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}
