import { AppError } from '../../../src/features/errors/AppError';
import type { UnitReference } from '../../../src/features/groups/groupRequests';
import type { GroupDocument, MemberDocument, UnitDocument } from '../database/documents';
import { readDocuments, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';

export type UnitContext = {
  group: Loaded<GroupDocument>;
  member: Loaded<MemberDocument>;
  unit: Loaded<UnitDocument>;
};

/** Reads a unit, its group and the membership of `userId`; throws if one of them is missing. */
export async function readUnitContext(
  { groupId, unitId }: UnitReference,
  userId: string,
): Promise<UnitContext> {
  const [group, member, unit] = await readDocuments(
    collections.groups().doc(groupId),
    collections.members(groupId).doc(userId),
    collections.units(groupId).doc(unitId),
  );
  if (!group) throw new AppError('groupNotFound');
  if (!member) throw new AppError('notMember');
  if (!unit) throw new AppError('unitNotFound');
  return { group, member, unit };
}
