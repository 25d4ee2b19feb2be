import { MECCA } from '../../../dev/testing/sampleLocations';
import { findSurroundingEvents, formatCountdown } from './currentPrayer';
import { DEFAULT_PRAYER_SETTINGS } from './prayerSettings';
import { buildTimetableDays } from './timetable';

const [yesterday, today, tomorrow] = buildTimetableDays(
  { location: MECCA, settings: DEFAULT_PRAYER_SETTINGS },
  { startDate: '2027-06-20', dayCount: 3 },
  null,
);
const DAYS = [yesterday, today, tomorrow];

test("yesterday's Isha is next until it has come, also after midnight", () => {
  const isha = Date.parse('2027-06-21T01:00+03:00');
  const now = Date.parse('2027-06-21T00:45+03:00');
  const { next } = findSurroundingEvents([{ ...yesterday, isha }, today], now);
  expect(next).toEqual({ name: 'isha', time: isha });
});

test('a prayer becomes current at its exact time', () => {
  const { current, next } = findSurroundingEvents(DAYS, today.asr);
  expect([current.name, next.name]).toEqual(['asr', 'maghrib']);
});

test("tomorrow's Fajr follows Isha", () => {
  expect(findSurroundingEvents(DAYS, today.isha + 1).next.time).toBe(tomorrow.fajr);
});

test.each([
  [6_135_000, '1:42:15'],
  [36_000_000, '10:00:00'],
  [1, '0:00:01'],
  [0, '0:00:00'],
  [-86_400_000, '0:00:00'],
])('formats %d remaining milliseconds as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
