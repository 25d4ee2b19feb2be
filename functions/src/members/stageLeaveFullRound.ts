import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import type { GroupDocument, MemberDocument } from '../database/documents';
import type { Loaded } from '../database/readDocuments';
import { stageMemberDeletion } from './stageMemberDeletion';

/**
 * Ends the membership of a user who is joining a later round, if `group` is active and they have no
 * unit or role in it. With nothing to free or pass on, the busy group needs no precondition.
 */
export function stageLeaveFullRound(
  batch: WriteBatch,
  group: Loaded<GroupDocument>,
  member: Loaded<MemberDocument>,
): void {
  const { role, heldUnitIds } = member.data;
  if (group.data.status !== 'active' || role === 'creator' || heldUnitIds.length > 0) return;
  stageMemberDeletion(batch, group.id, member.id, member.precondition);
  batch.update(group.ref, { memberCount: FieldValue.increment(-1) });
}
