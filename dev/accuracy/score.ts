import { MINUTE_MS } from '../../src/features/location/timeZones';
import { DAILY_TIMES, type DailyTimes } from '../../src/features/prayerTimes/prayerDay';

/** Counts of compared times. `maxError` is in minutes. */
export type Score = { count: number; exactCount: number; nearCount: number; maxError: number };

/** A set of published times, with the scores of the app and of the `adhan` preset on it. */
export type Comparison = {
  name: string;
  app: Score;
  preset?: Score;
  requirement?: { description: string; isMet: (score: Score) => boolean };
};

export function createScore(): Score {
  return { count: 0, exactCount: 0, nearCount: 0, maxError: 0 };
}

export function addDay(score: Score, actual: DailyTimes, published: DailyTimes): void {
  for (const name of DAILY_TIMES) {
    const error = Math.abs(actual[name] - published[name]) / MINUTE_MS;
    score.count++;
    if (error === 0) score.exactCount++;
    if (error <= 1) score.nearCount++;
    score.maxError = Math.max(score.maxError, error);
  }
}

/** An empty comparison fails, so that a missing table cannot pass. */
export function hasFailed({ app, requirement }: Comparison): boolean {
  return app.count === 0 || (requirement !== undefined && !requirement.isMet(app));
}

/** "exact % / within a minute % / largest error". */
export function formatScore({ count, exactCount, nearCount, maxError }: Score): string {
  const toPercent = (part: number): string => ((100 * part) / count).toFixed(2);
  return `${toPercent(exactCount)} / ${toPercent(nearCount)} / ${Math.round(maxError)}`;
}
