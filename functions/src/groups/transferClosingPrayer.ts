import { AppError } from '../../../src/features/errors/AppError';
import { memberReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { inboxPush } from '../push/inboxPush';
import { getActorParameters, getGroupParameters } from '../push/notificationParameters';
import { sendOrLogFailure } from '../push/pushService';
import { readMembership } from './readMembership';

export const transferClosingPrayer = createCallable(
  memberReferenceSchema,
  async ({ groupId, userId: recipientId }, caller) => {
    const previousGroup = await commitWithRetry(async batch => {
      const { group, member } = await readMembership(groupId, caller.userId);
      if (!member) throw new AppError('notMember');
      if (group.data.status !== 'completed') throw new AppError('groupNotCompleted');
      // A retry after a lost response finds the prayer already handed over.
      if (group.data.closingHolderId === recipientId) return group;
      if (group.data.closingHolderId !== caller.userId) throw new AppError('notClosingHolder');

      const [recipient] = await readDocuments(collections.members(groupId).doc(recipientId));
      if (!recipient) throw new AppError('targetNotMember');
      batch.update(
        group.ref,
        { closingHolderId: recipientId, closingHolderName: recipient.data.displayName },
        group.precondition,
      );
      return group;
    });

    if (previousGroup.data.closingHolderId === recipientId) return;
    await sendOrLogFailure(inboxPush, recipientId, {
      type: 'closingPrayerReceived',
      ...getGroupParameters(previousGroup),
      ...getActorParameters(caller),
    });
  },
);
