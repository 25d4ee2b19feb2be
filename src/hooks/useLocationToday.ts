import { type CalendarDate } from '../features/dates/calendarDate';
import { getNextMidnight, PHONE_CLOCK_ZONE, toZonedDate } from '../features/location/timeZones';
import { usePrayerStore } from '../store/prayerStore';
import { useClockTime } from './useClockTime';
import { useDisplayZone } from './useDisplayZone';

/** The date at the prayer location, or the phone's date while there is no location. */
export function useLocationToday(): CalendarDate {
  const locationZone = usePrayerStore(state => state.location?.timeZone);
  const timeZone = useDisplayZone(locationZone ?? PHONE_CLOCK_ZONE);
  const time = useClockTime(now => getNextMidnight(now, timeZone));
  return toZonedDate(time, timeZone);
}
