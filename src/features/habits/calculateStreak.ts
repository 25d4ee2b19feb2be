import type { CalendarDate } from '../dates/calendarDate';

/** Counts of consecutive reading days. */
export type Streak = { current: number; best: number };

/** Consecutive days, as days since the epoch. */
type DayRun = { firstDay: number; lastDay: number };

const MILLISECONDS_PER_DAY = 86_400_000;

/** Date.parse reads a date without a time as UTC, so every day is equally long. */
function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function listRuns(readingDates: readonly CalendarDate[]): DayRun[] {
  const runs: DayRun[] = [];
  let run: DayRun | undefined;
  for (const day of new Int32Array(readingDates.map(toEpochDay)).sort()) {
    if (run && day <= run.lastDay + 1) {
      run.lastDay = day;
    } else {
      run = { firstDay: day, lastDay: day };
      runs.push(run);
    }
  }
  return runs;
}

function countLongestRun(runs: DayRun[]): number {
  return runs.reduce((longest, run) => Math.max(longest, run.lastDay - run.firstDay + 1), 0);
}

export function calculateBestStreak(readingDates: readonly CalendarDate[]): number {
  return countLongestRun(listRuns(readingDates));
}

/**
 * `readingDates` may be unordered and contain duplicates. The current streak lasts until a whole
 * day has been missed. It includes the day after `today`, which a user who travelled west may
 * already have read on, but no later date.
 */
export function calculateStreak(
  readingDates: readonly CalendarDate[],
  today: CalendarDate,
): Streak {
  const runs = listRuns(readingDates);
  const yesterday = toEpochDay(today) - 1;
  const tomorrow = yesterday + 2;
  const currentRuns = runs
    .filter(run => run.lastDay >= yesterday && run.firstDay <= tomorrow)
    .map(run => ({ ...run, lastDay: Math.min(run.lastDay, tomorrow) }));
  return { current: countLongestRun(currentRuns), best: countLongestRun(runs) };
}
