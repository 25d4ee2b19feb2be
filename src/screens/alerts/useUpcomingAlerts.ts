import { useTranslation } from 'react-i18next';
import type { ScheduledAlert } from '../../features/alerts/scheduledAlert';
import { countDaysBetween } from '../../features/dates/calendarDate';
import { toZonedDate } from '../../features/location/timeZones';
import { useClockTime } from '../../hooks/useClockTime';
import { useServices } from '../../hooks/useServices';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { describeAlert } from '../../i18n/describeAlert';
import { formatDate } from '../../i18n/formatDate';
import { formatZonedTime } from '../../i18n/formatZonedTime';
import { useAlertPlanStore } from '../../store/alertStore';
import { usePrayerStore } from '../../store/prayerStore';

/** `day` and `time` are on the phone's clock, by which the user will hear the alert. */
export type UpcomingAlert = ScheduledAlert & { day: string; time: string };

/** The next `maxCount` alerts of the applied plan; undefined until there is one. */
export function useUpcomingAlerts(maxCount: number): UpcomingAlert[] | undefined {
  const { t } = useTranslation(['alerts', 'prayer']);
  const { clock } = useServices();
  const plan = useAlertPlanStore(state => state.plan);
  const location = usePrayerStore(state => state.location);
  const phoneFormat = useTimeFormat(clock.getTimeZone());
  const timeFormat = useTimeFormat(location?.timeZone ?? phoneFormat.timeZone);
  const now = useClockTime(time => plan?.find(({ timestamp }) => timestamp > time)?.timestamp);

  function formatDay(timestamp: number): string {
    const date = toZonedDate(timestamp, phoneFormat.timeZone);
    const dayCount = countDaysBetween(toZonedDate(now, phoneFormat.timeZone), date);
    if (dayCount > 1) return formatDate(date, 'dayMonth', phoneFormat.language);
    return t(dayCount === 0 ? 'today' : 'tomorrow');
  }

  return plan
    ?.filter(({ timestamp, subject }) => timestamp > now && subject.kind !== 'refill')
    .slice(0, maxCount)
    .map(alert => ({
      ...describeAlert(alert, { t, timeFormat, locationName: location?.name ?? '' }),
      day: formatDay(alert.timestamp),
      time: formatZonedTime(alert.timestamp, phoneFormat),
    }));
}
