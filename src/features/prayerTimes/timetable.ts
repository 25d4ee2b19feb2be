import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { PrayerLocation } from '../location/location';
import { isRamadanDate } from '../ramadan/ramadan';
import { adjustPrayerDay, calculateSiteDay } from './calculatePrayerDay';
import { readDiyanetDay, type DiyanetTable } from './diyanetTable';
import type { PrayerDay, TimetableDay } from './prayerDay';
import {
  DEFAULT_PRAYER_SETTINGS,
  resolveSettings,
  type PrayerSettings,
  type ResolvedSettings,
} from './prayerSettings';
import { calculateVoluntaryTimes } from './voluntaryTimes';

export type TimetableInput = { location: PrayerLocation; settings: PrayerSettings };

/** `days` are consecutive dates in the location's time zone. */
export type Timetable = TimetableInput & { days: TimetableDay[] };

export type DateRange = { startDate: CalendarDate; dayCount: number };

/** Returns null if `table` does not cover `date`. */
function readPublishedDay(
  date: CalendarDate,
  location: PrayerLocation,
  settings: ResolvedSettings,
  table: DiyanetTable,
): PrayerDay | null {
  const times = readDiyanetDay(table, date);
  if (!times) return null;
  // Diyanet publishes only the standard Asr.
  if (settings.asrSchool === 'hanafi') {
    const { adjustments } = DEFAULT_PRAYER_SETTINGS;
    times.asr = calculateSiteDay(date, location, { ...settings, adjustments }).asr;
  }
  return adjustPrayerDay({ times, isEstimated: false }, settings.adjustments, location.countryCode);
}

/** Takes each day from `table` if it covers the date and the method is Diyanet's, else calculates it. */
export function buildTimetableDays(
  { location, settings: userSettings }: TimetableInput,
  { startDate, dayCount }: DateRange,
  table: DiyanetTable | null,
): TimetableDay[] {
  const settings = resolveSettings(userSettings, location.countryCode);
  const { method, hijriOffset } = settings;

  function getDay(date: CalendarDate): [PrayerDay, TimetableDay['source']] {
    const published =
      table && method === 'diyanet' && readPublishedDay(date, location, settings, table);
    return published
      ? [published, 'diyanetTable']
      : [calculateSiteDay(date, location, settings), 'calculation'];
  }

  let [previousDay] = getDay(addDays(startDate, -1));
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(startDate, index);
    const [day, source] = getDay(date);
    const voluntaryTimes = calculateVoluntaryTimes(day, previousDay.maghrib, method);
    previousDay = day;
    return { ...day, ...voluntaryTimes, date, source, isRamadan: isRamadanDate(date, hijriOffset) };
  });
}
