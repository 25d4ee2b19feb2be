import { Timestamp } from 'firebase-admin/firestore';
import { commitWithRetry } from '../database/commitWithRetry';
import type { GroupDocument } from '../database/documents';
import { readDocuments, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';
import { getGroupParameters } from '../push/notificationParameters';
import type { PushService } from '../push/pushService';

const CONCURRENT_SEND_COUNT = 100;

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
    return { ...group, data: { ...group.data, ...completion } };
  });
}

async function notifyMembers(group: Loaded<GroupDocument>, push: PushService): Promise<void> {
  const members = (await collections.members(group.id).select().get()).docs;
  for (let offset = 0; offset < members.length; offset += CONCURRENT_SEND_COUNT) {
    const sends = members.slice(offset, offset + CONCURRENT_SEND_COUNT).map(member =>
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
    await Promise.all(sends);
  }
}

/**
 * Completes a group whose units are all done, then notifies its members. Both steps are
 * idempotent, so after a rejection a second call does whatever is left.
 */
export async function completeGroup(groupId: string, push: PushService): Promise<void> {
  const group = await markCompleted(groupId);
  if (group) await notifyMembers(group, push);
}
