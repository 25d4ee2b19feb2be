import { addDays, type CalendarDate } from '../dates/calendarDate';

const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that lies `monthOffset` months from that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return monthStart.toISOString().slice(0, 10);
}

/** The whole weeks that cover the month of `date`. `firstWeekday` is 0 for Sunday. */
export function listMonthWeeks(date: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const monthStart = getMonthStart(date);
  const nextMonthStart = getMonthStart(date, 1);
  const leadingDayCount =
    (new Date(monthStart).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weeks: CalendarDate[][] = [];
  let weekStart = addDays(monthStart, -leadingDayCount);
  while (weekStart < nextMonthStart) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index)));
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
