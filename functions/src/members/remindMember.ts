import { memberReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { getReminderLimit } from '../groups/groupLimits';
import { assertActive, readGroupAsCreator, readTargetMember } from '../groups/readMembership';
import { checkRateLimit } from '../limits/rateLimit';
import { getActorParameters, getGroupParameters } from '../push/notificationParameters';
import { commitAndNotify } from '../push/outbox';

export const remindMember = createCallable(memberReferenceSchema, ({ groupId, userId }, caller) =>
  commitAndNotify(async (batch, notify) => {
    const group = await readGroupAsCreator(groupId, caller.userId);
    assertActive(group);
    await readTargetMember(groupId, userId);
    const stageReminderEvent = await checkRateLimit(getReminderLimit(groupId), userId);
    stageReminderEvent(batch);
    notify([userId], {
      type: 'readingReminder',
      ...getGroupParameters(group),
      ...getActorParameters(caller),
    });
  }),
);
