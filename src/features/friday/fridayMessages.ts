import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';

export const AL_KAHF_SURAH = 18;

/** `key` names our own sentence in the `friday` catalogue. The verse comes from the bundled text. */
export const FRIDAY_MESSAGES = [
  { key: 'gathering', surah: 62, verse: 9 },
  { key: 'remembrance', surah: 13, verse: 28 },
  { key: 'salawat', surah: 33, verse: 56 },
  { key: 'ease', surah: 94, verse: 6 },
  { key: 'guidance', surah: 18, verse: 10 },
  { key: 'parents', surah: 14, verse: 41 },
  { key: 'gratitude', surah: 2, verse: 152 },
  { key: 'peace', surah: 49, verse: 10 },
  { key: 'quran', surah: 54, verse: 17 },
  { key: 'steadfastness', surah: 3, verse: 8 },
  { key: 'kindness', surah: 55, verse: 60 },
  { key: 'goodDeeds', surah: 18, verse: 46 },
] as const;

export type FridayMessage = (typeof FRIDAY_MESSAGES)[number];

const FIRST_FRIDAY = '1970-01-02';
const DAYS_PER_WEEK = 7;

/** Returns null unless `date` is a Friday. Every user gets the same message on the same date. */
export function getFridayMessage(date: CalendarDate): FridayMessage | null {
  const weekCount = countDaysBetween(FIRST_FRIDAY, date) / DAYS_PER_WEEK;
  if (!Number.isInteger(weekCount)) return null;
  return FRIDAY_MESSAGES[weekCount % FRIDAY_MESSAGES.length] ?? null;
}
