import { AppError } from '../../../src/features/errors/AppError';
import { unitReferenceSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { assertBelowOpenUnitLimit } from './openUnitLimit';
import { readUnitContext } from './readUnitContext';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { createTakenUnit, toUnit } from './unitDocuments';

export const takeUnit = createCallable(
  unitReferenceSchema,
  async (input, caller): Promise<ChangedUnits> => {
    const { group, unit, units } = await commitWithRetry(async batch => {
      const context = await readUnitContext(input, caller.userId);
      const { group, member, unit } = context;
      if (unit.data.holderId === caller.userId) return { ...context, units: [toUnit(unit.data)] };
      if (unit.data.status !== 'free') throw new AppError('alreadyTaken');
      await assertBelowOpenUnitLimit(group.data, caller.userId, 1);

      const takenUnit = createTakenUnit(group.id, unit.data, member.data);
      const units = stageUnitChanges(batch, group, [{ unit, parts: [takenUnit] }]);
      stageHeldUnitIds(batch, member, units);
      return { ...context, units };
    });

    if (unit.data.status === 'free') {
      await notifyOfUnits(group.data.creatorId, { type: 'unitTaken', group, actor: caller, units });
    }
    return { units };
  },
);
