import fc from 'fast-check';
import { addDays } from '../dates/calendarDate';
import { calculateStreak } from './calculateStreak';

const TODAY = '2027-01-10';

function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

function toZonedDate(instant, timeZone) {
  return new Intl.DateTimeFormat('en-CA', { timeZone }).format(new Date(instant));
}

test('no dates give no streak', () => {
  expect(calculateStreak([], TODAY)).toEqual({ current: 0, best: 0 });
});

test('reading today extends the streak', () => {
  expect(calculateStreak(listDates('2027-01-04', 7), TODAY)).toEqual({ current: 7, best: 7 });
});

test('the streak lasts while today is still unread', () => {
  expect(calculateStreak(listDates('2027-01-04', 6), TODAY)).toEqual({ current: 6, best: 6 });
});

test('a whole missed day resets the current streak and keeps the best', () => {
  expect(calculateStreak(listDates('2027-01-03', 6), TODAY)).toEqual({ current: 0, best: 6 });
});

test('reading after a missed day starts again at 1', () => {
  const dates = [...listDates('2027-01-03', 6), TODAY];
  expect(calculateStreak(dates, TODAY)).toEqual({ current: 1, best: 6 });
});

test('order and duplicates have no effect', () => {
  const dates = ['2027-01-10', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-08'];
  expect(calculateStreak(dates, TODAY)).toEqual({ current: 3, best: 3 });
});

test.each([
  ['the new year', ['2026-12-31', '2027-01-01']],
  ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
])('a streak crosses %s', (_, dates) => {
  expect(calculateStreak(dates, dates.at(-1)).current).toBe(dates.length);
});

test('skipping a leap day breaks the streak', () => {
  expect(calculateStreak(['2028-02-28', '2028-03-01'], '2028-03-01').current).toBe(1);
});

test.each([
  ['23-hour', ['2027-03-27T23:50+01:00', '2027-03-28T00:10+01:00', '2027-03-29T00:10+02:00']],
  ['25-hour', ['2027-10-30T00:10+02:00', '2027-10-31T23:50+01:00', '2027-11-01T00:10+01:00']],
])('a %s day of daylight saving counts as one day', (_, instants) => {
  const dates = instants.map(instant => toZonedDate(instant, 'Europe/Berlin'));
  expect(calculateStreak(dates, dates[2])).toEqual({ current: 3, best: 3 });
});

test('travel west to an earlier date keeps the whole streak', () => {
  const lastReadDate = toZonedDate('2027-01-10T23:00Z', 'Asia/Tokyo');
  const today = toZonedDate('2027-01-11T07:00Z', 'Pacific/Honolulu');
  expect([lastReadDate, today]).toEqual(['2027-01-11', '2027-01-10']);
  expect(calculateStreak(listDates('2027-01-05', 7), today).current).toBe(7);
});

test('travel east keeps the streak when each local date has a reading', () => {
  const dates = [
    toZonedDate('2027-01-10T02:00Z', 'America/New_York'),
    toZonedDate('2027-01-10T14:00Z', 'Europe/Istanbul'),
  ];
  expect(calculateStreak(dates, dates[1]).current).toBe(2);
});

test('a date logged under a wrong clock does not hide the current streak', () => {
  expect(calculateStreak(['2027-01-09', TODAY, '2031-05-05'], TODAY).current).toBe(2);
});

test('agrees with counting day by day', () => {
  const countBack = (dates, date) =>
    dates.includes(date) ? 1 + countBack(dates, addDays(date, -1)) : 0;
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -25, max: 0 }), { size: 'medium' }), offsets => {
      const dates = offsets.map(offset => addDays(TODAY, offset));
      expect(calculateStreak(dates, TODAY)).toEqual({
        current: countBack(dates, TODAY) || countBack(dates, addDays(TODAY, -1)),
        best: Math.max(0, ...dates.map(date => countBack(dates, date))),
      });
    }),
    { seed: 12 },
  );
});
