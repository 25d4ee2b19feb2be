import { getPageVerseRange } from '../quran/verses';
import { getPartAction, getResumePage } from './partReading';

const PART = { startPage: 82, endPage: 101, pagesRead: 12 };

const getMushafAction = (part, page) =>
  getPartAction(part, getPageVerseRange(page).first, 'mushaf');

test('a part resumes at its first unread page', () => {
  expect(getResumePage(PART)).toBe(94);
});

test('a finished part opens at its last page', () => {
  expect(getResumePage({ ...PART, pagesRead: 20 })).toBe(101);
});

test('a page logs itself and the unlogged pages before it', () => {
  expect(getMushafAction(PART, 94)).toEqual({ type: 'log', pageCount: 1 });
  expect(getMushafAction(PART, 96)).toEqual({ type: 'log', pageCount: 3 });
});

test.each([81, 93, 102])('page %i, already read or outside the part, cannot be logged', page => {
  expect(getMushafAction(PART, page)).toEqual({ type: 'return', page: 94 });
});

test('a finished part logs nothing', () => {
  expect(getMushafAction({ ...PART, pagesRead: 20 }, 101)).toEqual({ type: 'finished' });
});

describe('in text mode', () => {
  // Page 106 holds 4:176, the last verse of its surah, and 5:1–2.
  const part = { startPage: 102, endPage: 121, pagesRead: 4 };

  test('a page that goes on in the next surah leads there first', () => {
    expect(getPartAction(part, { surah: 4, verse: 176 }, 'text')).toEqual({
      type: 'nextSurah',
      verse: { surah: 5, verse: 1 },
    });
  });

  test('that page can be logged from its last surah', () => {
    expect(getPartAction(part, { surah: 5, verse: 1 }, 'text')).toEqual({
      type: 'log',
      pageCount: 1,
    });
  });

  test('the first verse of the next page logs only the page before it', () => {
    expect(getPartAction(part, { surah: 5, verse: 3 }, 'text')).toEqual({
      type: 'log',
      pageCount: 1,
    });
  });
});
