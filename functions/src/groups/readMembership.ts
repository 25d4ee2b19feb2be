import { AppError } from '../../../src/features/errors/AppError';
import type { GroupDocument, MemberDocument } from '../database/documents';
import { readDocuments, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';
import { readLatestRound } from '../rounds/readRounds';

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

export async function readGroupAsMember(
  groupId: string,
  userId: string,
): Promise<{ group: Loaded<GroupDocument>; member: Loaded<MemberDocument> }> {
  const { group, member } = await readMembership(groupId, userId);
  if (!member) throw new AppError('notMember');
  return { group, member };
}

export async function readGroupAsCreator(
  groupId: string,
  userId: string,
): Promise<Loaded<GroupDocument>> {
  const { group } = await readGroupAsMember(groupId, userId);
  assertCreator(group, userId);
  return group;
}

/** Reads the member that a request names. */
export async function readTargetMember(
  groupId: string,
  userId: string,
): Promise<Loaded<MemberDocument>> {
  const [member] = await readDocuments(collections.members(groupId).doc(userId));
  if (!member) throw new AppError('targetNotMember');
  return member;
}

export function assertCreator(group: Loaded<GroupDocument>, userId: string): void {
  if (group.data.creatorId !== userId) throw new AppError('notCreator');
}

/** For settings of the whole series: `userId` may have inherited only the earlier round `group`. */
export async function assertSeriesCreator(
  group: Loaded<GroupDocument>,
  userId: string,
): Promise<void> {
  assertCreator((await readLatestRound(group.data.seriesId)) ?? group, userId);
}

export function assertActive(group: Loaded<GroupDocument>): void {
  if (group.data.status === 'completed') throw new AppError('groupCompleted');
}

export async function assertNotBanned(seriesId: string, userId: string): Promise<void> {
  const [ban] = await readDocuments(collections.bans(seriesId).doc(userId));
  if (ban) throw new AppError('banned');
}
