import { AppError } from '../../../src/features/errors/AppError';
import { assignUnitSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { assertCreator, readTargetMember } from '../groups/readMembership';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { commitAndNotify } from '../push/outbox';
import { readUnitContext } from './readUnitContext';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { createTakenUnit, toUnit } from './unitDocuments';

/** Gives a free unit to a member, or to a relative without the app, for whom the creator holds it. */
export const assignUnit = createCallable(assignUnitSchema, (input, caller) =>
  commitAndNotify<ChangedUnits>(async (batch, notify) => {
    const holderId = 'userId' in input ? input.userId : caller.userId;
    const guestName = 'guestName' in input ? input.guestName : null;
    const { group, unit } = await readUnitContext(input, caller.userId);
    assertCreator(group, caller.userId);
    const isRepeated = unit.data.holderId === holderId && unit.data.guestName === guestName;
    if (isRepeated) return { units: [toUnit(unit.data)] };
    if (unit.data.status !== 'free') throw new AppError('alreadyTaken');

    const holder = await readTargetMember(group.id, holderId);
    const takenUnit = createTakenUnit(group.id, unit.data, holder.data, guestName);
    const units = stageUnitChanges(batch, group, [{ unit, parts: [takenUnit] }]);
    stageHeldUnitIds(batch, holder, units);
    notifyOfUnits(notify, holderId, { type: 'unitAssigned', group, actor: caller, units });
    return { units };
  }),
);
