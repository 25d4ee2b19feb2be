import { onDocumentWritten } from 'firebase-functions/firestore';
import { listReachedStreakBadges } from '../../../src/features/habits/badges';
import { calculateBestStreak } from '../../../src/features/habits/calculateStreak';
import { region } from '../settings';
import { awardBadges } from './awardBadges';

/** Runs once per new reading date, since logPages does not write a known one. */
export const onReadingDatesWritten = onDocumentWritten(
  { document: 'users/{userId}/habits/summary', region, retry: true },
  async ({ data, params }) => {
    const bestStreak = calculateBestStreak(data?.after.get('readingDates') ?? []);
    const codes = listReachedStreakBadges(bestStreak);
    if (codes.length > 0) await awardBadges([params.userId], codes);
  },
);
