import { getSearchFields } from '../../../src/features/discover/searchTerms';
import { updateGroupSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { assertDueDateNotPast } from '../dates/serverDates';
import { assertActive, readGroupAsCreator } from './readMembership';
import { stageSeriesChanges } from './stageSeriesChanges';

/** The due date applies to one round, the visibility to all, and the rest to the active ones. */
export const updateGroup = createCallable(updateGroupSchema, (input, caller) =>
  commitWithRetry(async batch => {
    const { groupId, dueDate, visibility, ...settings } = input;
    const group = await readGroupAsCreator(groupId, caller.userId);
    assertActive(group);
    if (dueDate !== group.data.dueDate) assertDueDateNotPast(dueDate);

    await stageSeriesChanges(batch, group.data.seriesId, {
      // Any user could read the code while the group was public.
      resetsInviteCode: group.data.visibility === 'public' && visibility === 'private',
      getRoundChanges: round => {
        const changes = {
          visibility,
          ...(round.data.status === 'active' && settings),
          ...(round.id === groupId && { dueDate }),
        };
        return { ...changes, ...getSearchFields({ ...round.data, ...changes }) };
      },
    });
  }),
);
