import { AppError } from '../../../src/features/errors/AppError';
import type { GroupDocument, MemberDocument } from '../database/documents';
import { readDocuments, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';

/** Reads a group, which must exist, and the member document of `userId`, which may be missing. */
export async function readMembership(
  groupId: string,
  userId: string,
): Promise<{ group: Loaded<GroupDocument>; member: Loaded<MemberDocument> | null }> {
  const [group, member] = await readDocuments(
    collections.groups().doc(groupId),
    collections.members(groupId).doc(userId),
  );
  if (!group) throw new AppError('groupNotFound');
  return { group, member };
}

export async function assertNotBanned(seriesId: string, userId: string): Promise<void> {
  const [ban] = await readDocuments(collections.bans(seriesId).doc(userId));
  if (ban) throw new AppError('banned');
}
