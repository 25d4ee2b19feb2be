import { useEffect, useState } from 'react';
import type { ScheduledAlert } from '../../features/alerts/scheduledAlert';
import { useServices } from '../../hooks/useServices';

/** An alarm also ends by its timeout, from the notification shade or from a watch. */
const POLL_INTERVAL_MS = 500;

/** The ringing alarm, undefined while it loads. Closes the alarm screen once none is ringing. */
export function useRingingAlarm(): ScheduledAlert | undefined {
  const { alerts } = useServices();
  const [alarm, setAlarm] = useState<ScheduledAlert>();
  useEffect(() => {
    async function checkAlarm(): Promise<void> {
      const ringingAlarm = await alerts.getRingingAlarm();
      if (!ringingAlarm) return alerts.closeAlarmScreen();
      setAlarm(ringingAlarm);
    }
    const poll = (): void =>
      void checkAlarm().catch(error => console.warn('Reading the alarm failed.', error));
    poll();
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [alerts]);
  return alarm;
}
