import { memberReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { getReminderLimit } from '../groups/groupLimits';
import { assertActive, readGroupAsCreator, readTargetMember } from '../groups/readMembership';
import { checkRateLimit } from '../limits/rateLimit';
import { inboxPush } from '../push/inboxPush';
import { getActorParameters, getGroupParameters } from '../push/notificationParameters';
import { sendOrLogFailure } from '../push/pushService';

export const remindMember = createCallable(
  memberReferenceSchema,
  async ({ groupId, userId }, caller) => {
    const group = await readGroupAsCreator(groupId, caller.userId);
    assertActive(group);
    await readTargetMember(groupId, userId);
    await commitWithRetry(async batch => {
      const stageReminderEvent = await checkRateLimit(getReminderLimit(groupId), userId);
      stageReminderEvent(batch);
    });
    await sendOrLogFailure(inboxPush, userId, {
      type: 'readingReminder',
      ...getGroupParameters(group),
      ...getActorParameters(caller),
    });
  },
);
