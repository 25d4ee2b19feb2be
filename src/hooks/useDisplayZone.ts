import { useMemo } from 'react';
import { chooseDisplayZone } from '../features/location/timeZones';
import { useServices } from './useServices';

/** The zone in which the times of a location in `timeZone` are shown; see `chooseDisplayZone`. */
export function useDisplayZone(timeZone: string): string {
  const phoneTimeZone = useServices().clock.getTimeZone();
  return useMemo(() => chooseDisplayZone(timeZone, phoneTimeZone), [timeZone, phoneTimeZone]);
}
