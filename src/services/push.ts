import type { InboxNotification } from '../features/notifications/notification';
import type { Observer, Unsubscribe } from './subscription';

/** The receiving half of push. The server's half, `send`, is in functions/src/push/. */
export type PushService = {
  /** Returns this installation's token, which the app saves in the profile. */
  register: () => Promise<string>;
  /** Reports each unread message for the signed-in user once per installation. */
  onMessage: (listener: (notification: InboxNotification) => void) => Unsubscribe;
};

export type InboxService = {
  /** The latest notifications, newest first. */
  watchNotifications: (userId: string, observer: Observer<InboxNotification[]>) => Unsubscribe;
  markAsRead: (userId: string, notificationIds: string[]) => Promise<void>;
};
