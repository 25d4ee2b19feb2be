import { AppError } from '../../../src/features/errors/AppError';
import { joinGroupSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { stageJoin } from '../members/stageJoin';
import { createMember } from './groupDocuments';
import { resolveInviteCode } from './inviteCodes';
import { readMembership } from './readMembership';

export const joinGroup = createCallable(joinGroupSchema, async (input, caller) => {
  const isInvited = 'inviteCode' in input;
  const groupId = isInvited
    ? await resolveInviteCode(input.inviteCode, caller.userId)
    : input.groupId;

  await commitWithRetry(async batch => {
    const { group, member } = await readMembership(groupId, caller.userId);
    if (member) return;
    if (!isInvited && group.data.visibility !== 'public') throw new AppError('groupNotFound');
    await stageJoin(batch, group, createMember(groupId, caller, 'member'));
  });
  return { groupId };
});
