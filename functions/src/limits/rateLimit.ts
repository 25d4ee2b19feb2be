import { Timestamp, type DocumentReference, type WriteBatch } from 'firebase-admin/firestore';
import { AppError, type ErrorReason } from '../../../src/features/errors/AppError';
import type { RateLimitDocument } from '../database/documents';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';

export const DAY_MS = 86_400_000;

export type RateLimit = {
  name: string;
  /** Each window allows `maxCount` events in the last `durationMs`. */
  windows: { durationMs: number; maxCount: number; reason: ErrorReason }[];
};

export function getCounterRef(
  limit: RateLimit,
  subjectId: string,
): DocumentReference<RateLimitDocument> {
  return collections.rateLimits().doc(`${limit.name}_${subjectId}`);
}

/**
 * Throws if `subjectId` has reached `limit`. Otherwise returns a function that counts one event,
 * under a precondition, so that concurrent calls cannot pass the limit together.
 */
export async function checkRateLimit(
  limit: RateLimit,
  subjectId: string,
): Promise<(batch: WriteBatch) => void> {
  const counterRef = getCounterRef(limit, subjectId);
  const [counter] = await readDocuments(counterRef);
  const now = Date.now();
  const listEventTimes = (durationMs: number): number[] =>
    counter?.data.eventTimes.filter(time => time > now - durationMs) ?? [];

  for (const { durationMs, maxCount, reason } of limit.windows) {
    if (listEventTimes(durationMs).length >= maxCount) throw new AppError(reason);
  }

  return batch => {
    const longestDurationMs = Math.max(...limit.windows.map(window => window.durationMs));
    const data = {
      subjectId,
      eventTimes: [...listEventTimes(longestDurationMs), now],
      expiresAt: Timestamp.fromMillis(now + longestDurationMs),
    };
    if (counter) batch.update(counterRef, data, counter.precondition);
    else batch.create(counterRef, data);
  };
}
