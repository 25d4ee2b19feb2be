import { groupReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { endMembership } from './endMembership';

/** Succeeds for a caller who is not a member, so that it can be repeated. */
export const leaveGroup = createCallable(groupReferenceSchema, async ({ groupId }, caller) => {
  await endMembership(groupId, caller.userId);
});
