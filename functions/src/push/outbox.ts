import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { NotificationPayload } from '../../../src/features/notifications/notification';
import { commitWithRetry, type RetryOptions } from '../database/commitWithRetry';
import type { OutboxDocument } from '../database/documents';
import { collections } from '../database/references';
import { runInChunks } from '../database/runInChunks';
import { inboxPush } from './inboxPush';
import type { PushService } from './pushService';

/** Adds a message to the batch that causes it. */
export type Notify = (recipientIds: string[], payload: NotificationPayload) => void;

export type OutboxMessage = { id: string; data: OutboxDocument };

/** Sends a message and removes it from the outbox. A failure is logged and leaves it there. */
export async function deliverMessage(
  { id, data }: OutboxMessage,
  push: PushService,
): Promise<void> {
  try {
    await runInChunks(data.recipientIds, userId => push.send(userId, data.payload, id));
    await collections.outbox().doc(id).delete();
  } catch (error) {
    logger.error(`Sending message "${id}" of type "${data.payload.type}" failed.`, error);
  }
}

/**
 * Like `commitWithRetry`, and then sends the messages that `stageWrites` passed to `notify`. They are
 * committed with the other writes, so `resumeInterruptedWork` finds them if the function stops first.
 */
export async function commitAndNotify<Result>(
  stageWrites: (batch: WriteBatch, notify: Notify, attempt: number) => Promise<Result>,
  options?: RetryOptions,
): Promise<Result> {
  const { result, messages } = await commitWithRetry(async (batch, attempt) => {
    const messages: OutboxMessage[] = [];
    const notify: Notify = (recipientIds, payload) => {
      if (recipientIds.length === 0) return;
      const ref = collections.outbox().doc();
      const data = { recipientIds, payload, createdAt: Timestamp.now() };
      batch.create(ref, data);
      messages.push({ id: ref.id, data });
    };
    return { result: await stageWrites(batch, notify, attempt), messages };
  }, options);

  await runInChunks(messages, message => deliverMessage(message, inboxPush));
  return result;
}
