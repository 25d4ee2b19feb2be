import type { CalendarDate } from '../dates/calendarDate';
import { getTableOffset, isSameTimeZone, TABLE_VERIFIED_TIME } from './timeZoneTable';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** In place of a zone name: whatever the phone's clock shows, by the phone's own rules. */
export const PHONE_CLOCK_ZONE = 'phone';

const WEEKS_PER_YEAR = 53;

/** Returns the milliseconds by which `timeZone` is ahead of UTC at `timestamp`. */
export function getUtcOffset(timestamp: number, timeZone: string): number {
  const minutes =
    timeZone === PHONE_CLOCK_ZONE
      ? 0 - new Date(timestamp).getTimezoneOffset()
      : getTableOffset(timestamp / MINUTE_MS, timeZone);
  return minutes * MINUTE_MS;
}

export function matchesPhoneClock(timestamp: number, timeZone: string): boolean {
  return getUtcOffset(timestamp, timeZone) === getUtcOffset(timestamp, PHONE_CLOCK_ZONE);
}

/**
 * Returns the zone in which to show the times of a location in `timeZone`. A phone that is set to
 * that zone and agrees with the table over the year before its verification has current rules and
 * receives later changes sooner than the app, so its clock is used. Otherwise the table applies.
 */
export function chooseDisplayZone(timeZone: string, phoneTimeZone: string): string {
  if (!isSameTimeZone(timeZone, phoneTimeZone)) return timeZone;
  for (let weekIndex = 0; weekIndex < WEEKS_PER_YEAR; weekIndex++) {
    if (!matchesPhoneClock(TABLE_VERIFIED_TIME - weekIndex * 7 * DAY_MS, timeZone)) return timeZone;
  }
  return PHONE_CLOCK_ZONE;
}

/** Returns a Date whose UTC fields are the date and time in `timeZone` at `timestamp`. */
export function toWallClock(timestamp: number, timeZone: string): Date {
  return new Date(timestamp + getUtcOffset(timestamp, timeZone));
}

export function toZonedDate(timestamp: number, timeZone: string): CalendarDate {
  return toWallClock(timestamp, timeZone).toISOString().slice(0, 10);
}

/** Returns when the date next changes in `timeZone`. */
export function getNextMidnight(timestamp: number, timeZone: string): number {
  const today = toZonedDate(timestamp, timeZone);
  const wallMidnight = Date.parse(today) + DAY_MS;
  // If the clocks change first, the day is an hour shorter or longer.
  const estimate = wallMidnight - getUtcOffset(timestamp, timeZone);
  const corrected = wallMidnight - getUtcOffset(estimate, timeZone);
  return toZonedDate(corrected, timeZone) > today ? corrected : estimate;
}
