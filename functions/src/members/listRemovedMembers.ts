import type { RemovedMember } from '../../../src/features/groups/group';
import { groupReferenceSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { readDocuments, readQuery } from '../database/readDocuments';
import { collections } from '../database/references';
import { readGroupAsCreator } from '../groups/readMembership';

export const listRemovedMembers = createCallable(
  groupReferenceSchema,
  async ({ groupId }, caller): Promise<RemovedMember[]> => {
    const group = await readGroupAsCreator(groupId, caller.userId);
    const bans = await readQuery(collections.bans(group.data.seriesId));
    if (bans.length === 0) return [];
    const profiles = await readDocuments(...bans.map(ban => collections.users().doc(ban.id)));
    return profiles
      .filter(profile => profile !== null)
      .map(profile => ({ userId: profile.id, displayName: profile.data.displayName }));
  },
);
