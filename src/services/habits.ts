import {
  addReadingDates,
  listEntryDates,
  type HabitRecords,
} from '../features/habits/readingDates';
import type { PageLogEntry } from '../features/pageLog/pageLogEntries';
import type { LiveCache } from './liveCache';
import type { Observer, Unsubscribe } from './subscription';

export type HabitService = {
  watchHabits: (userId: string, observer: Observer<HabitRecords>) => Unsubscribe;
};

export const HABITS_KEY = 'habits';

/** Keeps a confirmed entry's date on screen from its response until its snapshot. */
export function cacheReadingDate(cache: LiveCache, entry: PageLogEntry): Promise<void> {
  return cache.update<HabitRecords>(HABITS_KEY, records =>
    addReadingDates(records, listEntryDates([entry])),
  );
}
