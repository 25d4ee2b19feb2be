import { useMemo } from 'react';
import type { CalendarDate } from '../features/dates/calendarDate';
import { findNewBadge, listBadges, type Badge } from '../features/habits/badges';
import { calculateStreak, type Streak } from '../features/habits/calculateStreak';
import { useCelebratedBadgesStore } from '../store/celebratedBadgesStore';
import type { LiveQuery } from './useLiveQuery';
import { useHabitRecords } from './useReadingDates';
import { useServices } from './useServices';
import { useToday } from './useToday';

export type Habits = {
  readingDates: CalendarDate[];
  streak: Streak;
  hasReadToday: boolean;
  badges: Badge[];
  /** An earned badge that this phone has not celebrated yet. */
  newBadge: Badge | undefined;
};

/** Has no data until the server's dates are known, since queued ones alone understate the streak. */
export function useHabits(): LiveQuery<Habits> {
  const { clock } = useServices();
  const today = useToday();
  const { records, query } = useHabitRecords();
  const celebratedCodes = useCelebratedBadgesStore(state => state.codes);
  const { readingDates, badgeAwards } = records;

  const habits = useMemo(() => {
    const streak = calculateStreak(readingDates, today);
    const badges = listBadges(badgeAwards, streak.best);
    const newBadge = findNewBadge(badges, celebratedCodes, clock.now());
    return { readingDates, streak, hasReadToday: readingDates.includes(today), badges, newBadge };
  }, [readingDates, badgeAwards, celebratedCodes, today, clock]);

  return { ...query, data: query.data && habits };
}
