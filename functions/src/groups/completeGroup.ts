import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { commitWithRetry } from '../database/commitWithRetry';
import type { GroupDocument } from '../database/documents';
import { readDocuments, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';
import { runInChunks } from '../database/runInChunks';
import { awardFirstGroupBadge } from '../habits/awardBadges';
import { getGroupParameters } from '../push/notificationParameters';
import type { PushService } from '../push/pushService';

export function isAwaitingCompletion(group: GroupDocument): boolean {
  return group.status === 'active' && group.doneUnitCount === group.unitCount;
}

/** Returns the completed group, or null if an undo or a deletion came first. */
function markCompleted(groupId: string): Promise<Loaded<GroupDocument> | null> {
  return commitWithRetry(async batch => {
    const [group] = await readDocuments(collections.groups().doc(groupId));
    if (group?.data.status === 'completed') return group;
    if (!group || !isAwaitingCompletion(group.data)) return null;

    const { lastFinisherId, creatorId, creatorName } = group.data;
    const [finisher] = await readDocuments(
      collections.members(groupId).doc(lastFinisherId ?? creatorId),
    );
    const completion = {
      status: 'completed' as const,
      completedAt: Timestamp.now(),
      closingHolderId: finisher?.id ?? creatorId,
      closingHolderName: finisher?.data.displayName ?? creatorName,
    };
    batch.update(group.ref, completion, group.precondition);
    batch.update(collections.series().doc(group.data.seriesId), {
      completedRoundCount: FieldValue.increment(1),
    });
    return { ...group, data: { ...group.data, ...completion } };
  });
}

async function notifyMembers(group: Loaded<GroupDocument>, push: PushService): Promise<void> {
  const members = (await collections.members(group.id).select().get()).docs;
  await runInChunks(members, member =>
    push.send(
      member.id,
      {
        type: 'groupCompleted',
        ...getGroupParameters(group),
        isClosingHolder: member.id === group.data.closingHolderId,
      },
      `groupCompleted_${group.id}`,
    ),
  );
}

/**
 * Completes a group whose units are all done, notifies its members and awards badges. All steps are
 * idempotent, so after a rejection a second call does whatever is left.
 */
export async function completeGroup(groupId: string, push: PushService): Promise<void> {
  const group = await markCompleted(groupId);
  if (!group) return;
  await notifyMembers(group, push);
  await awardFirstGroupBadge(groupId);
}
