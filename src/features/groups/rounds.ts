import { addDays, countDaysBetween, toLocalDate, type CalendarDate } from '../dates/calendarDate';
import type { Group, GroupType } from './group';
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

function listRounds(seriesId: string, groups: Group[]): Group[] {
  return groups
    .filter(group => group.seriesId === seriesId)
    .sort((a, b) => b.roundNumber - a.roundNumber);
}

/** Returns the latest round among `groups` that follows `group` in its series. */
export function findLaterRound(group: Group, groups: Group[]): Group | undefined {
  return listRounds(group.seriesId, groups).find(round => round.roundNumber > group.roundNumber);
}

/** Keeps the interval since the previous round's due date, so a weekly hatim keeps its weekday. */
export function suggestNextDueDate(
  group: Group,
  groups: Group[],
  today: CalendarDate,
): CalendarDate | null {
  const { seriesId, dueDate, createdAt } = group;
  if (dueDate === null) return null;
  const earlierRound = listRounds(seriesId, groups).find(
    round => round.dueDate !== null && round.dueDate < dueDate,
  );
  return advanceDueDate(
    { startDate: earlierRound?.dueDate ?? toLocalDate(createdAt), dueDate },
    today,
  );
}
