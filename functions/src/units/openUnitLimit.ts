import { AppError } from '../../../src/features/errors/AppError';
import type { GroupDocument, UnitDocument } from '../database/documents';
import { readQuery } from '../database/readDocuments';
import { queryHeldUnits } from '../database/references';
import { getSeriesId } from '../groups/groupDocuments';

/** The user's unfinished units in all rounds of a series. */
export async function readOpenUnits(seriesId: string, userId: string): Promise<UnitDocument[]> {
  const units = await readQuery(queryHeldUnits(userId).where('status', '==', 'taken'));
  return units.map(unit => unit.data).filter(unit => getSeriesId(unit.groupId) === seriesId);
}

/** Throws if `addedUnitCount` more units would pass the group's limit. The creator is exempt. */
export async function assertBelowOpenUnitLimit(
  { maxOpenUnitCount, creatorId, seriesId }: GroupDocument,
  userId: string,
  addedUnitCount: number,
): Promise<void> {
  if (maxOpenUnitCount === null || creatorId === userId) return;
  const openUnits = await readOpenUnits(seriesId, userId);
  if (openUnits.length + addedUnitCount > maxOpenUnitCount) throw new AppError('openUnitLimit');
}
