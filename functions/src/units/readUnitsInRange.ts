import { overlaps } from '../../../src/features/groups/pageRanges';
import { MAX_JUZ_PAGE_COUNT } from '../../../src/features/groups/planUnits';
import type { PageRange } from '../../../src/features/groups/unitProgress';
import type { UnitDocument } from '../database/documents';
import { readQuery, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';

/** Returns the units that have a page in `range`, in page order. */
export async function readUnitsInRange(
  groupId: string,
  range: PageRange,
): Promise<Loaded<UnitDocument>[]> {
  const units = await readQuery(
    collections
      .units(groupId)
      .where('startPage', '>', range.startPage - MAX_JUZ_PAGE_COUNT)
      .where('startPage', '<=', range.endPage)
      .orderBy('startPage'),
  );
  return units.filter(unit => overlaps(unit.data, range));
}
