import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import { fromHijriDate, hasHijriDate, toHijriDate } from '../hijri/hijriDate';

const RAMADAN = 9;
const SHAWWAL = 10;
const LAYLAT_AL_QADR = 27;

export type Ramadan = {
  hijriYear: number;
  /** The first day of fasting. */
  startDate: CalendarDate;
  dayCount: number;
  /** The 27th night begins at this date's sunset. */
  laylatAlQadrEve: CalendarDate;
  eidDate: CalendarDate;
};

export type RamadanStatus =
  | { phase: 'upcoming'; daysToGo: number }
  | { phase: 'fasting'; dayNumber: number }
  | { phase: 'eid' };

/** Whether `date` is a day of fasting. */
export function isRamadanDate(date: CalendarDate, hijriOffset: number): boolean {
  return hasHijriDate(date) && toHijriDate(date, hijriOffset).month === RAMADAN;
}

/** Returns the Ramadan that `today` or its Eid is in, else the next one. */
export function findRamadan(today: CalendarDate, hijriOffset: number): Ramadan {
  const yesterday = toHijriDate(addDays(today, -1), hijriOffset);
  const year = yesterday.month > RAMADAN ? yesterday.year + 1 : yesterday.year;
  const startDate = fromHijriDate({ year, month: RAMADAN, day: 1 }, hijriOffset);
  const eidDate = fromHijriDate({ year, month: SHAWWAL, day: 1 }, hijriOffset);
  return {
    hijriYear: year,
    startDate,
    dayCount: countDaysBetween(startDate, eidDate),
    // A Hijri date's night precedes its day.
    laylatAlQadrEve: fromHijriDate({ year, month: RAMADAN, day: LAYLAT_AL_QADR - 1 }, hijriOffset),
    eidDate,
  };
}

export function getRamadanStatus(today: CalendarDate, hijriOffset: number): RamadanStatus {
  const { startDate, eidDate } = findRamadan(today, hijriOffset);
  if (today === eidDate) return { phase: 'eid' };
  const elapsedDays = countDaysBetween(startDate, today);
  return elapsedDays < 0
    ? { phase: 'upcoming', daysToGo: -elapsedDays }
    : { phase: 'fasting', dayNumber: elapsedDays + 1 };
}
