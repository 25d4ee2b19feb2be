import {
  ARABIC_LETTER,
  checkWordQuery,
  foldText,
  mustStartWord,
  splitQueryWords,
} from './wordSearch';

/** Offsets into the displayed text, in UTF-16 code units; `end` is exclusive. */
export type MatchRange = { start: number; end: number };

/** Returns the substring of a search key that matches `foldedText`. */
function createPattern(foldedText: string): string {
  return mustStartWord(foldedText) ? ` ${foldedText}` : foldedText;
}

const foldedCharacterCache = new Map<string, string>();

/** Returns the search key of `text` and, for each of its code units, the offset in `text`. */
function mapSearchKey(text: string): { key: string; offsets: number[] } {
  let key = ' ';
  const offsets = [0];
  let endsWithSpace = true;
  for (let offset = 0; offset < text.length; offset++) {
    const character = text.charAt(offset);
    let folded = foldedCharacterCache.get(character);
    if (folded === undefined) {
      folded = foldText(character);
      foldedCharacterCache.set(character, folded);
    }
    if (folded !== '' && !(folded === ' ' && endsWithSpace)) {
      key += folded;
      endsWithSpace = folded === ' ';
      while (offsets.length < key.length) {
        offsets.push(offset);
      }
    }
  }
  return { key: `${key} `, offsets };
}

/**
 * Returns the sorted, disjoint ranges of `text` to mark: the phrase if it occurs, else each word.
 * An Arabic match covers its whole word, since a style change inside a word breaks letter joining.
 */
export function findMatchRanges(text: string, query: string): MatchRange[] {
  if (checkWordQuery(query) !== 'valid') {
    return [];
  }
  const queryWords = splitQueryWords(query);
  const phrase = createPattern(queryWords.join(' '));
  const terms = [...new Set(queryWords)].map(createPattern);
  const { key, offsets } = mapSearchKey(text);
  const ranges: MatchRange[] = [];
  for (const pattern of key.includes(phrase) ? [phrase] : terms) {
    const isArabic = ARABIC_LETTER.test(pattern);
    for (let index = key.indexOf(pattern); index >= 0; index = key.indexOf(pattern, index + 1)) {
      const matchStart = pattern.startsWith(' ') ? index + 1 : index;
      const matchEnd = index + pattern.length;
      const keyStart = isArabic ? key.lastIndexOf(' ', matchStart) + 1 : matchStart;
      const keyEnd = isArabic ? key.indexOf(' ', matchEnd) : matchEnd;
      ranges.push({ start: offsets[keyStart] ?? 0, end: offsets[keyEnd] ?? text.length });
    }
  }
  return mergeRanges(ranges);
}

function mergeRanges(ranges: MatchRange[]): MatchRange[] {
  const merged: MatchRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = merged[merged.length - 1];
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push(range);
    }
  }
  return merged;
}
