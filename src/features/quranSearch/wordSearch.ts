import type { SearchSourceId } from '../quran/contentPaths';
import type { TranslationId } from '../quran/editions';
import { foldCharacters } from '../text/foldForSearch';
import { createWordClass, encodePhrase, type SearchCorpus } from './searchCorpus';

/** Longer than the longest verse in any searched text, so that a pasted verse is accepted. */
const MAX_WORD_QUERY_LENGTH = 2500;
/** Each word costs one scan of the vocabulary, so later words count only toward the exact phrase. */
const MAX_PARTIAL_WORD_COUNT = 12;

/** Whitespace, and Latin, Arabic and Japanese punctuation. */
const SEPARATORS =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u060c\u061b\u061f\u2010-\u2027\u3001-\u3003\u3008-\u3015\u30fb\ufd3e\ufd3f]+/g;
export const ARABIC_LETTER = /[\u0621-\u064a]/;
const KANJI = /[\u4e00-\u9fff]/;
const LATIN_START = /^[a-z0-9]/;

/** Common spellings of words that some searched texts write differently, each with that form. */
const OTHER_SPELLINGS = [
  ['السموات', 'السماوات'],
  ['الرحمان', 'الرحمن'],
  ['رؤوف', 'رءوف'],
  ['مسؤول', 'مسئول'],
  ['ياأيها', 'يا أيها'],
  ['ramadan', 'ramadhan'],
] as const;

export function foldText(text: string): string {
  return foldCharacters(text).replace(SEPARATORS, ' ');
}

/** Returns the folded words of `text`, with one space between, before and after them. */
export function createSearchKey(text: string): string {
  return ` ${foldText(text).trim()} `;
}

/** Latin text must start a word. Arabic attaches prefixes and Japanese has no spaces. */
export function mustStartWord(foldedText: string): boolean {
  return LATIN_START.test(foldedText);
}

export function splitQueryWords(query: string): string[] {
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

/** Returns the queries to try in order: `query`, then its other spelling if it has one. */
export function listQuerySpellings(query: string): string[] {
  const foldedQuery = foldText(query);
  const respelledQuery = OTHER_SPELLINGS.reduce(
    (text, [typed, other]) => text.replaceAll(foldText(typed), foldText(other)),
    foldedQuery,
  );
  return respelledQuery === foldedQuery ? [query] : [query, respelledQuery];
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
    .map(word => createWordClass(corpus, word, mustStartWord(word)));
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
