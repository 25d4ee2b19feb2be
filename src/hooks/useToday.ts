import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { toLocalDate, type CalendarDate } from '../features/dates/calendarDate';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

/** The phone's local date, updated at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  const [checkedAt, setCheckedAt] = useState(clock.now);
  useOnForeground(() => setCheckedAt(clock.now()));

  useEffect(() => {
    const midnight = dayjs(checkedAt).endOf('day').valueOf() + 1;
    const timer = setTimeout(() => setCheckedAt(clock.now()), midnight - clock.now());
    return () => clearTimeout(timer);
  }, [checkedAt, clock]);

  return toLocalDate(checkedAt);
}
