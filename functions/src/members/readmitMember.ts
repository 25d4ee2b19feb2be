import { memberReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { collections } from '../database/references';
import { assertSeriesCreator, readGroupAsCreator } from '../groups/readMembership';

/** Lifts the ban. The user joins again through the invite. */
export const readmitMember = createCallable(memberReferenceSchema, async (input, caller) => {
  const group = await readGroupAsCreator(input.groupId, caller.userId);
  await assertSeriesCreator(group, caller.userId);
  await collections.bans(group.data.seriesId).doc(input.userId).delete();
});
