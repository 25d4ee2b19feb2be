import { AppError } from '../../../src/features/errors/AppError';
import { unitReferenceSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import type { UnitDocument } from '../database/documents';
import { inboxPush } from '../push/inboxPush';
import { getActorParameters, getGroupParameters } from '../push/notificationParameters';
import { sendOrLogFailure } from '../push/pushService';
import { readUnitContext } from './readUnitContext';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { toUnit } from './unitDocuments';

export const takeUnit = createCallable(
  unitReferenceSchema,
  async (input, caller): Promise<ChangedUnits> => {
    const { group, unit, units } = await commitWithRetry(async batch => {
      const context = await readUnitContext(input, caller.userId);
      const { group, member, unit } = context;
      if (unit.data.holderId === caller.userId) return { ...context, units: [toUnit(unit.data)] };
      if (unit.data.status !== 'free') throw new AppError('alreadyTaken');

      const takenUnit: UnitDocument = {
        ...unit.data,
        status: 'taken',
        holderId: caller.userId,
        holderName: member.data.displayName,
      };
      const units = stageUnitChanges(batch, group, [{ unit, parts: [takenUnit] }]);
      stageHeldUnitIds(batch, member, units);
      return { ...context, units };
    });

    const { status: previousStatus, index, startPage, endPage } = unit.data;
    if (previousStatus === 'free' && group.data.creatorId !== caller.userId) {
      await sendOrLogFailure(inboxPush, group.data.creatorId, {
        type: 'unitTaken',
        ...getGroupParameters(group),
        ...getActorParameters(caller),
        index,
        startPage,
        endPage,
        unitCount: 1,
      });
    }
    return { units };
  },
);
