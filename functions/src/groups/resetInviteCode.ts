import { groupReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { assertActive, assertSeriesCreator, readGroupAsCreator } from './readMembership';
import { stageSeriesChanges } from './stageSeriesChanges';

export const resetInviteCode = createCallable(groupReferenceSchema, ({ groupId }, caller) =>
  commitWithRetry(async batch => {
    const group = await readGroupAsCreator(groupId, caller.userId);
    assertActive(group);
    await assertSeriesCreator(group, caller.userId);
    await stageSeriesChanges(batch, group.data.seriesId, { resetsInviteCode: true });
  }),
);
