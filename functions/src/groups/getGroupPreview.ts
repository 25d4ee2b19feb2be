import type { GroupPreview } from '../../../src/features/groups/group';
import { groupPreviewSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { resolveInviteCode } from './inviteCodes';
import { assertNotBanned, readMembership } from './readMembership';

export const getGroupPreview = createCallable(
  groupPreviewSchema,
  async ({ inviteCode }, { userId }): Promise<GroupPreview> => {
    const groupId = await resolveInviteCode(inviteCode, userId);
    const { group, member } = await readMembership(groupId, userId);
    const { data } = group;
    if (!member) await assertNotBanned(data.seriesId, userId);
    return {
      id: groupId,
      title: data.title,
      description: data.description,
      type: data.type,
      splitMode: data.splitMode,
      status: data.status,
      creatorName: data.creatorName,
      dueDate: data.dueDate,
      memberCount: data.memberCount,
      totalPages: data.totalPages,
      pagesRead: data.pagesRead,
      pagesReadByIndex: data.pagesReadByIndex,
      freeUnitCount: data.freeUnitCount,
      isMember: member !== null,
    };
  },
);
