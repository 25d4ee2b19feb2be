import type { Precondition, WriteBatch } from 'firebase-admin/firestore';
import { collections } from '../database/references';
import { getSeriesId } from '../groups/groupDocuments';
import { getReminderLimit } from '../groups/groupLimits';
import { getCounterRef } from '../limits/rateLimit';
import { listJoinedRoundIds } from '../rounds/readRounds';

/** Deletes a member document and the member's reminder counter. */
export function stageMemberDeletion(
  batch: WriteBatch,
  groupId: string,
  userId: string,
  precondition?: Precondition,
): void {
  batch.delete(getCounterRef(getReminderLimit(groupId), userId));
  batch.delete(collections.members(groupId).doc(userId), precondition);
}

/** Lets a user who leaves `groupId` read its series through another round, if they are in one. */
export async function stageSeriesAccess(
  batch: WriteBatch,
  groupId: string,
  userId: string,
): Promise<void> {
  const seriesId = getSeriesId(groupId);
  const otherRoundId = (await listJoinedRoundIds(seriesId, userId)).find(id => id !== groupId);
  const joinedSeriesRef = collections.joinedSeries(userId).doc(seriesId);
  if (otherRoundId) batch.set(joinedSeriesRef, { groupId: otherRoundId });
  else batch.delete(joinedSeriesRef);
}
