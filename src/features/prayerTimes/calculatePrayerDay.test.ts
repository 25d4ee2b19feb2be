import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import {
  BERLIN,
  CHICAGO,
  ISTANBUL,
  JAKARTA,
  KABUL,
  MECCA,
  TROMSO,
} from '../../../dev/testing/sampleLocations';
import { addDays } from '../dates/calendarDate';
import { toZonedDate } from '../location/timeZones';
import { calculatePrayerDay } from './calculatePrayerDay';
import { METHOD_IDS } from './methods';
import { areInOrder, DAILY_TIMES } from './prayerDay';
import { ASR_SCHOOLS, DEFAULT_PRAYER_SETTINGS, HIGH_LATITUDE_RULES } from './prayerSettings';

const MINUTE = 60_000;

const formatTime = (time, timeZone) =>
  new Date(time).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
const calculate = (location, date, settings) => calculatePrayerDay({ ...location, date, settings });
const adjust = minutes => ({ adjustments: { ...DEFAULT_PRAYER_SETTINGS.adjustments, ...minutes } });

describe('methods', () => {
  test("gives Diyanet's published times for Istanbul", () => {
    const day = calculate(ISTANBUL, '2027-01-01');
    expect(DAILY_TIMES.map(name => formatTime(day[name], ISTANBUL.timeZone)).join(' ')).toBe(
      '06:50 08:22 13:12 15:32 17:53 19:19',
    );
  });

  test("follows Diyanet's summer rule in Berlin within 3 minutes", () => {
    const day = calculate(BERLIN, '2027-06-21');
    expect(Math.abs(day.fajr - Date.parse('2027-06-21T03:15+02:00'))).toBeLessThanOrEqual(
      3 * MINUTE,
    );
    expect(Math.abs(day.isha - Date.parse('2027-06-21T22:52+02:00'))).toBeLessThanOrEqual(
      3 * MINUTE,
    );
  });

  test('uses the new offset on the day that the clocks change', () => {
    expect(formatTime(calculate(CHICAGO, '2022-11-06').fajr, CHICAGO.timeZone)).toBe('05:10');
  });

  test.each([
    ['2027-02-07', 90],
    ['2027-02-08', 120],
    ['2027-03-08', 120],
    ['2027-03-09', 90],
  ])('puts the Umm al-Qura Isha of %s %d minutes after Maghrib', (date, minutes) => {
    const { maghrib, isha } = calculate(MECCA, date);
    expect(isha - maghrib).toBe(minutes * MINUTE);
  });

  test("adds the user's minutes to the Ramadan interval", () => {
    const { maghrib, isha } = calculate(MECCA, '2027-02-15', adjust({ isha: 2 }));
    expect(isha - maghrib).toBe(122 * MINUTE);
  });

  test('defaults to the Hanafi Asr in Afghanistan', () => {
    const standardAsr = calculate(KABUL, '2027-05-01', { asrSchool: 'standard' }).asr;
    expect(calculate(KABUL, '2027-05-01').asr - standardAsr).toBeGreaterThan(45 * MINUTE);
  });

  test.each([
    [JAKARTA, 10],
    [ISTANBUL, 0],
  ])('ends suhur by the custom of $name', (location, minutesBeforeFajr) => {
    const { fajr, imsak } = calculate(location, '2027-02-15');
    expect(fajr - imsak).toBe(minutesBeforeFajr * MINUTE);
  });
});

