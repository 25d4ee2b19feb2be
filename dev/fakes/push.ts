import type { PushService as PushSender } from '../../functions/src/push/pushService';
import type { InboxNotification } from '../../src/features/notifications/notification';
import type { PushService } from '../../src/services/push';

export type FakePush = PushService &
  PushSender & {
    sent: { userId: string; notification: InboxNotification }[];
    /** While true, `send` rejects. */
    isFailing: boolean;
  };

/** Both halves of push in memory. Sends to `signedInUserId` also reach the `onMessage` listeners. */
export function createFakePush(signedInUserId?: string): FakePush {
  const listeners = new Set<(notification: InboxNotification) => void>();
  const push: FakePush = {
    sent: [],
    isFailing: false,
    register: async () => 'fake-push-token',
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async send(userId, payload, id = `notification-${push.sent.length}`) {
      if (push.isFailing) throw new Error(`Sending to "${userId}" failed: isFailing is true.`);
      if (push.sent.some(sent => sent.userId === userId && sent.notification.id === id)) return;
      const notification = { ...payload, id, createdAt: Date.now(), readAt: null };
      push.sent.push({ userId, notification });
      if (userId === signedInUserId) listeners.forEach(listener => listener(notification));
    },
  };
  return push;
}
