import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { PrayerLocation } from '../location/location';
import { isRamadanDate } from '../ramadan/ramadan';
import { adjustPrayerDay, calculatePrayerDay } from './calculatePrayerDay';
import { readDiyanetDay, type DiyanetTable } from './diyanetTable';
import type { PrayerDay, TimetableDay } from './prayerDay';
import { resolveSettings, type PrayerSettings } from './prayerSettings';
import { calculateVoluntaryTimes } from './voluntaryTimes';

export type TimetableInput = { location: PrayerLocation; settings: PrayerSettings };

/** `days` are consecutive dates in the location's time zone. */
export type Timetable = TimetableInput & { days: TimetableDay[] };

export type DateRange = { startDate: CalendarDate; dayCount: number };

function getPrayerDay(
  date: CalendarDate,
  { location, settings }: TimetableInput,
  table: DiyanetTable | null,
): PrayerDay & Pick<TimetableDay, 'source'> {
  const { method, asrSchool, adjustments } = resolveSettings(settings, location.countryCode);
  const published = table && method === 'diyanet' ? readDiyanetDay(table, date) : null;
  if (!published) {
    return { ...calculatePrayerDay({ ...location, date, settings }), source: 'calculation' };
  }
  // Diyanet publishes only the standard Asr.
  const asr =
    asrSchool === 'hanafi'
      ? calculatePrayerDay({ ...location, date, settings: { method, asrSchool } }).asr
      : published.asr;
  const unadjusted = { ...published, asr, isEstimated: false };
  return {
    ...adjustPrayerDay(unadjusted, adjustments, location.countryCode),
    source: 'diyanetTable',
  };
}

/** Takes each day from `table` if it covers the date and the method is Diyanet's, else calculates it. */
export function buildTimetableDays(
  input: TimetableInput,
  { startDate, dayCount }: DateRange,
  table: DiyanetTable | null,
): TimetableDay[] {
  const { method, hijriOffset } = resolveSettings(input.settings, input.location.countryCode);
  let previousMaghrib = getPrayerDay(addDays(startDate, -1), input, table).maghrib;
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(startDate, index);
    const day = getPrayerDay(date, input, table);
    const voluntaryTimes = calculateVoluntaryTimes(day, previousMaghrib, method);
    previousMaghrib = day.maghrib;
    return { date, ...day, ...voluntaryTimes, isRamadan: isRamadanDate(date, hijriOffset) };
  });
}
