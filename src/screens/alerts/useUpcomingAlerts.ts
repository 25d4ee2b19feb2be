import { useTranslation } from 'react-i18next';
import type { AlertSubject, PlannedAlert } from '../../features/alerts/planAlerts';
import { useClockTime } from '../../hooks/useClockTime';
import { useAlertPlanStore } from '../../store/alertStore';
import { useDayTimeFormatter } from './useDayTimeFormatter';

export type UpcomingAlert = PlannedAlert & { name: string; timeText: string };

/** The next `maxCount` alerts of the applied plan; undefined until there is one. */
export function useUpcomingAlerts(maxCount: number): UpcomingAlert[] | undefined {
  const { t } = useTranslation(['alerts', 'prayer']);
  const plan = useAlertPlanStore(state => state.plan);
  const formatDayTime = useDayTimeFormatter();
  const now = useClockTime(time => plan?.find(({ timestamp }) => timestamp > time)?.timestamp);

  // The notification's own title, "Asr in 15 minutes", would read as a countdown from now.
  function getAlertName(subject: AlertSubject): string {
    if (subject.kind === 'due') return subject.group.title;
    if (subject.kind === 'suhur') return t('suhurAlarm');
    if (subject.kind !== 'prayer') return t('readingReminder');
    const prayer = t(`prayer:${subject.name}`);
    const count = subject.minutesBefore;
    return count === 0 ? prayer : `${prayer} · ${t('minutesBefore', { count })}`;
  }

  return plan
    ?.filter(({ timestamp, subject }) => timestamp > now && subject.kind !== 'refill')
    .slice(0, maxCount)
    .map(alert => ({
      ...alert,
      name: getAlertName(alert.subject),
      timeText: formatDayTime(alert.timestamp),
    }));
}
