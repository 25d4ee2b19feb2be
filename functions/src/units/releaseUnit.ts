import { AppError } from '../../../src/features/errors/AppError';
import { releaseUnitSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { planRelease } from './planRelease';
import { readUnitContext } from './readUnitContext';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { toUnit } from './unitDocuments';

/** Frees the caller's unit. The creator can also free another member's unfinished unit. */
export const releaseUnit = createCallable(
  releaseUnitSchema,
  async (input, caller): Promise<ChangedUnits> => {
    const { group, unit, units } = await commitWithRetry(async batch => {
      const { group, member, unit } = await readUnitContext(input, caller.userId);
      const { status, holderId } = unit.data;
      // A retry after a lost response finds the unit free.
      if (status === 'free') return { group, unit, units: [toUnit(unit.data)] };
      const isHolder = holderId === caller.userId;
      const mayRelease = isHolder || (member.data.role === 'creator' && status === 'taken');
      if (!mayRelease || holderId === null) throw new AppError('notHolder');

      const [holder] = isHolder
        ? [member]
        : await readDocuments(collections.members(group.id).doc(holderId));
      const parts = planRelease(unit.data, input.keepPagesRead ?? false);
      const units = stageUnitChanges(batch, group, [{ unit, parts }]);
      // A holder who has just left changed the unit too, so its precondition fails.
      if (holder) stageHeldUnitIds(batch, holder, units);
      return { group, unit, units };
    });

    if (unit.data.holderId !== null) {
      await notifyOfUnits(unit.data.holderId, {
        type: 'unitReleased',
        group,
        actor: caller,
        units: units.filter(({ status }) => status === 'free'),
      });
    }
    return { units };
  },
);
