import { AppError } from '../../../src/features/errors/AppError';
import { memberReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { inboxPush } from '../push/inboxPush';
import { getActorParameters, getGroupParameters } from '../push/notificationParameters';
import { sendOrLogFailure } from '../push/pushService';
import { readGroupAsMember, readTargetMember } from './readMembership';

export const transferClosingPrayer = createCallable(
  memberReferenceSchema,
  async ({ groupId, userId: recipientId }, caller) => {
    const previousGroup = await commitWithRetry(async batch => {
      const { group } = await readGroupAsMember(groupId, caller.userId);
      if (group.data.status !== 'completed') throw new AppError('groupNotCompleted');
      // A retry after a lost response finds the prayer already handed over.
      if (group.data.closingHolderId === recipientId) return group;
      const { closingHolderId, creatorId } = group.data;
      if (![closingHolderId, creatorId].includes(caller.userId))
        throw new AppError('notClosingHolder');

      const recipient = await readTargetMember(groupId, recipientId);
      batch.update(
        group.ref,
        { closingHolderId: recipientId, closingHolderName: recipient.data.displayName },
        group.precondition,
      );
      return group;
    });

    if ([previousGroup.data.closingHolderId, caller.userId].includes(recipientId)) return;
    await sendOrLogFailure(inboxPush, recipientId, {
      type: 'closingPrayerReceived',
      ...getGroupParameters(previousGroup),
      ...getActorParameters(caller),
    });
  },
);
