import { FieldValue } from 'firebase-admin/firestore';
import type { NotificationPayload } from '../../../src/features/notifications/notification';
import type { NotificationDocument } from '../database/documents';
import { readQuery } from '../database/readDocuments';
import { collections } from '../database/references';

const MERGE_WINDOW_MS = 10 * 60_000;

/** Takes by different members get their own notification until this many stand in a row. */
const MAX_CONSECUTIVE_COUNT = 3;

/**
 * Adds a take to the user's latest notification if it continues a run. Returns whether a
 * notification now includes `messageId`.
 */
export async function mergeTakeNotification(
  userId: string,
  payload: NotificationPayload,
  messageId: string,
): Promise<boolean> {
  if (payload.type !== 'unitTaken') return false;
  const inbox = collections.notifications(userId);
  const [recent, [earlierDelivery]] = await Promise.all([
    readQuery(inbox.orderBy('createdAt', 'desc').limit(MAX_CONSECUTIVE_COUNT)),
    readQuery(inbox.where('messageIds', 'array-contains', messageId)),
  ]);
  if (earlierDelivery) return true;

  const isInRun = ({ type, groupId, readAt, createdAt }: NotificationDocument): boolean =>
    type === 'unitTaken' &&
    groupId === payload.groupId &&
    readAt === null &&
    createdAt.toMillis() > Date.now() - MERGE_WINDOW_MS;

  const [latest] = recent;
  if (latest?.data.type !== 'unitTaken' || !isInRun(latest.data)) return false;
  const isSameActor = latest.data.actorId === payload.actorId;
  const isFullRun = recent.filter(({ data }) => isInRun(data)).length === MAX_CONSECUTIVE_COUNT;
  if (!isSameActor && !isFullRun) return false;

  const countField = isSameActor ? 'unitCount' : 'othersUnitCount';
  await latest.ref.update({
    [countField]: FieldValue.increment(payload.unitCount),
    messageIds: FieldValue.arrayUnion(messageId),
  });
  return true;
}
