import { randomUUID } from 'node:crypto';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { hasGrpcStatus } from '../database/commitWithRetry';
import { collections } from '../database/references';
import { mergeTakeNotification } from './mergeTakeNotification';
import type { PushService } from './pushService';

/** Push without a vendor: each message is a document in the user's inbox, which the app watches. */
export const inboxPush: PushService = {
  async send(userId, payload, messageId = randomUUID()) {
    if (await mergeTakeNotification(userId, payload, messageId)) return;
    try {
      await collections
        .notifications(userId)
        .doc(messageId)
        .create({ ...payload, messageIds: [messageId], createdAt: Timestamp.now(), readAt: null });
    } catch (error) {
      if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    }
  },
};
