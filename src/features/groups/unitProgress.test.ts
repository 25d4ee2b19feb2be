import { applyPageChange, calculatePercent } from './unitProgress';

const UNIT = { startPage: 82, endPage: 101, pagesRead: 19, status: 'taken' };

test('603 of 604 pages is 99 percent', () => {
  expect(calculatePercent({ pagesRead: 603, totalPages: 604 })).toBe(99);
});

test('a change past the last page finishes the unit', () => {
  expect(applyPageChange(UNIT, { pageDelta: 5 })).toMatchObject({ pagesRead: 20, status: 'done' });
});

test('a negative count is clamped to zero', () => {
  expect(applyPageChange(UNIT, { pagesRead: -3 }).pagesRead).toBe(0);
});
