import { findMatchRanges } from './matchRanges';

const listMarked = (text, query) =>
  findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));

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
