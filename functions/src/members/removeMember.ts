import { AppError } from '../../../src/features/errors/AppError';
import { removeMemberSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { readGroupAsCreator } from '../groups/readMembership';
import { listJoinedRoundIds } from '../rounds/readRounds';
import { endMembership } from './endMembership';

/**
 * Removes a member from the group and from the caller's other rounds, and bans them. Completed rounds
 * are included, because their members can read the series' invite code and inherit the creator role.
 */
export const removeMember = createCallable(removeMemberSchema, async (input, caller) => {
  const { groupId, userId, keepFinishedUnits = false } = input;
  const { seriesId } = (await readGroupAsCreator(groupId, caller.userId)).data;
  if (userId === caller.userId) throw new AppError('invalidInput');

  const roundIds = await listJoinedRoundIds(seriesId, userId);
  if (!roundIds.includes(groupId)) {
    // A retry after a lost response finds the ban.
    const [ban] = await readDocuments(collections.bans(seriesId).doc(userId));
    if (!ban) throw new AppError('targetNotMember');
    return;
  }

  const rounds = await readDocuments(...roundIds.map(id => collections.groups().doc(id)));
  for (const round of rounds) {
    if (round?.data.creatorId !== caller.userId) continue;
    if (round.id !== groupId) await endMembership(round.id, userId, { isBanned: true });
  }
  // Last, so that after an interruption the creator still sees the member and can try again.
  await endMembership(groupId, userId, { keepFinishedUnits, isBanned: true, isNotified: true });
});
