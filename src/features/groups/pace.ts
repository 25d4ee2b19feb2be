import { countDaysBetween, toLocalDate, type CalendarDate } from '../dates/calendarDate';
import type { Group, Unit } from './group';
import { groupItems } from '../collections/groupItems';
import { sumPageCounts, sumPagesRead } from './indexProgress';

const INACTIVE_DAY_COUNT = 7;

export type BehindReader = {
  /** Unique among the readers of a group. */
  key: string;
  /** The reader's unfinished units. */
  units: [Unit, ...Unit[]];
  idleDayCount: number;
};

type Schedule = Pick<Group, 'dueDate' | 'createdAt'>;

/** Counts today and the due date as reading days. Null if nothing is left or no date is ahead. */
export function calculatePagesPerDay(
  units: Unit[],
  dueDate: CalendarDate | null,
  today: CalendarDate,
): number | null {
  const unreadPageCount = sumPageCounts(units) - sumPagesRead(units);
  if (dueDate === null || dueDate < today || unreadPageCount === 0) return null;
  return Math.ceil(unreadPageCount / (countDaysBetween(today, dueDate) + 1));
}

/** The pages that an even pace from the group's first day would have finished by last night. */
function calculateExpectedPages(units: Unit[], schedule: Schedule, today: CalendarDate): number {
  if (schedule.dueDate === null) return 0;
  const startDate = toLocalDate(schedule.createdAt);
  const dayCount = Math.max(countDaysBetween(startDate, schedule.dueDate), 0) + 1;
  return Math.floor((sumPageCounts(units) * countDaysBetween(startDate, today)) / dayCount);
}

/**
 * Returns the readers who are overdue, inactive for a week, or below an even pace with no activity
 * today. The longest inactive come first.
 */
export function listBehindReaders(
  schedule: Schedule,
  units: Unit[],
  today: CalendarDate,
): BehindReader[] {
  const isOverdue = schedule.dueDate !== null && schedule.dueDate < today;
  const unitsByReader = groupItems(
    units.filter(unit => unit.status !== 'free'),
    unit => `${unit.holderId}/${unit.guestName ?? ''}`,
  );
  return [...unitsByReader]
    .flatMap(([key, heldUnits]): BehindReader[] => {
      const [firstOpenUnit, ...otherOpenUnits] = heldUnits.filter(unit => unit.status === 'taken');
      const lastActivityDate = toLocalDate(Math.max(...heldUnits.map(unit => unit.updatedAt)));
      const idleDayCount = Math.max(countDaysBetween(lastActivityDate, today), 0);
      const isBelowPace =
        sumPagesRead(heldUnits) < calculateExpectedPages(heldUnits, schedule, today);
      const isBehind =
        isOverdue || idleDayCount >= INACTIVE_DAY_COUNT || (isBelowPace && idleDayCount > 0);
      return firstOpenUnit && isBehind
        ? [{ key, units: [firstOpenUnit, ...otherOpenUnits], idleDayCount }]
        : [];
    })
    .sort((a, b) => b.idleDayCount - a.idleDayCount);
}
