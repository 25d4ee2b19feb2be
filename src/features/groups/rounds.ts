import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import type { GroupType } from './group';
import { listIndexRanges, type UnitRange } from './planUnits';

/**
 * Moves the units of each juz or section to the next one, and those of the last to the first.
 * Where the next juz is shorter, units past its end are dropped; where it is longer, the last grows.
 */
export function rotateUnits<T extends UnitRange>(type: GroupType, units: T[]): T[] {
  const indexRanges = listIndexRanges(type);
  return indexRanges.flatMap((target, offset) => {
    const source = indexRanges.at(offset - 1) as UnitRange;
    const shift = target.startPage - source.startPage;
    return units
      .filter(unit => unit.index === source.index && unit.startPage + shift <= target.endPage)
      .map((unit, unitIndex, movedUnits) => ({
        ...unit,
        index: target.index,
        startPage: unit.startPage + shift,
        endPage: unitIndex === movedUnits.length - 1 ? target.endPage : unit.endPage + shift,
      }));
  });
}

/** Moves `dueDate` on by whole periods, the days since `startDate`, to a date after `today`. */
export function advanceDueDate(
  { startDate, dueDate }: { startDate: CalendarDate; dueDate: CalendarDate },
  today: CalendarDate,
): CalendarDate {
  const periodDays = Math.max(countDaysBetween(startDate, dueDate), 1);
  const elapsedPeriodCount = Math.floor(Math.max(countDaysBetween(dueDate, today), 0) / periodDays);
  return addDays(dueDate, (elapsedPeriodCount + 1) * periodDays);
}
