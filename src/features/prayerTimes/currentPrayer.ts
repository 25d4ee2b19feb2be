import { DAILY_TIMES, type DailyTime, type TimetableDay } from './prayerDay';

export type PrayerEvent = { name: DailyTime; time: number };

export type SurroundingEvents = { current?: PrayerEvent; next?: PrayerEvent };

function listEvents(days: readonly TimetableDay[]): PrayerEvent[] {
  return days
    .flatMap(day => DAILY_TIMES.map(name => ({ name, time: day[name] })))
    .sort((first, second) => first.time - second.time);
}

/**
 * Returns the latest time at or before `now` and the first one after it. Sunrise counts, because
 * it ends Fajr. `days` must begin with yesterday, whose Isha can fall after midnight.
 */
export function findSurroundingEvents(
  days: readonly TimetableDay[],
  now: number,
): SurroundingEvents {
  const events = listEvents(days);
  const elapsedCount = events.filter(event => event.time <= now).length;
  return { current: events[elapsedCount - 1], next: events[elapsedCount] };
}

/** Formats as H:MM:SS. It rounds up, so that it shows zero only once the time has come. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const padTwoDigits = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
}
