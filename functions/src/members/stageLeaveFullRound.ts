import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import type { GroupDocument, MemberDocument } from '../database/documents';
import type { Loaded } from '../database/readDocuments';
import { stageMemberDeletion } from './stageMemberDeletion';

type Move = {
  /** Has no free unit if `target`, the oldest round with one, comes later. */
  origin: Loaded<GroupDocument>;
  target: Loaded<GroupDocument>;
  member: Loaded<MemberDocument>;
};

/**
 * For a user who is joining `target`: ends their membership of the full, active `origin` if they have
 * no unit or role in it. With nothing to free or pass on, the busy group needs no precondition.
 */
export function stageLeaveFullRound(batch: WriteBatch, { origin, target, member }: Move): void {
  const isFull =
    origin.data.status === 'active' && origin.data.roundNumber < target.data.roundNumber;
  if (!isFull || member.data.role === 'creator' || member.data.heldUnitIds.length > 0) return;
  stageMemberDeletion(batch, {
    groupId: origin.id,
    userId: member.id,
    otherRoundId: target.id,
    precondition: member.precondition,
  });
  batch.update(origin.ref, { memberCount: FieldValue.increment(-1) });
}
