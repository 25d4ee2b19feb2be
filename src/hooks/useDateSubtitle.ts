import type { CalendarDate } from '../features/dates/calendarDate';
import { formatDate } from '../i18n/formatDate';
import { useTheme } from '../theme/useTheme';
import { useHijriDate } from './useHijriDate';

/** "Monday 11 January · 3 Sha‘ban 1448", on two lines where one would wrap inside a date. */
export function useDateSubtitle(date: CalendarDate): string {
  const { language, fontScale } = useTheme();
  const dates = [formatDate(date, 'weekdayDayMonth', language), useHijriDate(date)];
  // Most Hijri months have long names in Japanese, which breaks a line at any character.
  return dates.join(fontScale > 1 || language === 'ja' ? '\n' : ' · ');
}
