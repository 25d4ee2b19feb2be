import { AppError } from '../../../src/features/errors/AppError';
import type { Unit } from '../../../src/features/groups/group';
import { splitUnitSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { coversExactly } from '../../../src/features/groups/pageRanges';
import type { PageRange } from '../../../src/features/groups/unitProgress';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { assertCreator } from '../groups/readMembership';
import { readUnitContext } from './readUnitContext';
import { stageUnitChanges } from './stageUnitChanges';
import { createFreeUnit, getUnitId, toUnit } from './unitDocuments';

/** Returns the unit of each of `ranges`, or null unless all of them exist with exactly that range. */
async function readUnitsWithRanges(groupId: string, ranges: PageRange[]): Promise<Unit[] | null> {
  const documents = await readDocuments(
    ...ranges.map(range => collections.units(groupId).doc(getUnitId(range))),
  );
  const units = documents.flatMap((unit, index) =>
    unit && unit.data.endPage === ranges[index]?.endPage ? toUnit(unit.data) : [],
  );
  return units.length === ranges.length ? units : null;
}

export const splitUnit = createCallable(splitUnitSchema, (input, caller) =>
  commitWithRetry<ChangedUnits>(async batch => {
    const { group, unit } = await readUnitContext(input, caller.userId);
    assertCreator(group, caller.userId);
    // A retry after a lost response finds the unit already split.
    const existingUnits = await readUnitsWithRanges(group.id, input.ranges);
    if (existingUnits) return { units: existingUnits };
    if (unit.data.status !== 'free') throw new AppError('alreadyTaken');
    if (!coversExactly(input.ranges, unit.data)) throw new AppError('invalidRange');

    const parts = input.ranges.map(range => createFreeUnit(group.id, { ...unit.data, ...range }));
    return { units: stageUnitChanges(batch, group, [{ unit, parts }]) };
  }),
);
