import type { TimetableDay } from '../prayerTimes/prayerDay';

/** 'imsak' ends suhur, and 'maghrib' is iftar. */
export type FastingEvent = { name: 'imsak' | 'maghrib'; time: number };

/** Returns the first start or end of a fast after `now`; undefined after the last iftar of `days`. */
export function findNextFastingEvent(
  days: readonly TimetableDay[],
  now: number,
): FastingEvent | undefined {
  return days
    .flatMap((day): FastingEvent[] => [
      { name: 'imsak', time: day.imsak },
      { name: 'maghrib', time: day.maghrib },
    ])
    .find(event => event.time > now);
}
