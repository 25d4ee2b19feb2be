import { createUnitLog } from '../pageLog/pendingProgress';
import { listEntryDates, mergeDates } from './readingDates';

test('a queued log counts for its own date, and an undo for none', () => {
  const entries = [
    { localDate: '2027-01-09', pageCount: 2 },
    { localDate: '2027-01-10', pageCount: -1 },
  ];
  expect(listEntryDates(entries)).toEqual(['2027-01-09']);
});

test('a page logged for a guest counts for no date', () => {
  const unit = { startPage: 82, endPage: 101, pagesRead: 0, guestName: 'Zehra' };
  const entry = { ...createUnitLog(unit, { pageDelta: 1 }), localDate: '2027-01-10' };
  expect(listEntryDates([entry])).toEqual([]);
});

test('a new date is added once', () => {
  expect(mergeDates(['2027-01-09'], ['2027-01-10', '2027-01-10'])).toEqual([
    '2027-01-09',
    '2027-01-10',
  ]);
});

test('a known date keeps the identity of the list', () => {
  const dates = ['2027-01-09'];
  expect(mergeDates(dates, ['2027-01-09'])).toBe(dates);
});
