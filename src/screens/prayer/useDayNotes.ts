import { useTranslation } from 'react-i18next';
import type { TimetableDay } from '../../features/prayerTimes/prayerDay';

/** The remarks on one day of a list whose heading names `listSource`. */
export function useDayNotes(
  day: TimetableDay,
  listSource: TimetableDay['source'],
  isToday: boolean,
): string[] {
  const { t } = useTranslation('prayer');
  return [
    isToday && t('today'),
    day.source !== listSource && t(day.source === 'calculation' ? 'calculated' : 'diyanetTable'),
    day.isEstimated && t('estimated'),
  ].filter(note => note !== false);
}
