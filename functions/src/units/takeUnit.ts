import { AppError } from '../../../src/features/errors/AppError';
import { unitReferenceSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { commitAndNotify } from '../push/outbox';
import { assertBelowOpenUnitLimit } from './openUnitLimit';
import { readUnitContext } from './readUnitContext';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { createTakenUnit, toUnit } from './unitDocuments';

export const takeUnit = createCallable(unitReferenceSchema, (input, caller) =>
  commitAndNotify<ChangedUnits>(async (batch, notify) => {
    const { group, member, unit } = await readUnitContext(input, caller.userId);
    // A retry after a lost response finds the unit held by the caller.
    if (unit.data.holderId === caller.userId) return { units: [toUnit(unit.data)] };
    if (unit.data.status !== 'free') throw new AppError('alreadyTaken');
    await assertBelowOpenUnitLimit(group.data, caller.userId, 1);

    const takenUnit = createTakenUnit(group.id, unit.data, member.data);
    const units = stageUnitChanges(batch, group, [{ unit, parts: [takenUnit] }]);
    stageHeldUnitIds(batch, member, units);
    notifyOfUnits(notify, group.data.creatorId, { type: 'unitTaken', group, actor: caller, units });
    return { units };
  }),
);
