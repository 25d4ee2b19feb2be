import { z } from 'zod';
import { addDays } from '../features/dates/calendarDate';
import { locationSchema, type DiyanetTableKey } from '../features/location/location';
import { toZonedDate } from '../features/location/timeZones';
import {
  decodeDiyanetTable,
  getDiyanetProvincePath,
  type DiyanetProvinceFile,
  type DiyanetTable,
} from '../features/prayerTimes/diyanetTable';
import { timetableDaySchema } from '../features/prayerTimes/prayerDay';
import { prayerSettingsSchema } from '../features/prayerTimes/prayerSettings';
import {
  buildTimetableDays,
  type DateRange,
  type Timetable,
  type TimetableInput,
} from '../features/prayerTimes/timetable';
import type { ContentService } from './content';
import { loadContentJson } from './contentFiles';
import type { DeviceServices } from './services';
import { createStoredValue } from './storedValue';

export const TIMETABLE_DAY_COUNT = 30;
const MIN_REMAINING_DAY_COUNT = 7;

/** Increase it when a method or the bundled tables change, so that an update recomputes the cache. */
const CALCULATION_REVISION = 1;

export const PRAYER_STATE_FORMAT = {
  key: 'prayer',
  version: 1,
  schema: z.object({
    location: locationSchema.nullable(),
    settings: prayerSettingsSchema,
    /** The phone's time zone when the user last chose or kept the location. */
    confirmedTimeZone: z.string().nullable(),
  }),
};

const CACHE_FORMAT = {
  key: 'prayerDays',
  version: 1,
  schema: z.object({ inputKey: z.string(), days: z.array(timetableDaySchema) }),
};

export type TimetableServices = Pick<DeviceServices, 'storage' | 'content' | 'clock'>;

/** Resolves to null if the table cannot be read; the days are then calculated and labelled so. */
async function loadDiyanetTable(
  content: ContentService,
  { province, id }: DiyanetTableKey,
): Promise<DiyanetTable | null> {
  const tables = await loadContentJson<DiyanetProvinceFile>(
    content,
    getDiyanetProvincePath(province),
    file => id in file,
  ).catch(() => null);
  const table = tables?.[id];
  return table ? decodeDiyanetTable(table) : null;
}

/** Returns the days of `range`, without the cache. */
export async function loadTimetable(
  content: ContentService,
  { location, settings }: TimetableInput,
  range: DateRange,
): Promise<Timetable> {
  const table = location.diyanetTable && (await loadDiyanetTable(content, location.diyanetTable));
  return { location, settings, days: buildTimetableDays({ location, settings }, range, table) };
}

/**
 * Returns the location's yesterday, whose Isha may be pending, and the 7 to 30 days from today.
 * It refreshes the cache when fewer remain or the input has changed.
 */
export async function loadUpcomingTimetable(
  { storage, content, clock }: TimetableServices,
  { location, settings }: TimetableInput,
): Promise<Timetable> {
  const cache = createStoredValue(storage, CACHE_FORMAT);
  // Parsing orders the keys, so equal inputs have equal JSON.
  const inputKey = JSON.stringify([
    CALCULATION_REVISION,
    locationSchema.parse(location),
    prayerSettingsSchema.parse(settings),
  ]);
  const yesterday = addDays(toZonedDate(clock.now(), location.timeZone), -1);

  // The days can always be calculated again, so a failing storage hides no prayer time.
  const cached = await cache.read().catch(() => null);
  const days =
    cached?.inputKey === inputKey ? cached.days.filter(day => day.date >= yesterday) : [];
  if (days[0]?.date === yesterday && days.length > MIN_REMAINING_DAY_COUNT) {
    return { location, settings, days };
  }

  const range = { startDate: yesterday, dayCount: TIMETABLE_DAY_COUNT + 1 };
  const timetable = await loadTimetable(content, { location, settings }, range);
  await cache
    .write({ inputKey, days: timetable.days })
    .catch(error => console.warn('The prayer days could not be cached.', error));
  return timetable;
}
