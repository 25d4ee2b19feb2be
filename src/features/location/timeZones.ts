import type { CalendarDate } from '../dates/calendarDate';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

type ZoneCache = { formatter: Intl.DateTimeFormat; offsetsByUtcMidnight: Map<number, number> };

// Hermes implements Intl through the platform, where each call is slow.
const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  const cache = zoneCaches.get(timeZone) ?? {
    formatter: new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
    offsetsByUtcMidnight: new Map(),
  };
  zoneCaches.set(timeZone, cache);
  return cache;
}

/** Uses only `format`, because `formatToParts` and `timeZoneName` differ between engines. */
function readUtcOffset(formatter: Intl.DateTimeFormat, timestamp: number): number {
  const fields = formatter.format(timestamp).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // With `hour12: false`, some engines print midnight as 24.
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClock - Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

function getMidnightOffset(cache: ZoneCache, utcMidnight: number): number {
  const offset =
    cache.offsetsByUtcMidnight.get(utcMidnight) ?? readUtcOffset(cache.formatter, utcMidnight);
  cache.offsetsByUtcMidnight.set(utcMidnight, offset);
  return offset;
}

/** Returns the milliseconds by which `timeZone` is ahead of UTC at `timestamp`. */
export function getUtcOffset(timestamp: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const utcMidnight = Math.floor(timestamp / DAY_MS) * DAY_MS;
  const offset = getMidnightOffset(cache, utcMidnight);
  const hasTransition = offset !== getMidnightOffset(cache, utcMidnight + DAY_MS);
  return hasTransition ? readUtcOffset(cache.formatter, timestamp) : offset;
}

/** Returns a Date whose UTC fields are the date and time in `timeZone` at `timestamp`. */
export function toWallClock(timestamp: number, timeZone: string): Date {
  return new Date(timestamp + getUtcOffset(timestamp, timeZone));
}

export function toZonedDate(timestamp: number, timeZone: string): CalendarDate {
  return toWallClock(timestamp, timeZone).toISOString().slice(0, 10);
}

/** Whether `timeZone` shows the phone's time. Hermes's Intl may reject the phone's zone name. */
export function matchesPhoneClock(timestamp: number, timeZone: string): boolean {
  return getUtcOffset(timestamp, timeZone) === -new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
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
