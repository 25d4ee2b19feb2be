import { listEntryDates, mergeDates } from './readingDates';

test('a queued log counts for its own date, and an undo for none', () => {
  const entries = [
    { localDate: '2027-01-09', pageCount: 2 },
    { localDate: '2027-01-10', pageCount: -1 },
  ];
  expect(listEntryDates(entries)).toEqual(['2027-01-09']);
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
