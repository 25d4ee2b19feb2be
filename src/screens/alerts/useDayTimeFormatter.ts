import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../features/dates/calendarDate';
import { PHONE_CLOCK_ZONE, toZonedDate } from '../../features/location/timeZones';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { formatZonedTime } from '../../i18n/formatZonedTime';

/** Formats a future time as "Today 15:17" on the phone's clock, by which the user hears an alert. */
export function useDayTimeFormatter(): (timestamp: number) => string {
  const { t } = useTranslation('prayer');
  const timeFormat = useTimeFormat(PHONE_CLOCK_ZONE);
  const today = useToday();
  return timestamp => {
    const date = toZonedDate(timestamp, timeFormat.timeZone);
    const dayCount = countDaysBetween(today, date);
    const day =
      dayCount > 1
        ? formatDate(date, 'dayMonth', timeFormat.language)
        : t(dayCount === 1 ? 'tomorrow' : 'today');
    return `${day} ${formatZonedTime(timestamp, timeFormat)}`;
  };
}
