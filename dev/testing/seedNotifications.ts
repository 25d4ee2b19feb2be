import { Timestamp } from 'firebase-admin/firestore';
import type { NotificationPayload } from '../../src/features/notifications/notification';
import { collections } from './admin';

const INTERVAL_MS = 11 * 60 * 60 * 1000;

/** Writes `payloads` to the user's inbox, newest first. The first `unreadCount` are unread. */
export async function seedNotifications(
  userId: string,
  payloads: NotificationPayload[],
  unreadCount = 0,
): Promise<void> {
  const writes = payloads.map((payload, index) => {
    const createdAt = Timestamp.fromMillis(Date.now() - index * INTERVAL_MS);
    const readAt = index < unreadCount ? null : createdAt;
    return collections.notifications(userId).add({ ...payload, createdAt, readAt, messageIds: [] });
  });
  await Promise.all(writes);
}
