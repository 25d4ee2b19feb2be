import type { Timestamp } from 'firebase-admin/firestore';
import type { OutboxDocument } from '../database/documents';
import { readDocuments, readQuery } from '../database/readDocuments';
import { collections } from '../database/references';
import { inboxPush } from './inboxPush';
import { deliverMessage, type OutboxMessage } from './outbox';

async function filterActiveUserIds(userIds: string[]): Promise<string[]> {
  const profiles = await readDocuments(...userIds.map(userId => collections.users().doc(userId)));
  return profiles.flatMap(profile => (profile && !profile.data.isDeleting ? profile.id : []));
}

/** A late message must not bring back data of a group or an account that was deleted meanwhile. */
async function listRemainingRecipientIds({
  recipientIds,
  payload,
}: OutboxDocument): Promise<string[]> {
  const [group] = await readDocuments(collections.groups().doc(payload.groupId));
  const isActorDeleted =
    'actorId' in payload && (await filterActiveUserIds([payload.actorId])).length === 0;
  return group && !isActorDeleted ? filterActiveUserIds(recipientIds) : [];
}

export async function deliverStaleMessage({ id, data }: OutboxMessage): Promise<void> {
  const recipientIds = await listRemainingRecipientIds(data);
  await deliverMessage({ id, data: { ...data, recipientIds } }, inboxPush);
}

/** Sends the messages that have been in the outbox since before `cutoffTime`. */
export async function deliverStaleMessages(cutoffTime: Timestamp): Promise<void> {
  const messages = await readQuery(collections.outbox().where('createdAt', '<', cutoffTime));
  for (const message of messages) await deliverStaleMessage(message);
}
