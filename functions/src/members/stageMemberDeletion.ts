import type { Precondition, WriteBatch } from 'firebase-admin/firestore';
import { collections } from '../database/references';
import { getSeriesId } from '../groups/groupDocuments';
import { getReminderLimit } from '../groups/groupLimits';
import { getCounterRef } from '../limits/rateLimit';

type MemberDeletion = {
  groupId: string;
  userId: string;
  /** Another round of the user, through which the rules let them go on reading the series. */
  otherRoundId: string | undefined;
  precondition?: Precondition;
};

/** Deletes a member document and what depends on it. */
export function stageMemberDeletion(batch: WriteBatch, deletion: MemberDeletion): void {
  const { groupId, userId, otherRoundId, precondition } = deletion;
  const joinedSeriesRef = collections.joinedSeries(userId).doc(getSeriesId(groupId));
  if (otherRoundId) batch.set(joinedSeriesRef, { groupId: otherRoundId });
  else batch.delete(joinedSeriesRef);
  batch.delete(getCounterRef(getReminderLimit(groupId), userId));
  batch.delete(collections.members(groupId).doc(userId), precondition);
}
