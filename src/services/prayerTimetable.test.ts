import { describeWithSources } from '../../content/describeWithSources';
import { createFileContentService } from '../../dev/fakes/content';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { BERLIN, CHICAGO, ISTANBUL } from '../../dev/testing/sampleLocations';
import { DEFAULT_PRAYER_SETTINGS } from '../features/prayerTimes/prayerSettings';
import { formatZonedTime } from '../i18n/formatZonedTime';
import { loadTimetable, loadUpcomingTimetable } from './prayerTimetable';

const INPUT = { location: BERLIN, settings: DEFAULT_PRAYER_SETTINGS };

let services;
let now;

beforeEach(() => {
  now = Date.parse('2027-01-11T12:00Z');
  const content = createFileContentService();
  services = { storage: createMemoryStorage(), content, clock: { now: () => now } };
});

async function loadDaysOn(date, input = INPUT) {
  now = Date.parse(`${date}T12:00Z`);
  return (await loadUpcomingTimetable(services, input)).days;
}

const getDateRange = days => [days[0].date, days.at(-1).date];

describe('the cache', () => {
  test('holds yesterday and 30 days', async () => {
    expect(getDateRange(await loadDaysOn('2027-01-11'))).toEqual(['2027-01-10', '2027-02-09']);
  });

  test('serves while 7 days remain', async () => {
    await loadDaysOn('2027-01-11');
    expect(getDateRange(await loadDaysOn('2027-02-03'))).toEqual(['2027-02-02', '2027-02-09']);
  });

  test('is refilled when 6 days remain', async () => {
    await loadDaysOn('2027-01-11');
    expect(getDateRange(await loadDaysOn('2027-02-04'))).toEqual(['2027-02-03', '2027-03-05']);
  });

  test('is refilled when the clock is set back', async () => {
    await loadDaysOn('2027-01-11');
    expect((await loadDaysOn('2027-01-05'))[0].date).toBe('2027-01-04');
  });

  test.each([
    ['location', { location: CHICAGO }],
    ['settings', { settings: { ...DEFAULT_PRAYER_SETTINGS, asrSchool: 'hanafi' } }],
  ])('is refilled after a change of %s', async (_, change) => {
    const [before] = await loadDaysOn('2027-01-11');
    const [after] = await loadDaysOn('2027-01-11', { ...INPUT, ...change });
    expect(after.asr).toBeGreaterThan(before.asr);
  });

  test('stays correct when the clocks change after it was filled', async () => {
    const input = { ...INPUT, location: CHICAGO };
    await loadDaysOn('2022-10-25', input);
    const [, { fajr }] = await loadDaysOn('2022-11-06', input);
    const format = { timeZone: CHICAGO.timeZone, language: 'en', uses24HourClock: true };
    expect(formatZonedTime(fajr, format)).toBe('05:10');
  });

  test('is not needed when the storage is full', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    services.storage.setItem = () => Promise.reject(new Error('The disk is full.'));
    expect(await loadDaysOn('2027-01-11')).toHaveLength(31);
    warn.mockRestore();
  });

  test('is not needed when the storage cannot be read', async () => {
    services.storage.getItem = () => Promise.reject(new Error('The database is damaged.'));
    expect(await loadDaysOn('2027-01-11')).toHaveLength(31);
  });
});

async function loadIstanbulSources(content) {
  const range = { startDate: '2027-12-31', dayCount: 2 };
  const { days } = await loadTimetable(content, { ...INPUT, location: ISTANBUL }, range);
  return days.map(day => day.source);
}

describeWithSources(['diyanetTables'], "Diyanet's tables", () => {
  test('are used until the end of 2027', async () => {
    expect(await loadIstanbulSources(services.content)).toEqual(['diyanetTable', 'calculation']);
  });
});

test('a day whose table cannot be read is calculated and labelled so', async () => {
  const damagedContent = { readText: async () => '{"95' };
  expect(await loadIstanbulSources(damagedContent)).toEqual(['calculation', 'calculation']);
});
