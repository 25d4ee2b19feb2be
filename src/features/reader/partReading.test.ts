import { getPartAction, getResumePage } from './partReading';

const PART = { startPage: 82, endPage: 101, pagesRead: 12 };

test('a part resumes at its first unread page', () => {
  expect(getResumePage(PART)).toBe(94);
});

test('a finished part opens at its last page', () => {
  expect(getResumePage({ ...PART, pagesRead: 20 })).toBe(101);
});

test('a page logs itself and the unlogged pages before it', () => {
  expect(getPartAction(PART, 94)).toEqual({ type: 'log', pageCount: 1 });
  expect(getPartAction(PART, 96)).toEqual({ type: 'log', pageCount: 3 });
});

test.each([81, 93, 102])('page %i, already read or outside the part, cannot be logged', page => {
  expect(getPartAction(PART, page)).toEqual({ type: 'return', page: 94 });
});

test('a finished part logs nothing', () => {
  expect(getPartAction({ ...PART, pagesRead: 20 }, 101)).toEqual({ type: 'finished' });
});
