import type { CalendarDate } from '../../../src/features/dates/calendarDate';
import { AppError } from '../../../src/features/errors/AppError';

const WESTERNMOST_UTC_OFFSET_MS = -12 * 3_600_000;

export function toUtcDate(timestamp: number): CalendarDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** The caller's time zone is unknown, so a date is past only when it has ended everywhere. */
export function assertDueDateNotPast(dueDate: CalendarDate | null): void {
  const earliestDate = toUtcDate(Date.now() + WESTERNMOST_UTC_OFFSET_MS);
  if (dueDate !== null && dueDate < earliestDate) throw new AppError('dueDateInPast');
}
