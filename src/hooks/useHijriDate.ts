import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../features/dates/calendarDate';
import { toHijriDate } from '../features/hijri/hijriDate';
import { usePrayerStore } from '../store/prayerStore';

type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

/** "3 Sha‘ban 1448", with the user's offset. */
export function useHijriDate(date: CalendarDate): string {
  const { t } = useTranslation('prayer');
  const hijriOffset = usePrayerStore(state => state.settings.hijriOffset);
  const { year, month, day } = toHijriDate(date, hijriOffset);
  return t('hijriDate', { year, day, month: t(`hijriMonth${month as MonthNumber}`) });
}
