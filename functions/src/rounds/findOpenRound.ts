import { AppError } from '../../../src/features/errors/AppError';
import type { GroupDocument } from '../database/documents';
import type { Loaded } from '../database/readDocuments';
import { readLatestRound, readOpenRound } from './readRounds';
import { startAutomaticRound } from './startAutomaticRound';

/** Each lookup after the first follows a round that others filled in the meantime. */
const MAX_LOOKUP_COUNT = 10;

/**
 * Returns the oldest round with a free unit, or null. An automatic round that is due starts here,
 * because a caller can arrive before the trigger has run.
 */
export async function findOpenRound(seriesId: string): Promise<Loaded<GroupDocument> | null> {
  for (let lookupCount = 0; lookupCount < MAX_LOOKUP_COUNT; lookupCount++) {
    const openRound = await readOpenRound(seriesId);
    if (openRound) return openRound;
    if (!(await readLatestRound(seriesId))?.data.autoStartNextRound) return null;
    await startAutomaticRound(seriesId);
  }
  throw new AppError('unavailable');
}
