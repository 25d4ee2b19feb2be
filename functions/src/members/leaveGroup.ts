import { AppError } from '../../../src/features/errors/AppError';
import { groupReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { endMembership } from './endMembership';

export const leaveGroup = createCallable(groupReferenceSchema, async ({ groupId }, caller) => {
  const { wasMember, isGroupDeleted } = await endMembership(groupId, caller.userId);
  if (!wasMember) throw new AppError(isGroupDeleted ? 'groupNotFound' : 'notMember');
});
