import { MECCA } from '../../../dev/testing/sampleLocations';
import { toHijriDate } from '../hijri/hijriDate';
import { DEFAULT_PRAYER_SETTINGS } from '../prayerTimes/prayerSettings';
import { buildTimetableDays } from '../prayerTimes/timetable';
import { findNextFastingEvent } from './fastingEvents';
import { findRamadan, getRamadanStatus, isRamadanDate } from './ramadan';

test('finds the dates of Ramadan 2027', () => {
  expect(findRamadan('2027-01-11', 0)).toEqual({
    hijriYear: 1448,
    startDate: '2027-02-08',
    dayCount: 29,
    laylatAlQadrEve: '2027-03-05',
    eidDate: '2027-03-09',
  });
});

test.each([
  ['2027-01-11', { phase: 'upcoming', daysToGo: 28 }],
  ['2027-02-07', { phase: 'upcoming', daysToGo: 1 }],
  ['2027-02-08', { phase: 'fasting', dayNumber: 1 }],
  ['2027-03-08', { phase: 'fasting', dayNumber: 29 }],
  ['2027-03-09', { phase: 'eid' }],
  ['2027-03-10', { phase: 'upcoming', daysToGo: 324 }],
])('the status on %s is %j', (date, expected) => {
  expect(getRamadanStatus(date, 0)).toEqual(expected);
});

test('an offset of −1 moves the Hijri date, the month and the status alike', () => {
  expect(toHijriDate('2027-02-09', -1)).toEqual({ year: 1448, month: 9, day: 1 });
  expect(findRamadan('2027-02-09', -1).startDate).toBe('2027-02-09');
  expect(getRamadanStatus('2027-02-09', -1)).toEqual({ phase: 'fasting', dayNumber: 1 });
  expect(isRamadanDate('2027-02-08', -1)).toBe(false);
});

test.each([
  ['1924-08-03', -2],
  ['2077-11-14', 2],
  ['2100-01-01', 0],
])("accepts %s with offset %d, at or past the calendar's end", (date, offset) => {
  expect(isRamadanDate(date, offset)).toBe(false);
});

describe('the next fasting event', () => {
  const days = buildTimetableDays(
    { location: MECCA, settings: DEFAULT_PRAYER_SETTINGS },
    { startDate: '2027-03-07', dayCount: 2 },
    null,
  );

  test('is iftar once suhur has ended', () => {
    const event = findNextFastingEvent(days, days[0].imsak);
    expect(event).toMatchObject({ name: 'maghrib', time: days[0].maghrib });
  });

  test("is the end of tomorrow's suhur after iftar", () => {
    const event = findNextFastingEvent(days, days[0].maghrib);
    expect(event).toMatchObject({ name: 'imsak', time: days[1].imsak });
  });

  test('is absent after the last iftar', () => {
    expect(findNextFastingEvent(days, days[1].maghrib)).toBeUndefined();
  });
});
