import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import { HOUR_MS, MINUTE_MS } from '../location/timeZones';
import { DAILY_TIMES, mapDailyTimes, type DailyTimes } from './prayerDay';

/** The tables are printed in UTC+3, which Turkey keeps all year. */
const TABLE_UTC_OFFSET = 3 * HOUR_MS;

/** The character for a change of 0 minutes; 'L' is −1 and 'N' is +1. */
const NO_CHANGE_CODE = 'M'.charCodeAt(0);
const MAX_DAILY_CHANGE = 12;

/** One district's published times: per day, six values in minutes after local midnight. */
export type DiyanetTable = { startDate: CalendarDate; minutes: number[] };

/** `changes` has one character for each later value: its difference from the day before. */
export type EncodedDiyanetTable = { startDate: CalendarDate; firstDay: number[]; changes: string };

/** A province's content file, by table id. */
export type DiyanetProvinceFile = Record<string, EncodedDiyanetTable>;

export function getDiyanetProvincePath(province: string): string {
  return `diyanet/${province}.json`;
}

export function encodeDiyanetTable({ startDate, minutes }: DiyanetTable): EncodedDiyanetTable {
  const changes = minutes.slice(DAILY_TIMES.length).map((value, previousDayIndex) => {
    const change = value - (minutes[previousDayIndex] ?? NaN);
    if (!(Math.abs(change) <= MAX_DAILY_CHANGE)) {
      throw new RangeError(`Value ${previousDayIndex} changes by ${change} minutes in one day.`);
    }
    return String.fromCharCode(NO_CHANGE_CODE + change);
  });
  return { startDate, firstDay: minutes.slice(0, DAILY_TIMES.length), changes: changes.join('') };
}

export function decodeDiyanetTable(encoded: EncodedDiyanetTable): DiyanetTable {
  const minutes = [...encoded.firstDay];
  for (let index = 0; index < encoded.changes.length; index++) {
    minutes.push((minutes[index] ?? NaN) + encoded.changes.charCodeAt(index) - NO_CHANGE_CODE);
  }
  return { startDate: encoded.startDate, minutes };
}

/** Returns epoch milliseconds, or null if the table does not cover `date`. */
export function readDiyanetDay(table: DiyanetTable, date: CalendarDate): DailyTimes | null {
  const startIndex = countDaysBetween(table.startDate, date) * DAILY_TIMES.length;
  if (startIndex < 0 || startIndex >= table.minutes.length) return null;
  const midnight = Date.parse(date) - TABLE_UTC_OFFSET;
  return mapDailyTimes(
    (_, index) => midnight + (table.minutes[startIndex + index] ?? NaN) * MINUTE_MS,
  );
}