describe('high latitudes', () => {
  const AMSTERDAM = { ...BERLIN, countryCode: 'NL', latitude: 52.37, longitude: 4.89 };

  test.each([
    [{ ...TROMSO, latitude: 66.72, longitude: 17.72 }, '2027-06-21'],
    [TROMSO, '2027-12-21'],
    [AMSTERDAM, '2027-06-21'],
    [BERLIN, '2027-06-21'],
  ])('gives ordered, estimated times at latitude $latitude', (location, date) => {
    const day = calculate(location, date);
    expect(areInOrder(day)).toBe(true);
    expect(day.isEstimated).toBe(true);
  });

  test.each([AMSTERDAM, BERLIN])('does not estimate a January day in $countryCode', location => {
    expect(calculate(location, '2027-01-15').isEstimated).toBe(false);
  });

  test('keeps the true sunrise and sunset on the last days before the polar night', () => {
    const { sunrise, maghrib, isEstimated } = calculate(TROMSO, '2027-11-24');
    expect(maghrib - sunrise).toBeLessThan(130 * MINUTE);
    expect(isEstimated).toBe(false);
  });

  test('keeps Fajr and Isha apart in the southern summer', () => {
    const ushuaia = { latitude: -54.8, longitude: -68.3, timeZone: 'UTC', countryCode: 'AR' };
    const gap = calculate(ushuaia, '2027-12-22').fajr - calculate(ushuaia, '2027-12-21').isha;
    expect(gap).toBeGreaterThan(120 * MINUTE);
  });

  test('keeps Isha steady on the day that the sun barely reaches its angle', () => {
    const vibble = { ...BERLIN, countryCode: 'SE', latitude: 57.605, longitude: 18.256 };
    const change = calculate(vibble, '2027-08-11').isha - calculate(vibble, '2027-08-10').isha;
    expect(Math.abs(change / MINUTE - 1440)).toBeLessThanOrEqual(3);
  });

  test('ignores a rule that was chosen for another latitude', () => {
    expect(calculate(KABUL, '2027-06-21', { highLatitudeRule: 'seventhOfNight' })).toEqual(
      calculate(KABUL, '2027-06-21'),
    );
  });

  test.each([46, 48, 52, 60, -50])("changes Diyanet's times gradually at latitude %d", latitude => {
    const days = Array.from({ length: 366 }, (_, index) =>
      calculate({ ...BERLIN, latitude }, addDays('2027-01-01', index)),
    );
    const changes = days
      .slice(1)
      .flatMap((day, index) => DAILY_TIMES.map(name => day[name] - days[index][name]))
      .map(change => Math.abs(change / MINUTE - 1440));
    expect(Math.max(...changes)).toBeLessThanOrEqual(6);
  });
});

describe('invalid input', () => {
  test.each([
    [{ latitude: 91 }, /latitude/],
    [{ longitude: NaN }, /longitude/],
    [{ date: '2027-02-30' }, /date/],
    [{ date: '1.2.2027' }, /date/],
    [{ timeZone: 'Europe/Atlantis' }, /time zone/],
  ])('rejects %j', (change, message) => {
    expect(() => calculatePrayerDay({ ...BERLIN, date: '2027-01-01', ...change })).toThrow(message);
  });
});

describe('any request', () => {
  const SEED = 1448;
  const getDegrees = limit =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map(value => value / 100);
  const minutes = fc.integer({ min: -30, max: 30 });
  const requests = fc.record({
    date: fc.integer({ min: 0, max: 40_000 }).map(days => addDays('2012-01-01', days)),
    latitude: getDegrees(90),
    longitude: getDegrees(180),
    timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    countryCode: fc.constantFrom('TR', 'DE', 'SA', 'GB', 'ID', 'NO'),
    settings: fc.record(
      {
        method: fc.constantFrom(...METHOD_IDS),
        asrSchool: fc.constantFrom(...ASR_SCHOOLS),
        highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
        adjustments: fc.record(Object.fromEntries(DAILY_TIMES.map(name => [name, minutes]))),
      },
      { requiredKeys: [] },
    ),
  });

  test('has six ordered times within a day of Dhuhr, which is on the requested date', () => {
    const property = fc.property(requests, request => {
      const day = calculatePrayerDay(request);
      expect(areInOrder(day)).toBe(true);
      expect(toZonedDate(day.dhuhr, request.timeZone)).toBe(request.date);
      expect(DAILY_TIMES.filter(name => day[name] % MINUTE !== 0)).toEqual([]);
      expect(day.dhuhr - day.fajr).toBeLessThan(14 * 60 * MINUTE);
      expect(day.isha - day.dhuhr).toBeLessThan(15.5 * 60 * MINUTE);
    });
    fc.assert(property, { seed: SEED, numRuns: 3000 });
  });

  // A Jest test cannot change its own process's time zone.
  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'has the same times on a phone in %s',
    phoneTimeZone => {
      const samples = fc.sample(requests, { seed: SEED, numRuns: 200 });
      const script = `
        const { calculatePrayerDay } = require('./calculatePrayerDay');
        const samples = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
        console.log(JSON.stringify(samples.map(calculatePrayerDay)));`;
      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
        cwd: __dirname,
        env: { ...process.env, TZ: phoneTimeZone },
        input: JSON.stringify(samples),
        encoding: 'utf8',
      });
      expect(JSON.parse(output)).toEqual(samples.map(calculatePrayerDay));
    },
  );
});
