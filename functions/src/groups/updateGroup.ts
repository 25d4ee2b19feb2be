import { getSearchFields } from '../../../src/features/discover/searchTerms';
import { updateGroupSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { assertDueDateNotPast } from '../dates/serverDates';
import { assertActive, assertSeriesCreator, readGroupAsCreator } from './readMembership';
import { stageSeriesChanges } from './stageSeriesChanges';

/** The due date applies to one round, the visibility to all, the rest to the caller's active ones. */
export const updateGroup = createCallable(updateGroupSchema, (input, caller) =>
  commitWithRetry(async batch => {
    const { groupId, dueDate, visibility, ...settings } = input;
    const group = await readGroupAsCreator(groupId, caller.userId);
    assertActive(group);
    if (dueDate !== group.data.dueDate) assertDueDateNotPast(dueDate);
    if (visibility !== group.data.visibility) await assertSeriesCreator(group, caller.userId);

    await stageSeriesChanges(batch, group.data.seriesId, {
      // Any user could read the code while the group was public.
      resetsInviteCode: group.data.visibility === 'public' && visibility === 'private',
      getRoundChanges: round => {
        const isEditable = round.data.status === 'active' && round.data.creatorId === caller.userId;
        const changes = {
          visibility,
          ...(isEditable && settings),
          ...(round.id === groupId && { dueDate }),
        };
        return { ...changes, ...getSearchFields({ ...round.data, ...changes }) };
      },
    });
  }),
);
