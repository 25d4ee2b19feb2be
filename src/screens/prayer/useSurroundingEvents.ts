import {
  findSurroundingEvents,
  type SurroundingEvents,
} from '../../features/prayerTimes/currentPrayer';
import type { TimetableDay } from '../../features/prayerTimes/prayerDay';
import { useClockTime } from '../../hooks/useClockTime';

/** The current and the next time of `days`. It updates when the next one arrives. */
export function useSurroundingEvents(days: readonly TimetableDay[]): SurroundingEvents {
  const now = useClockTime(time => findSurroundingEvents(days, time).next?.time);
  return findSurroundingEvents(days, now);
}
