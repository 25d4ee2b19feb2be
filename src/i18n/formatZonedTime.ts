import type { Language } from '../features/accounts/profile';
import { toWallClock } from '../features/location/timeZones';
import { toLatinDigits } from '../features/text/normalizeDigits';
import { LOCALES } from './formatDate';

export type TimeFormat = { timeZone: string; language: Language; uses24HourClock: boolean };

const twelveHourFormatters = new Map<Language, Intl.DateTimeFormat>();

/** Formats `timestamp` as "15:40" or "3:40", for columns whose heading implies the half of the day. */
export function formatShortZonedTime(timestamp: number, format: TimeFormat): string {
  const wallClock = toWallClock(timestamp, format.timeZone);
  const hour = wallClock.getUTCHours();
  const hourText = format.uses24HourClock ? String(hour).padStart(2, '0') : hour % 12 || 12;
  return `${hourText}:${String(wallClock.getUTCMinutes()).padStart(2, '0')}`;
}

/** Formats `timestamp` as "15:40" or "3:40 pm" on the clock of `format.timeZone`. */
export function formatZonedTime(timestamp: number, format: TimeFormat): string {
  if (format.uses24HourClock) return formatShortZonedTime(timestamp, format);
  const { language, timeZone } = format;
  const formatter =
    twelveHourFormatters.get(language) ??
    new Intl.DateTimeFormat(LOCALES[language], {
      hour: 'numeric',
      minute: '2-digit',
      // `hour12: true` gives "0:30 pm" in locales that default to 24 hours.
      hourCycle: 'h12',
      timeZone: 'UTC',
    });
  twelveHourFormatters.set(language, formatter);
  return toLatinDigits(formatter.format(toWallClock(timestamp, timeZone)));
}
