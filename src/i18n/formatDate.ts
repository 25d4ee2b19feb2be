import type { Language } from '../features/accounts/profile';
import type { CalendarDate } from '../features/dates/calendarDate';
import { toLatinDigits } from '../features/text/normalizeDigits';

/**
 * Arabic uses the Gregorian calendar and Latin digits, like every other figure in the app. Hermes on
 * iOS discards the `nu` extension, so formatted text must also pass through `toLatinDigits`.
 */
export const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  tr: 'tr-TR',
  ar: 'ar-u-ca-gregory-nu-latn',
  de: 'de-DE',
  es: 'es-ES',
  ja: 'ja-JP',
};

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Creating a formatter costs milliseconds on Hermes. They format in UTC, so that a cached one
// stays correct after the phone's time zone changes.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: CalendarDate, style: DateStyle, language: Language): string {
  const key = `${language}/${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatters.set(key, formatter);
  return toLatinDigits(formatter.format(Date.parse(date)));
}
