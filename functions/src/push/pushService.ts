import type { NotificationPayload } from '../../../src/features/notifications/notification';

/** The sending half of push. The app's half is in src/services/push.ts. */
export type PushService = {
  /** Repeated sends with one `messageId` reach the user once. */
  send: (userId: string, payload: NotificationPayload, messageId?: string) => Promise<void>;
};
