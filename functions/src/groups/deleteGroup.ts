import { groupReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { readGroupAsCreator } from './readMembership';

/** No callable accepts a group without its document; `onGroupDeleted` deletes the rest. */
export const deleteGroup = createCallable(groupReferenceSchema, async ({ groupId }, caller) => {
  const group = await readGroupAsCreator(groupId, caller.userId);
  await group.ref.delete();
});
