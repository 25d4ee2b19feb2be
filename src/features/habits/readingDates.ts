import type { CalendarDate } from '../dates/calendarDate';
import { isOwnReading, type PageLogEntry } from '../pageLog/pageLogEntries';
import type { BadgeAwards } from './badges';

/** The documents of `users/{uid}/habits`, which only the server writes. */
export type HabitRecords = { readingDates: CalendarDate[]; badgeAwards: BadgeAwards };

/** Returns `readingDates` itself if it has all of `otherDates`. */
export function mergeDates(
  readingDates: CalendarDate[],
  otherDates: readonly CalendarDate[],
): CalendarDate[] {
  const merged = new Set([...readingDates, ...otherDates]);
  return merged.size === readingDates.length ? readingDates : [...merged];
}

export function listEntryDates(entries: PageLogEntry[]): CalendarDate[] {
  return entries.filter(isOwnReading).map(entry => entry.localDate);
}

export function addReadingDates(
  records: HabitRecords,
  dates: readonly CalendarDate[],
): HabitRecords {
  return { ...records, readingDates: mergeDates(records.readingDates, dates) };
}
