import { z } from 'zod';
import type { InboxNotification } from '../notifications/notification';
import {
  changeMarks,
  EMPTY_MARK_SET,
  listMarks,
  markSetSchema,
  mergeMarkSets,
  type MarkSet,
} from '../preferences/markSet';

export const MAX_BLOCKED_USER_COUNT = 500;

/** The document `users/{uid}/preferences/blockedUsers`. Its marks are keyed by user id. */
export const blockedUsersSchema = markSetSchema.extend({
  /** The marked ids as a list, so that account deletion can find the documents that name a user. */
  userIds: z.array(z.string()),
  /** Keyed by user id; each name as it was when the user was blocked. */
  displayNames: z.record(z.string(), z.string()),
});

export type BlockedUsers = z.infer<typeof blockedUsersSchema>;
export type NamedUser = { userId: string; displayName: string };

function createBlockedUsers(marks: MarkSet, knownNames: Record<string, string>): BlockedUsers {
  const userIds = listMarks(marks).sort();
  const displayNames = Object.fromEntries(userIds.map(id => [id, knownNames[id] ?? '']));
  return { ...marks, userIds, displayNames };
}

export const NO_BLOCKED_USERS = createBlockedUsers(EMPTY_MARK_SET, {});

export function removeBlockedUser(
  blocked: BlockedUsers,
  userId: string,
  now: number,
): BlockedUsers {
  return createBlockedUsers(changeMarks(blocked, [userId], false, now), blocked.displayNames);
}

export function addBlockedUser(blocked: BlockedUsers, user: NamedUser, now: number): BlockedUsers {
  const knownNames = { ...blocked.displayNames, [user.userId]: user.displayName };
  return createBlockedUsers(changeMarks(blocked, [user.userId], true, now), knownNames);
}

/** Keeps the later change of each user. Where the names differ, the server's copy wins. */
export function mergeBlockedUsers(local: BlockedUsers, remote: BlockedUsers): BlockedUsers {
  const knownNames = { ...local.displayNames, ...remote.displayNames };
  return createBlockedUsers(mergeMarkSets(local, remote), knownNames);
}

export function isFromBlockedUser(notification: InboxNotification, userIds: string[]): boolean {
  return 'actorId' in notification && userIds.includes(notification.actorId);
}
