import { Timestamp } from 'firebase-admin/firestore';
import { commitWithRetry } from '../database/commitWithRetry';
import { deleteMatching } from '../database/deleteMatching';
import { readDocuments } from '../database/readDocuments';
import { collections, queryNotifications } from '../database/references';
import { purgeMembers } from '../members/purgeMembers';
import { readLatestRound } from '../rounds/readRounds';
import { getSeriesId } from './groupDocuments';

/** Marks the latest remaining round, or deletes the series if there is none. */
async function updateSeries(seriesId: string, isUnderReview: boolean): Promise<void> {
  const hasRound = await commitWithRetry(async batch => {
    const [series] = await readDocuments(collections.series().doc(seriesId));
    if (!series) return false;
    const latestRound = await readLatestRound(seriesId);
    if (latestRound) {
      batch.update(series.ref, { updatedAt: Timestamp.now() }, series.precondition);
      batch.update(latestRound.ref, {
        isLatestRound: true,
        ...(isUnderReview && { isUnderReview }),
      });
    } else {
      batch.delete(series.ref, series.precondition);
      batch.delete(collections.inviteCodes().doc(series.data.inviteCode));
    }
    return latestRound !== null;
  });
  if (hasRound) return;
  await deleteMatching(collections.bans(seriesId));
  await deleteMatching(collections.reports().where('seriesId', '==', seriesId));
}

/**
 * Deletes what belongs to a deleted group document, and the series with its last round.
 * `isUnderReview` passes to the previous round, so that a deletion does not end a review.
 */
export async function purgeGroup(groupId: string, isUnderReview = false): Promise<void> {
  await Promise.all([
    updateSeries(getSeriesId(groupId), isUnderReview),
    deleteMatching(collections.units(groupId)),
    deleteMatching(queryNotifications('groupId', groupId)),
  ]);
  await purgeMembers(groupId);
}
