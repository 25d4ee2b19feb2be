import { gregorianToHijri, hijriToGregorian } from '@tabby_ai/hijri-converter';
import type { CalendarDate } from '../dates/calendarDate';
import { DAY_MS } from '../location/timeZones';

/** A date of the Umm al-Qura calendar. `month` is 1 to 12. */
export type HijriDate = { year: number; month: number; day: number };

export const MAX_HIJRI_OFFSET = 2;

/** The converter's table, less `MAX_HIJRI_OFFSET` days at each end. */
const FIRST_SUPPORTED_DATE = '1924-08-03';
const LAST_SUPPORTED_DATE = '2077-11-14';

export function hasHijriDate(date: CalendarDate): boolean {
  return date >= FIRST_SUPPORTED_DATE && date <= LAST_SUPPORTED_DATE;
}

/**
 * Returns the Hijri date of the daytime of `date`. With `hijriOffset` −1 that is one day earlier,
 * so each month begins one day later.
 */
export function toHijriDate(date: CalendarDate, hijriOffset: number): HijriDate {
  const shifted = new Date(Date.parse(date) + hijriOffset * DAY_MS);
  return gregorianToHijri({
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
  });
}

/** The inverse of `toHijriDate`. */
export function fromHijriDate(hijriDate: HijriDate, hijriOffset: number): CalendarDate {
  const { year, month, day } = hijriToGregorian(hijriDate);
  return new Date(Date.UTC(year, month - 1, day - hijriOffset)).toISOString().slice(0, 10);
}
