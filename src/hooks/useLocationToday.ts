import { type CalendarDate } from '../features/dates/calendarDate';
import { getNextMidnight, toZonedDate } from '../features/location/timeZones';
import { usePrayerStore } from '../store/prayerStore';
import { useClockTime } from './useClockTime';
import { useToday } from './useToday';

/** The date at the prayer location, or the phone's date while there is no location. */
export function useLocationToday(): CalendarDate {
  const timeZone = usePrayerStore(state => state.location?.timeZone);
  const phoneToday = useToday();
  const time = useClockTime(now => (timeZone ? getNextMidnight(now, timeZone) : undefined));
  return timeZone ? toZonedDate(time, timeZone) : phoneToday;
}
