import { setTimeout as sleep } from 'node:timers/promises';
import { getFirestore, GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/errors/AppError';

const BACKOFF_STEP_MS = 25;

export type RetryOptions = { maxAttemptCount: number };

/** For a write that competes with every member of a busy group. */
export const HIGH_CONTENTION: RetryOptions = { maxAttemptCount: 40 };

const CONFLICT_STATUSES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return (error as { code?: unknown }).code === status;
}

/**
 * Runs `stageWrites`, which reads without locks and adds writes with preconditions to `batch`, then
 * commits. After a conflict it runs `stageWrites` again, so any other side effect must be idempotent.
 */
export async function commitWithRetry<Result>(
  stageWrites: (batch: WriteBatch, attempt: number) => Promise<Result>,
  { maxAttemptCount }: RetryOptions = { maxAttemptCount: 12 },
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const batch = getFirestore().batch();
    const result = await stageWrites(batch, attempt);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!CONFLICT_STATUSES.some(status => hasGrpcStatus(error, status))) throw error;
      if (attempt === maxAttemptCount) throw new AppError('unavailable', { cause: error });
      await sleep(Math.random() * BACKOFF_STEP_MS * attempt);
    }
  }
}
