import { useMemo } from 'react';
import type { CalendarDate } from '../features/dates/calendarDate';
import {
  addReadingDates,
  listEntryDates,
  type HabitRecords,
} from '../features/habits/readingDates';
import { HABITS_KEY } from '../services/habits';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { usePageLogEntries } from './usePageLogEntries';
import { useServices } from './useServices';
import { useSession } from './useSession';

const NO_RECORDS: HabitRecords = { readingDates: [], badgeAwards: {} };

/** Dates are never removed, and a snapshot can be older than a response that added one. */
function keepKnownDates(snapshot: HabitRecords, previous = NO_RECORDS): HabitRecords {
  return addReadingDates(snapshot, previous.readingDates);
}

/** The server's records with the dates of queued page logs, and the query that supplies them. */
export function useHabitRecords(): { records: HabitRecords; query: LiveQuery<HabitRecords> } {
  const { habits } = useServices();
  const { userId } = useSession();
  const query = useLiveQuery<HabitRecords>(
    HABITS_KEY,
    observer => habits.watchHabits(userId, observer),
    keepKnownDates,
  );
  const entries = usePageLogEntries();
  const records = useMemo(
    () => addReadingDates(query.data ?? NO_RECORDS, listEntryDates(entries)),
    [query.data, entries],
  );
  return { records, query };
}

/** The dates on which the user has read, unordered, including those not yet sent. */
export function useReadingDates(): CalendarDate[] {
  return useHabitRecords().records.readingDates;
}
