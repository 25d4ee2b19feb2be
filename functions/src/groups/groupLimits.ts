import { AppError } from '../../../src/features/errors/AppError';
import { readDocuments } from '../database/readDocuments';
import { collections, queryMemberships } from '../database/references';
import { DAY_MS, type RateLimit } from '../limits/rateLimit';

const MAX_ACTIVE_GROUP_COUNT = 200;

export const NEW_GROUP_LIMIT: RateLimit = {
  name: 'newGroup',
  windows: [{ durationMs: DAY_MS, maxCount: 30, reason: 'newGroupLimit' }],
};

export const WRONG_INVITE_CODE_LIMIT: RateLimit = {
  name: 'wrongInviteCode',
  windows: [{ durationMs: DAY_MS, maxCount: 30, reason: 'inviteCodeLimit' }],
};

export function getReminderLimit(groupId: string): RateLimit {
  return {
    name: `reminder_${groupId}`,
    windows: [{ durationMs: DAY_MS, maxCount: 1, reason: 'reminderLimit' }],
  };
}

/** Reads the user's groups only when the active and completed ones together reach the limit. */
export async function assertBelowActiveGroupLimit(userId: string): Promise<void> {
  const membershipCount = (await queryMemberships(userId).count().get()).data().count;
  if (membershipCount < MAX_ACTIVE_GROUP_COUNT) return;

  const memberships = await queryMemberships(userId).get();
  const groups = await readDocuments(
    ...memberships.docs.map(membership => collections.groups().doc(membership.data().groupId)),
  );
  const activeGroupCount = groups.filter(group => group?.data.status === 'active').length;
  if (activeGroupCount >= MAX_ACTIVE_GROUP_COUNT) throw new AppError('activeGroupLimit');
}
