import type { SearchSourceId } from '../quran/contentPaths';
import type { TranslationId } from '../quran/editions';
import { foldCharacters } from '../text/foldForSearch';
import { createWordClass, encodePhrase, type SearchCorpus } from './searchCorpus';

/** Longer than the longest verse in any searched text, so that a pasted verse is accepted. */
export const MAX_WORD_QUERY_LENGTH = 2500;
/** Each word costs one scan of the vocabulary, so later words count only toward the exact phrase. */
const MAX_PARTIAL_WORD_COUNT = 12;

/** Offsets into the displayed text, in UTF-16 code units; `end` is exclusive. */
export type MatchRange = { start: number; end: number };

/** Whitespace, and Latin, Arabic and Japanese punctuation. */
const SEPARATORS =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u060c\u061b\u061f\u2010-\u2027\u3001-\u3003\u3008-\u3015\u30fb\ufd3e\ufd3f]+/g;
const ARABIC_LETTER = /[\u0621-\u064a]/;
const KANJI = /[\u4e00-\u9fff]/;
const LATIN_START = /^[a-z0-9]/;

function foldText(text: string): string {
  return foldCharacters(text).replace(SEPARATORS, ' ');
}

/** Returns the folded words of `text`, with one space between, before and after them. */
export function createSearchKey(text: string): string {
  return ` ${foldText(text).trim()} `;
}

/**
 * Returns the substring of a search key that matches `foldedText`. Latin text must start a word.
 * Arabic attaches prefixes and Japanese has no spaces, so those match anywhere.
 */
function createPattern(foldedText: string): string {
  return LATIN_START.test(foldedText) ? ` ${foldedText}` : foldedText;
}

function splitQueryWords(query: string): string[] {
  return foldText(query).trim().split(' ');
}

/** A word query needs two letters, or one kanji. */
export function checkWordQuery(query: string): 'valid' | 'tooShort' | 'tooLong' {
  if (query.length > MAX_WORD_QUERY_LENGTH) {
    return 'tooLong';
  }
  const foldedQuery = foldText(query).trim();
  return foldedQuery.length >= 2 || KANJI.test(foldedQuery) ? 'valid' : 'tooShort';
}

/** Returns the texts to try in order. The Uthmani text serves verses pasted in that spelling. */
export function selectSearchSources(query: string, translationId: TranslationId): SearchSourceId[] {
  return ARABIC_LETTER.test(foldText(query)) ? ['simple', 'hafs'] : [translationId];
}

/**
 * Returns the indexes of the verses that hold every word of `query`: first those with the exact
 * phrase, then those with the phrase inside longer words, then the rest.
 */
export function findMatchingVerses(corpus: SearchCorpus, query: string): number[] {
  if (checkWordQuery(query) !== 'valid') {
    return [];
  }
  const queryWords = splitQueryWords(query);
  const exactPhrase = encodePhrase(corpus, queryWords);
  const wordClasses = queryWords
    .slice(0, MAX_PARTIAL_WORD_COUNT)
    .map(word => createWordClass(corpus, createPattern(word)));
  const phraseExpression = new RegExp(wordClasses.join(''));
  // The smallest class is the most selective, so it is tested first.
  const wordExpressions = [...wordClasses]
    .sort((left, right) => left.length - right.length)
    .map(wordClass => new RegExp(wordClass));
  const exactMatches: number[] = [];
  const phraseMatches: number[] = [];
  const wordMatches: number[] = [];
  corpus.verses.forEach((verse, index) => {
    if (exactPhrase !== null && verse.includes(exactPhrase)) {
      exactMatches.push(index);
    } else if (wordExpressions.every(expression => expression.test(verse))) {
      (phraseExpression.test(verse) ? phraseMatches : wordMatches).push(index);
    }
  });
  return [...exactMatches, ...phraseMatches, ...wordMatches];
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
