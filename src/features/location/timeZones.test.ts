import { getNextMidnight, getUtcOffset, MINUTE_MS, toZonedDate } from './timeZones';

test.each([
  ['2027-01-11T00:00:00Z', 'Asia/Kabul', 270],
  ['2027-01-11T00:00:00Z', 'Europe/London', 0],
  ['2027-01-11T12:00:30Z', 'Pacific/Kiritimati', 840],
  ['2022-11-06T06:59:59Z', 'America/Chicago', -300],
  ['2022-11-06T07:00:00Z', 'America/Chicago', -360],
])('at %s, %s is %d minutes ahead of UTC', (time, timeZone, minutes) => {
  expect(getUtcOffset(Date.parse(time), timeZone)).toBe(minutes * MINUTE_MS);
});

test("it is already tomorrow in Kabul on New York's evening", () => {
  expect(toZonedDate(Date.parse('2027-01-11T20:00-05:00'), 'Asia/Kabul')).toBe('2027-01-12');
});

test.each([
  ['2027-01-11T15:00+04:30', 'Asia/Kabul', '2027-01-12T00:00+04:30'],
  ['2027-03-28T00:30+01:00', 'Europe/Berlin', '2027-03-29T00:00+02:00'],
  ['2027-10-31T00:30+02:00', 'Europe/Berlin', '2027-11-01T00:00+01:00'],
  ['2027-09-04T12:00-04:00', 'America/Santiago', '2027-09-05T01:00-03:00'],
  ['2027-04-03T12:00-03:00', 'America/Santiago', '2027-04-04T00:00-04:00'],
])('after %s, the date in %s changes at %s', (time, timeZone, expected) => {
  expect(getNextMidnight(Date.parse(time), timeZone)).toBe(Date.parse(expected));
});
