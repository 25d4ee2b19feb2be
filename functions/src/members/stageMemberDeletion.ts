import type { Precondition, WriteBatch } from 'firebase-admin/firestore';
import { collections } from '../database/references';
import { getSeriesId } from '../groups/groupDocuments';
import { getReminderLimit } from '../groups/groupLimits';
import { getCounterRef } from '../limits/rateLimit';
import { listJoinedRoundIds } from '../rounds/readRounds';

/** Deletes a member document. The user keeps access to the series through another round, if any. */
export async function stageMemberDeletion(
  batch: WriteBatch,
  groupId: string,
  userId: string,
  precondition?: Precondition,
): Promise<void> {
  const seriesId = getSeriesId(groupId);
  const otherRoundId = (await listJoinedRoundIds(seriesId, userId)).find(id => id !== groupId);
  const joinedSeriesRef = collections.joinedSeries(userId).doc(seriesId);
  if (otherRoundId) batch.set(joinedSeriesRef, { groupId: otherRoundId });
  else batch.delete(joinedSeriesRef);
  batch.delete(getCounterRef(getReminderLimit(groupId), userId));
  batch.delete(collections.members(groupId).doc(userId), precondition);
}
