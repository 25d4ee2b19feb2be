import type { TimetableDay } from '../prayerTimes/prayerDay';

/** 'imsak' ends suhur, and 'maghrib' is iftar. */
export type FastingEvent = { name: 'imsak' | 'maghrib'; time: number; day: TimetableDay };

/** Returns the first start or end of a fast after `now`; undefined after the last iftar of `days`. */
export function findNextFastingEvent(
  days: readonly TimetableDay[],
  now: number,
): FastingEvent | undefined {
  return days
    .flatMap((day): FastingEvent[] => [
      { name: 'imsak', time: day.imsak, day },
      { name: 'maghrib', time: day.maghrib, day },
    ])
    .find(event => event.time > now);
}
