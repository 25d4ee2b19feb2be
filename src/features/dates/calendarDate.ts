import dayjs from 'dayjs';
import { z } from 'zod';

/** A date without a time zone, as 'YYYY-MM-DD'. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date();

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date of `timestamp` in the phone's time zone. */
export function toLocalDate(timestamp: number | Date): CalendarDate {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

/** Returns noon of `date` in the phone's time zone, for pickers and formatters. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
