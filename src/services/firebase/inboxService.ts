import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import type { InboxService } from '../push';
import type { FirebaseClient } from './client';
import { awaitRequest } from './errors';
import { watchQuery } from './snapshots';

const INBOX_SIZE = 50;

export function createInboxService({ firestore }: FirebaseClient): InboxService {
  return {
    watchNotifications: (userId, observer) =>
      watchQuery(
        query(
          collection(firestore, 'users', userId, 'notifications'),
          orderBy('createdAt', 'desc'),
          limit(INBOX_SIZE),
        ),
        observer,
      ),

    markAsRead: (userId, notificationIds) => {
      const batch = writeBatch(firestore);
      for (const id of notificationIds) {
        batch.update(doc(firestore, 'users', userId, 'notifications', id), {
          readAt: serverTimestamp(),
        });
      }
      return awaitRequest(batch.commit());
    },
  };
}
