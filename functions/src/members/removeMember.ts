import { AppError } from '../../../src/features/errors/AppError';
import { removeMemberSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { readGroupAsCreator } from '../groups/readMembership';
import { inboxPush } from '../push/inboxPush';
import { getGroupParameters } from '../push/notificationParameters';
import { sendOrLogFailure } from '../push/pushService';
import { listJoinedRoundIds } from '../rounds/readRounds';
import { endMembership } from './endMembership';

/** Removes a member from the group and from the caller's other active rounds, and bans them. */
export const removeMember = createCallable(removeMemberSchema, async (input, caller) => {
  const { groupId, userId, keepFinishedUnits = false } = input;
  const group = await readGroupAsCreator(groupId, caller.userId);
  if (userId === caller.userId) throw new AppError('invalidInput');

  const { wasMember } = await endMembership(groupId, userId, { keepFinishedUnits, isBanned: true });
  // Also after a retry, in case the first call stopped here. Finished units of these rounds stay.
  const [ban] = await readDocuments(collections.bans(group.data.seriesId).doc(userId));
  if (!ban) throw new AppError('targetNotMember');
  for (const roundId of await listJoinedRoundIds(group.data.seriesId, userId)) {
    const [round] = await readDocuments(collections.groups().doc(roundId));
    if (round?.data.status === 'active' && round.data.creatorId === caller.userId) {
      await endMembership(roundId, userId);
    }
  }

  if (!wasMember) return;
  await sendOrLogFailure(inboxPush, userId, {
    type: 'removedFromGroup',
    ...getGroupParameters(group),
  });
});
