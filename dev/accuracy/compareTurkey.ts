import { readTowns } from '../../content/towns/geoNames';
import {
  buildTurkishDistricts,
  type DiyanetSources,
  type TurkishDistrict,
} from '../../content/towns/turkishDistricts';
import { addDays } from '../../src/features/dates/calendarDate';
import { toLocation } from '../../src/features/location/towns';
import { calculatePrayerDay } from '../../src/features/prayerTimes/calculatePrayerDay';
import { readDiyanetDay } from '../../src/features/prayerTimes/diyanetTable';
import { DAILY_TIMES } from '../../src/features/prayerTimes/prayerDay';
import { DEFAULT_PRAYER_SETTINGS } from '../../src/features/prayerTimes/prayerSettings';
import { loadTimetable } from '../../src/services/prayerTimetable';
import { createFileContentService } from '../fakes/content';
import { loadAllRegions } from '../testing/loadAllRegions';
import { calculatePresetTimes } from './presetTimes';
import { addDay, createScore, type Comparison } from './score';

const DATES_OF_2027 = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));

/** Loads every district and day as the app does, from the built content, and compares the source. */
async function compareBundledTables({ tables }: DiyanetSources): Promise<Comparison> {
  const content = createFileContentService();
  const locations = (await loadAllRegions(content, 'TR')).flatMap(region =>
    region.towns.map(town => toLocation('TR', region, town)),
  );
  const app = createScore();
  let districtCount = 0;
  for (const table of tables) {
    const range = {
      startDate: table.startDate,
      dayCount: table.minutes.length / DAILY_TIMES.length,
    };
    const tableLocations = locations.filter(location => location.diyanetTable?.id === table.id);
    if (tableLocations.length === 0) throw new Error(`No district uses table ${table.id}.`);
    for (const location of tableLocations) {
      const input = { location, settings: DEFAULT_PRAYER_SETTINGS };
      for (const day of (await loadTimetable(content, input, range)).days) {
        const published = readDiyanetDay(table, day.date);
        if (published) addDay(app, day, published);
      }
      districtCount++;
    }
  }
  return {
    name: `Turkey, bundled tables (${districtCount} districts)`,
    app,
    requirement: { description: '100% exact', isMet: score => score.maxError === 0 },
  };
}

function compareCalculation(
  label: string,
  districts: TurkishDistrict[],
  { tables }: DiyanetSources,
): Comparison {
  const app = createScore();
  const preset = createScore();
  for (const { latitude, longitude, timeZone, countryCode, diyanetTable } of districts) {
    const table = tables.find(({ id }) => id === diyanetTable?.id);
    for (const date of DATES_OF_2027) {
      const published = table && readDiyanetDay(table, date);
      if (!published) continue;
      const request = { date, latitude, longitude, timeZone, countryCode };
      addDay(app, calculatePrayerDay(request), published);
      addDay(preset, calculatePresetTimes('Turkey', request, date), published);
    }
  }
  return { name: `Turkey, calculated, ${label} (${districts.length})`, app, preset };
}

export async function compareTurkey(sources: DiyanetSources): Promise<Comparison[]> {
  const districts = buildTurkishDistricts(readTowns(), sources);
  const located = districts.filter(district => district.hasOwnTable && district.hasOwnCoordinates);
  const fitted = districts.filter(district => district.hasOwnTable && !district.hasOwnCoordinates);
  const sharing = districts.filter(district => !district.hasOwnTable && district.diyanetTable);
  return [
    await compareBundledTables(sources),
    {
      ...compareCalculation('own coordinates', located, sources),
      requirement: {
        description: '97% exact',
        isMet: score => score.exactCount / score.count >= 0.97,
      },
    },
    compareCalculation('fitted coordinates', fitted, sources),
    compareCalculation("another district's table", sharing, sources),
  ];
}
