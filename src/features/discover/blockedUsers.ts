import { z } from 'zod';
import type { InboxNotification } from '../notifications/notification';

export const MAX_BLOCKED_USER_COUNT = 500;

/** The document `users/{uid}/preferences/blockedUsers`. */
export const blockedUsersSchema = z.object({
  /** A list, so that account deletion can find the documents that name a user. */
  userIds: z.array(z.string()),
  /** Keyed by user id; each name as it was when the user was blocked. */
  displayNames: z.record(z.string(), z.string()),
  updatedAt: z.int(),
});

export type BlockedUsers = z.infer<typeof blockedUsersSchema>;
export type NamedUser = { userId: string; displayName: string };

export function removeBlockedUser(
  blocked: BlockedUsers,
  userId: string,
  now: number,
): BlockedUsers {
  const { [userId]: _removedName, ...displayNames } = blocked.displayNames;
  return { userIds: blocked.userIds.filter(id => id !== userId), displayNames, updatedAt: now };
}

export function addBlockedUser(blocked: BlockedUsers, user: NamedUser, now: number): BlockedUsers {
  return {
    userIds: [...new Set([...blocked.userIds, user.userId])],
    displayNames: { ...blocked.displayNames, [user.userId]: user.displayName },
    updatedAt: now,
  };
}

export function isFromBlockedUser(notification: InboxNotification, userIds: string[]): boolean {
  return 'actorId' in notification && userIds.includes(notification.actorId);
}
