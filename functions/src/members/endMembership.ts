import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { HIGH_CONTENTION } from '../database/commitWithRetry';
import type { GroupDocument, MemberDocument } from '../database/documents';
import { readDocuments, readQuery, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';
import { getGroupParameters } from '../push/notificationParameters';
import { commitAndNotify } from '../push/outbox';
import { listJoinedRoundIds } from '../rounds/readRounds';
import { stageUnitChanges } from '../units/stageUnitChanges';
import { createFreeUnit } from '../units/unitDocuments';
import { stageMemberDeletion } from './stageMemberDeletion';

type Options = {
  keepFinishedUnits?: boolean;
  /** Also bans the user from the series, in the same batch. */
  isBanned?: boolean;
  /** Skips the search for another round through which the user could still read the series. */
  isLeavingAllRounds?: boolean;
  /** Tells the user that they were removed. */
  isNotified?: boolean;
};

type Outcome = { isGroupDeleted: boolean };

/** Passes the roles of `userId` to `successor`, and returns the group's changed fields. */
function stageSuccession(
  batch: WriteBatch,
  group: GroupDocument,
  userId: string,
  successor: Loaded<MemberDocument>,
): Partial<GroupDocument> {
  const { displayName } = successor.data;
  const isCreator = group.creatorId === userId;
  if (isCreator) batch.update(successor.ref, { role: 'creator' }, successor.precondition);
  return {
    ...(isCreator && { creatorId: successor.id, creatorName: displayName }),
    ...(group.closingHolderId === userId && {
      closingHolderId: successor.id,
      closingHolderName: displayName,
    }),
  };
}

/**
 * Ends a membership in one batch, under the preconditions of the group, the member and their units.
 * Deletes the group document with its last member.
 */
export function endMembership(
  groupId: string,
  userId: string,
  options: Options = {},
): Promise<Outcome> {
  const { keepFinishedUnits = true, isBanned, isLeavingAllRounds, isNotified } = options;
  return commitAndNotify(async (batch, notify) => {
    const [group, member] = await readDocuments(
      collections.groups().doc(groupId),
      collections.members(groupId).doc(userId),
    );
    if (!group || !member) return { isGroupDeleted: !group };

    const [firstMembers, heldUnits, roundIds] = await Promise.all([
      readQuery(collections.members(groupId).orderBy('joinedAt').limit(2)),
      readQuery(collections.units(groupId).where('holderId', '==', userId)),
      isLeavingAllRounds ? [] : listJoinedRoundIds(group.data.seriesId, userId),
    ]);
    stageMemberDeletion(batch, {
      groupId,
      userId,
      otherRoundId: roundIds.find(id => id !== groupId),
      precondition: member.precondition,
    });
    const successor = firstMembers.find(candidate => candidate.id !== userId);
    if (!successor) {
      batch.delete(group.ref, group.precondition);
      return { isGroupDeleted: true };
    }

    const groupChanges = {
      ...stageSuccession(batch, group.data, userId, successor),
      memberCount: FieldValue.increment(-1),
    };
    if (group.data.status === 'completed') {
      batch.update(group.ref, groupChanges, group.precondition);
    } else {
      const changes = heldUnits
        .filter(unit => !keepFinishedUnits || unit.data.status !== 'done')
        .map(unit => ({ unit, parts: [createFreeUnit(groupId, unit.data)] }));
      stageUnitChanges(batch, group, changes, groupChanges);
    }
    if (isBanned) batch.set(collections.bans(group.data.seriesId).doc(userId), { userId });
    if (isNotified) notify([userId], { type: 'removedFromGroup', ...getGroupParameters(group) });
    return { isGroupDeleted: false };
  }, HIGH_CONTENTION);
}
