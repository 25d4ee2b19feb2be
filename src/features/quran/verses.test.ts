import { getJuzPages } from './juzPages';
import {
  formatVerseKey,
  getJuzVerseRange,
  getPageOfVerse,
  getPageVerseRange,
  getVerseAtIndex,
  getVerseIndex,
  VERSE_COUNT,
} from './verses';

const formatRange = ({ first, last }) => `${formatVerseKey(first)}-${formatVerseKey(last)}`;

test('verse indexes and keys convert both ways', () => {
  const indexes = Array.from({ length: VERSE_COUNT }, (_, index) => index);
  expect(indexes.map(getVerseAtIndex).map(getVerseIndex)).toEqual(indexes);
});

test('2:255 is on page 42', () => {
  expect(getPageOfVerse({ surah: 2, verse: 255 })).toBe(42);
});

test('a page range runs from its first page’s first verse to its last page’s last', () => {
  expect(formatRange(getPageVerseRange(582, 604))).toBe('78:1-114:6');
});

test('only juz 4, 7, 11 and 26 do not start at the top of their first page', () => {
  const shiftedJuz = Array.from({ length: 30 }, (_, index) => index + 1).filter(
    juz =>
      getVerseIndex(getJuzVerseRange(juz).first) !==
      getVerseIndex(getPageVerseRange(getJuzPages(juz).startPage).first),
  );
  expect(shiftedJuz).toEqual([4, 7, 11, 26]);
});

test('a page out of range is an error that names the range', () => {
  expect(() => getPageVerseRange(605)).toThrow('page must be from 1 to 604, got 605.');
});

test('a verse out of range is an error', () => {
  expect(() => getPageOfVerse({ surah: 2, verse: 287 })).toThrow('Verse 2:287 does not exist.');
});
