import { addDays, countDaysBetween, toLocalDate, type CalendarDate } from '../dates/calendarDate';
import type { Group, GroupType } from './group';
import { listIndexRanges, type UnitRange } from './planUnits';

const WEEK_DAYS = 7;
/** A weekly hatim is usually created during its first week, so a first round this long counts as a week. */
const MIN_FIRST_WEEK_DAYS = 4;

export type RoundSchedule = Pick<Group, 'seriesId' | 'roundNumber' | 'dueDate' | 'createdAt'>;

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

function listRounds<T extends RoundSchedule>(seriesId: string, groups: T[]): T[] {
  return groups
    .filter(group => group.seriesId === seriesId)
    .sort((a, b) => b.roundNumber - a.roundNumber);
}

/** Returns the latest round among `groups` that follows `group` in its series. */
export function findLaterRound(group: Group, groups: Group[]): Group | undefined {
  return listRounds(group.seriesId, groups).find(round => round.roundNumber > group.roundNumber);
}

/** The days to `dueDate` from the previous due date of `rounds`, or else from their start. */
function getIntervalDays(dueDate: CalendarDate, rounds: RoundSchedule[]): number {
  const earlierRound = rounds.find(round => round.dueDate !== null && round.dueDate < dueDate);
  if (earlierRound?.dueDate) return countDaysBetween(earlierRound.dueDate, dueDate);

  const startTimes = rounds
    .filter(round => round.dueDate === dueDate)
    .map(round => round.createdAt);
  const dayCount = countDaysBetween(toLocalDate(Math.min(...startTimes)), dueDate);
  return dayCount >= MIN_FIRST_WEEK_DAYS ? Math.max(dayCount, WEEK_DAYS) : Math.max(dayCount, 1);
}

/**
 * Moves the due date of `group` on by whole intervals of its series to a date after `today`, so a
 * weekly hatim keeps its weekday. `groups` includes the other rounds.
 */
export function suggestNextDueDate(
  group: RoundSchedule,
  groups: RoundSchedule[],
  today: CalendarDate,
): CalendarDate | null {
  const { seriesId, dueDate } = group;
  if (dueDate === null) return null;
  const intervalDays = getIntervalDays(dueDate, listRounds(seriesId, [group, ...groups]));
  const elapsedCount = Math.floor(Math.max(countDaysBetween(dueDate, today), 0) / intervalDays);
  return addDays(dueDate, (elapsedCount + 1) * intervalDays);
}
