import { addDays, type CalendarDate } from '../../src/features/dates/calendarDate';
import { collections } from './admin';

/** The `dayCount` consecutive dates before `today`. */
export function listDatesBefore(today: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(today, index - dayCount));
}

export async function seedReadingDates(
  userId: string,
  readingDates: CalendarDate[],
): Promise<void> {
  await collections.habits(userId).doc('summary').set({ readingDates });
}
