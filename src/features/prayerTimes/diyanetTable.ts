import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import { HOUR_MS, MINUTE_MS } from '../location/timeZones';
import { DAILY_TIMES, mapDailyTimes, type DailyTimes } from './prayerDay';

/** The tables are printed in UTC+3, which Turkey keeps all year. */
const TABLE_UTC_OFFSET = 3 * HOUR_MS;

/** A time moves by at most this many minutes from one day to the next. */
const MAX_DAILY_CHANGE = 2;
const CHANGE_COUNT = 2 * MAX_DAILY_CHANGE + 1;
/** The 25 pairs of changes are the letters from 'a'. */
const FIRST_PAIR_CODE = 'a'.charCodeAt(0);

/** One district's published times: per day, six values in minutes after local midnight. */
export type DiyanetTable = { startDate: CalendarDate; minutes: number[] };

/** `changes` has one letter for each later pair of values: their differences from the day before. */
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
    return change + MAX_DAILY_CHANGE;
  });
  let letters = '';
  for (let index = 0; index < changes.length; index += 2) {
    const [first = NaN, second = NaN] = changes.slice(index, index + 2);
    letters += String.fromCharCode(FIRST_PAIR_CODE + first * CHANGE_COUNT + second);
  }
  return { startDate, firstDay: minutes.slice(0, DAILY_TIMES.length), changes: letters };
}

export function decodeDiyanetTable(encoded: EncodedDiyanetTable): DiyanetTable {
  const { startDate, firstDay, changes } = encoded;
  const minutes = [...firstDay];
  for (let index = 0; index < changes.length; index++) {
    const pair = changes.charCodeAt(index) - FIRST_PAIR_CODE;
    const second = pair % CHANGE_COUNT;
    const first = (pair - second) / CHANGE_COUNT;
    minutes.push(
      (minutes[2 * index] ?? NaN) + first - MAX_DAILY_CHANGE,
      (minutes[2 * index + 1] ?? NaN) + second - MAX_DAILY_CHANGE,
    );
  }
  return { startDate, minutes };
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
