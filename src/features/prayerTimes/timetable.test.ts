import { ISTANBUL, MECCA } from '../../../dev/testing/sampleLocations';
import { calculatePrayerDay } from './calculatePrayerDay';
import { decodeDiyanetTable, encodeDiyanetTable } from './diyanetTable';
import { DEFAULT_PRAYER_SETTINGS } from './prayerSettings';
import { buildTimetableDays } from './timetable';
import { calculateVoluntaryTimes } from './voluntaryTimes';

const MINUTE = 60_000;

/** Invented times, far from the calculated ones. */
const TABLE = {
  startDate: '2027-01-01',
  minutes: [360, 480, 780, 900, 1080, 1140, 361, 479, 780, 902, 1081, 1141],
};

const parseTime = text => Date.parse(`${text}+03:00`);

function buildDays(settings = {}, location = ISTANBUL) {
  const input = { location, settings: { ...DEFAULT_PRAYER_SETTINGS, ...settings } };
  return buildTimetableDays(input, { startDate: '2027-01-01', dayCount: 3 }, TABLE);
}

describe("Diyanet's table", () => {
  test('survives encoding', () => {
    expect(decodeDiyanetTable(encodeDiyanetTable(TABLE))).toEqual(TABLE);
  });

  test('is refused if a time jumps between two days', () => {
    const minutes = [...TABLE.minutes.slice(0, 11), 1200];
    expect(() => encodeDiyanetTable({ ...TABLE, minutes })).toThrow('60 minutes');
  });

  test('supplies the times of the dates that it covers', () => {
    expect(buildDays()[1]).toMatchObject({
      fajr: parseTime('2027-01-02T06:01'),
      isha: parseTime('2027-01-02T19:01'),
      source: 'diyanetTable',
    });
  });

  test('is followed by calculated days', () => {
    expect(buildDays()[2]).toMatchObject({
      ...calculatePrayerDay({ ...ISTANBUL, date: '2027-01-03' }),
      source: 'calculation',
    });
  });

  test('is not used with another method', () => {
    expect(buildDays({ method: 'muslimWorldLeague' })[0].source).toBe('calculation');
  });

  test("takes the user's minutes", () => {
    const adjustments = { ...DEFAULT_PRAYER_SETTINGS.adjustments, maghrib: 3 };
    expect(buildDays({ adjustments })[0].maghrib).toBe(parseTime('2027-01-01T18:03'));
  });

  test('takes a calculated Asr for the Hanafi school', () => {
    expect(buildDays({ asrSchool: 'hanafi' })[0].asr).toBeGreaterThan(
      parseTime('2027-01-01T16:00'),
    );
  });
});

describe('voluntary prayers', () => {
  test('Tahajjud is in the last third of a night that begins after midnight', () => {
    const day = { ...buildDays()[0], fajr: parseTime('2027-06-21T02:13') };
    const { tahajjud } = calculateVoluntaryTimes(day, parseTime('2027-06-21T00:05'), 'egypt');
    expect(tahajjud).toBe(parseTime('2027-06-21T01:30'));
  });

  test("a timetable day has all four, with Tahajjud from the previous day's Maghrib", () => {
    expect(buildDays()[1]).toMatchObject({
      tahajjud: parseTime('2027-01-02T02:01'),
      ishraq: parseTime('2027-01-02T08:44'),
      duha: parseTime('2027-01-02T10:30'),
      awwabin: parseTime('2027-01-02T18:16'),
    });
  });

  test('Ishraq is 20 minutes after sunrise with other methods', () => {
    const [{ sunrise, ishraq }] = buildDays({}, MECCA);
    expect(ishraq - sunrise).toBe(20 * MINUTE);
  });
});
