import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

/**
 * The clock's time, read again at `getNextUpdate(time)` and on return to the foreground.
 * `getNextUpdate` returns a later timestamp, or undefined if nothing is due.
 */
export function useClockTime(getNextUpdate: (time: number) => number | undefined): number {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.now);
  useOnForeground(() => setTime(clock.now()));

  const nextUpdate = getNextUpdate(time);
  useEffect(() => {
    if (nextUpdate === undefined) return;
    const timer = setTimeout(() => setTime(clock.now()), nextUpdate - clock.now());
    return () => clearTimeout(timer);
    // `time` restarts a timer that fired before `nextUpdate`.
  }, [clock, nextUpdate, time]);

  return time;
}
