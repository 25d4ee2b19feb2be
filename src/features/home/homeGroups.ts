import { countDaysBetween, toLocalDate, type CalendarDate } from '../dates/calendarDate';
import type { Group } from '../groups/group';
import { findLaterRound } from '../groups/rounds';

const COMPLETED_VISIBLE_DAY_COUNT = 7;

/**
 * Returns the active groups, then those completed in the last week that have no later round, which
 * lead to the closing prayer and the next round.
 */
export function listHomeGroups(groups: Group[], today: CalendarDate): Group[] {
  const recentlyCompletedGroups = groups.filter(
    group =>
      group.completedAt !== null &&
      countDaysBetween(toLocalDate(group.completedAt), today) <= COMPLETED_VISIBLE_DAY_COUNT &&
      !findLaterRound(group, groups),
  );
  return [...groups.filter(group => group.status === 'active'), ...recentlyCompletedGroups];
}
