import { formatShortZonedTime, formatZonedTime } from './formatZonedTime';

const KABUL_NOON = Date.parse('2027-01-11T12:05+04:30');
const FORMAT = { timeZone: 'Asia/Kabul', language: 'en', uses24HourClock: false };

test("uses the zone's clock", () => {
  expect(formatZonedTime(KABUL_NOON, { ...FORMAT, uses24HourClock: true })).toBe('12:05');
});

test('writes the hour after noon as 12 on a 12-hour clock', () => {
  expect(formatZonedTime(KABUL_NOON, FORMAT)).toMatch(/^12:05\spm$/);
});

test('omits the half of the day in the short form', () => {
  expect(formatShortZonedTime(KABUL_NOON + 3_600_000, FORMAT)).toBe('1:05');
});
