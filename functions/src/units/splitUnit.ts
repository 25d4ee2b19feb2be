import { AppError } from '../../../src/features/errors/AppError';
import { splitUnitSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { coversExactly } from '../../../src/features/groups/pageRanges';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { assertCreator } from '../groups/readMembership';
import { readUnitContext } from './readUnitContext';
import { stageUnitChanges } from './stageUnitChanges';
import { createFreeUnit } from './unitDocuments';

export const splitUnit = createCallable(splitUnitSchema, (input, caller) =>
  commitWithRetry<ChangedUnits>(async batch => {
    const { group, unit } = await readUnitContext(input, caller.userId);
    assertCreator(group, caller.userId);
    if (unit.data.status !== 'free') throw new AppError('alreadyTaken');
    if (!coversExactly(input.ranges, unit.data)) throw new AppError('invalidRange');

    const parts = input.ranges.map(range => createFreeUnit(group.id, { ...unit.data, ...range }));
    return { units: stageUnitChanges(batch, group, [{ unit, parts }]) };
  }),
);
