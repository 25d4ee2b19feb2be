import { groupReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { readGroupAsCreator } from './readMembership';

/** No callable accepts a group without its document; `onGroupDeleted` deletes the rest. */
export const deleteGroup = createCallable(groupReferenceSchema, async ({ groupId }, caller) => {
  const [existingGroup] = await readDocuments(collections.groups().doc(groupId));
  // A retry after a lost response finds no group.
  if (!existingGroup) return;
  const group = await readGroupAsCreator(groupId, caller.userId);
  await group.ref.delete();
});
