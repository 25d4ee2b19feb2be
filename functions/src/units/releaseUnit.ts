import { AppError } from '../../../src/features/errors/AppError';
import { releaseUnitSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { planRelease } from './planRelease';
import { readUnitContext } from './readUnitContext';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { toUnit } from './unitDocuments';

export const releaseUnit = createCallable(releaseUnitSchema, (input, caller) =>
  commitWithRetry<ChangedUnits>(async batch => {
    const { group, member, unit } = await readUnitContext(input, caller.userId);
    // A retry after a lost response finds the unit free.
    if (unit.data.status === 'free') return { units: [toUnit(unit.data)] };
    if (unit.data.holderId !== caller.userId) throw new AppError('notHolder');

    const parts = planRelease(unit.data, input.keepPagesRead ?? false);
    const units = stageUnitChanges(batch, group, [{ unit, parts }]);
    stageHeldUnitIds(batch, member, units);
    return { units };
  }),
);
