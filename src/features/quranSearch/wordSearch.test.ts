import { encodeCorpus } from './searchCorpus';
import { checkWordQuery, createSearchKey, findMatchingVerses, findMatchRanges } from './wordSearch';

const search = (texts, query) =>
  findMatchingVerses(encodeCorpus(texts.map(createSearchKey)), query);
const listMarked = (text, query) =>
  findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));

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

test.each([
  ['a phrase across punctuation', 'Lord,  have mercy. Lord!', 'lord have', ['Lord,  have']],
  ['each word if the phrase is absent', 'Mercy and light', 'light mercy', ['Mercy', 'light']],
  ['Turkish letters', 'İman edip sabırla', 'iman SABIR', ['İman', 'sabır']],
  ['text after a letter that folds to two', 'Große Gnade', 'gnade', ['Gnade']],
  ['a whole Arabic word with its vowels', 'وَاستَعينوا بِالصَّبرِ وَالصَّلاةِ', 'صبر', ['بِالصَّبرِ']],
  ['Japanese inside a sentence', '慈悲あまねくアッラーの御名', 'あっらー', ['アッラー']],
])('marks %s', (_name, text, query, expected) => {
  expect(listMarked(text, query)).toEqual(expected);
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
