import { addDays } from '../../src/features/dates/calendarDate';
import type { Coordinates } from '../../src/features/location/location';
import { calculatePrayerDay } from '../../src/features/prayerTimes/calculatePrayerDay';
import { readDiyanetDay, type DiyanetTable } from '../../src/features/prayerTimes/diyanetTable';
import { DAILY_TIMES } from '../../src/features/prayerTimes/prayerDay';

const SAMPLE_DAY_INDEXES = Array.from({ length: 52 }, (_, week) => week * 7);
/** Each step halves the last, so together they reach 2° from the start. */
const STEP_DEGREES = [1, 0.5, 0.25, 0.12, 0.06, 0.03, 0.015, 0.008];

function sumSquaredErrors(position: Coordinates, table: DiyanetTable): number {
  return SAMPLE_DAY_INDEXES.flatMap(dayIndex => {
    const date = addDays(table.startDate, dayIndex);
    const published = readDiyanetDay(table, date);
    const request = { ...position, date, timeZone: 'Europe/Istanbul', countryCode: 'TR' };
    const calculated = calculatePrayerDay(request);
    return DAILY_TIMES.map(name => (published ? (calculated[name] - published[name]) ** 2 : 0));
  }).reduce((sum, error) => sum + error);
}

/** Returns the coordinates near `start` whose calculated times come closest to `table`. */
export function fitCoordinates(table: DiyanetTable, start: Coordinates): Coordinates {
  let best = { position: start, error: Infinity };
  for (const step of STEP_DEGREES) {
    const { latitude, longitude } = best.position;
    for (const northward of [-step, 0, step]) {
      for (const eastward of [-step, 0, step]) {
        const position = { latitude: latitude + northward, longitude: longitude + eastward };
        const error = sumSquaredErrors(position, table);
        if (error < best.error) best = { position, error };
      }
    }
  }
  return best.position;
}
