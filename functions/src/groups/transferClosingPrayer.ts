import { AppError } from '../../../src/features/errors/AppError';
import { memberReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { getActorParameters, getGroupParameters } from '../push/notificationParameters';
import { commitAndNotify } from '../push/outbox';
import { readGroupAsMember, readTargetMember } from './readMembership';

export const transferClosingPrayer = createCallable(
  memberReferenceSchema,
  ({ groupId, userId: recipientId }, caller) =>
    commitAndNotify(async (batch, notify) => {
      const { group } = await readGroupAsMember(groupId, caller.userId);
      const { status, closingHolderId, creatorId } = group.data;
      if (status !== 'completed') throw new AppError('groupNotCompleted');
      // A retry after a lost response finds the prayer already handed over.
      if (closingHolderId === recipientId) return;
      if (![closingHolderId, creatorId].includes(caller.userId)) {
        throw new AppError('notClosingHolder');
      }

      const recipient = await readTargetMember(groupId, recipientId);
      batch.update(
        group.ref,
        { closingHolderId: recipientId, closingHolderName: recipient.data.displayName },
        group.precondition,
      );
      if (recipientId === caller.userId) return;
      notify([recipientId], {
        type: 'closingPrayerReceived',
        ...getGroupParameters(group),
        ...getActorParameters(caller),
      });
    }),
);
