import { decodeCorpus, encodeCorpus } from './searchCorpus';
import { checkWordQuery, createSearchKey, findMatchingVerses } from './wordSearch';

const search = (texts, query) =>
  findMatchingVerses(decodeCorpus(encodeCorpus(texts.map(createSearchKey))), query);

test('ranks the exact phrase, then a longer word, then separate words', () => {
  expect(
    search(['day of rest, last', 'the last days', 'no match', 'The Last Day.'], 'last day'),
  ).toEqual([3, 1, 0]);
});

test('matches Latin text only at the start of a word', () => {
  expect(search(['the earth', 'the art'], 'art')).toEqual([1]);
});

test('treats regular expression syntax as punctuation', () => {
  expect(search(['mercy', 'light'], '(mercy.*')).toEqual([0]);
});

test.each([
  ['a', 'tooShort'],
  ['?!', 'tooShort'],
  ['光', 'valid'],
  ['a'.repeat(2501), 'tooLong'],
])('classifies query %# by its length', (query, expected) => {
  expect(checkWordQuery(query)).toBe(expected);
});

test('finds each word, whichever code unit encodes it', () => {
  const words = Array.from({ length: 200 }, (_, index) => `w${index}xy`);
  expect(words.map(word => search(words, word.slice(0, -1)))).toEqual(
    words.map((_, index) => [index]),
  );
});

test('finds nothing if one word is absent', () => {
  expect(search(['mercy and light'], 'mercy xyzzy')).toEqual([]);
});
