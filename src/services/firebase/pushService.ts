import { onAuthStateChanged } from 'firebase/auth';
import { z } from 'zod';
import type { InboxNotification } from '../../features/notifications/notification';
import { getAccountKeyPrefix } from '../accountStorage';
import { createId } from '../createId';
import type { KeyValueStorage } from '../device';
import type { InboxService, PushService } from '../push';
import { createStoredValue } from '../storedValue';
import type { Unsubscribe } from '../subscription';
import type { FirebaseClient } from './client';

/** Push without a vendor: the server writes to the inbox, and the running app listens to it. */
export function createPushService(
  { auth }: FirebaseClient,
  inbox: InboxService,
  storage: KeyValueStorage,
): PushService {
  const installationId = createStoredValue(storage, {
    key: 'installationId',
    version: 1,
    schema: z.string(),
  });

  function watchMessages(
    userId: string,
    listener: (notification: InboxNotification) => void,
  ): Unsubscribe {
    const storedIds = createStoredValue(storage, {
      key: `${getAccountKeyPrefix(userId)}deliveredNotificationIds`,
      version: 1,
      schema: z.array(z.string()),
    });
    let deliveredIds = storedIds.read();

    async function deliverNew(notifications: InboxNotification[]): Promise<void> {
      const currentIds = notifications.map(notification => notification.id);
      const previousIds = deliveredIds;
      deliveredIds = Promise.resolve(currentIds);
      // A new installation leaves the earlier messages to the inbox.
      const knownIds = (await previousIds) ?? currentIds;
      notifications
        .filter(({ id, readAt }) => !readAt && !knownIds.includes(id))
        .reverse()
        .forEach(notification => listener(notification));
      await storedIds.write(currentIds);
    }

    const logFailure = (error: unknown): void => console.warn('Push delivery failed.', error);
    return inbox.watchNotifications(userId, {
      next: notifications => deliverNew(notifications).catch(logFailure),
      error: logFailure,
    });
  }

  return {
    register: async () => {
      const id = (await installationId.read()) ?? createId();
      await installationId.write(id);
      return id;
    },

    onMessage: listener => {
      let stopWatching: Unsubscribe | undefined;
      const unsubscribeFromAuth = onAuthStateChanged(auth, user => {
        stopWatching?.();
        stopWatching = user ? watchMessages(user.uid, listener) : undefined;
      });
      return () => {
        unsubscribeFromAuth();
        stopWatching?.();
      };
    },
  };
}
