import { foldCharacters } from '../text/foldForSearch';

const IGNORED_IN_NAMES = /[ .,()/|\u00a0\u2013\u30fb-]/g;
const ARABIC_ARTICLE = /^ال/gm;
/** Japanese has no spaces, so each character that names a kind of area is captured as a word. */
const WORD_BOUNDARY = /[\s.,،、()/|\u2013\u30fb-]+|([都道府県郡市区町村])/;

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['cd', 'ciudad'],
]);

/** "Frankfurt an der Oder" is also written "Frankfurt (Oder)" and "Frankfurt/Oder". */
const GERMAN_CONNECTORS = new Set(['am', 'an', 'bei', 'der', 'im', 'in', 'ob']);

/** Like `foldForSearch`, also without spaces, punctuation and the Arabic article. Keeps line breaks. */
export function foldTownName(text: string): string {
  return foldCharacters(text).replace(IGNORED_IN_NAMES, '').replace(ARABIC_ARTICLE, '');
}

export function splitFoldedWords(text: string): string[] {
  return foldCharacters(text).split(WORD_BOUNDARY).filter(Boolean);
}

/**
 * Joins the result of `splitFoldedWords` like `foldTownName`, with abbreviations expanded and
 * connectors removed. The last word is unchanged, because the user may still be typing it.
 */
export function toSearchKey(words: string[]): string {
  return words
    .map((word, index) => {
      if (index === words.length - 1) return word;
      return index > 0 && GERMAN_CONNECTORS.has(word) ? '' : (ABBREVIATIONS.get(word) ?? word);
    })
    .join('')
    .replace(ARABIC_ARTICLE, '');
}
