import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/errors/AppError';
import { MAX_MEMBER_COUNT } from '../../../src/features/groups/group';
import { joinGroupSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { createMember, stageMember } from './groupDocuments';
import { assertBelowActiveGroupLimit } from './groupLimits';
import { resolveInviteCode } from './inviteCodes';
import { assertNotBanned, readMembership } from './readMembership';

/** From this size on, joins take the group's precondition, so a burst cannot pass the limit. */
const GUARDED_MEMBER_COUNT = MAX_MEMBER_COUNT - 100;

export const joinGroup = createCallable(joinGroupSchema, async (input, caller) => {
  const isInvited = 'inviteCode' in input;
  const groupId = isInvited
    ? await resolveInviteCode(input.inviteCode, caller.userId)
    : input.groupId;

  await commitWithRetry(async batch => {
    const { group, member } = await readMembership(groupId, caller.userId);
    if (member) return;
    const { visibility, status, memberCount, seriesId } = group.data;
    if (!isInvited && visibility !== 'public') throw new AppError('groupNotFound');
    if (status === 'completed') throw new AppError('groupCompleted');
    if (memberCount >= MAX_MEMBER_COUNT) throw new AppError('groupFull');
    await Promise.all([
      assertNotBanned(seriesId, caller.userId),
      assertBelowActiveGroupLimit(caller.userId),
    ]);

    stageMember(batch, seriesId, createMember(groupId, caller, 'member'));
    batch.update(
      group.ref,
      { memberCount: FieldValue.increment(1) },
      memberCount >= GUARDED_MEMBER_COUNT ? group.precondition : { exists: true },
    );
  });
  return { groupId };
});
