import * as logger from 'firebase-functions/logger';
import type { NotificationPayload } from '../../../src/features/notifications/notification';

/** The sending half of push. The app's half is in src/services/push.ts. */
export type PushService = {
  /** Repeated sends with one `notificationId` reach the user once. */
  send: (userId: string, payload: NotificationPayload, notificationId?: string) => Promise<void>;
};

/** Sends after a committed write, whose caller must not fail because of a notification. */
export async function sendOrLogFailure(
  push: PushService,
  userId: string,
  payload: NotificationPayload,
): Promise<void> {
  try {
    await push.send(userId, payload);
  } catch (error) {
    logger.error(`Sending notification "${payload.type}" to user "${userId}" failed.`, error);
  }
}
