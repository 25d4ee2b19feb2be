import { execFileSync } from 'node:child_process';
import {
  getNextMidnight,
  getUtcOffset,
  MINUTE_MS,
  PHONE_CLOCK_ZONE,
  toZonedDate,
} from './timeZones';

test.each([
  ['2027-01-11T00:00:00Z', 'Asia/Kabul', 270],
  ['2027-01-11T00:00:00Z', 'Europe/London', 0],
  ['2027-01-11T12:00:30Z', 'Pacific/Kiritimati', 840],
  ['2027-01-11T00:00:00Z', 'Europe/Kyiv', 120],
  ['2027-01-11T00:00:00Z', 'Europe/Kiev', 120],
  ['2027-07-11T00:00:00Z', 'America/Nuuk', -60],
  ['2027-07-11T00:00:00Z', 'America/Ciudad_Juarez', -360],
  ['2027-01-11T00:00:00Z', 'Asia/Almaty', 300],
  ['2027-01-11T00:00:00Z', 'America/Vancouver', -420],
  ['2027-01-11T00:00:00Z', 'Africa/Casablanca', 0],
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

describe('the display zone', () => {
  /** `phoneRules` names the zone whose rules the phone applies; only a new process can set it. */
  function chooseOnPhone({ location, phoneName, phoneRules }) {
    const script = `require('./timeZones').chooseDisplayZone('${location}', '${phoneName}')`;
    return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: phoneRules },
      encoding: 'utf8',
    }).trim();
  }

  test("is the phone's clock if the phone is in the location's zone, under any of its names", () => {
    const phone = { phoneName: 'Asia/Calcutta', phoneRules: 'Asia/Kolkata' };
    expect(chooseOnPhone({ location: 'Asia/Kolkata', ...phone })).toBe(PHONE_CLOCK_ZONE);
  });

  test("is the table's zone if the phone lacks Egypt's return to summer time", () => {
    const phone = { phoneName: 'Africa/Cairo', phoneRules: 'Etc/GMT-2' };
    expect(chooseOnPhone({ location: 'Africa/Cairo', ...phone })).toBe('Africa/Cairo');
  });

  test("is the table's zone if the phone is in another zone with the same offset", () => {
    const phone = { phoneName: 'Asia/Riyadh', phoneRules: 'Asia/Riyadh' };
    expect(chooseOnPhone({ location: 'Europe/Istanbul', ...phone })).toBe('Europe/Istanbul');
  });
});
