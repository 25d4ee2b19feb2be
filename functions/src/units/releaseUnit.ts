import { AppError } from '../../../src/features/errors/AppError';
import { releaseUnitSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { commitAndNotify } from '../push/outbox';
import { planRelease } from './planRelease';
import { readUnitContext } from './readUnitContext';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { toUnit } from './unitDocuments';

/** Frees the caller's unit. The creator can also free another member's unfinished unit. */
export const releaseUnit = createCallable(releaseUnitSchema, (input, caller) =>
  commitAndNotify<ChangedUnits>(async (batch, notify) => {
    const { keepPagesRead = false } = input;
    const { group, member, unit } = await readUnitContext(input, caller.userId);
    const { status, holderId } = unit.data;
    // A retry after a lost response finds the unit free, or reduced to the pages that were kept.
    if (status === 'free' || (status === 'done' && keepPagesRead)) {
      return { units: [toUnit(unit.data)] };
    }
    const isHolder = holderId === caller.userId;
    const mayRelease = isHolder || (member.data.role === 'creator' && status === 'taken');
    if (!mayRelease || holderId === null) throw new AppError('notHolder');

    const [holder] = isHolder
      ? [member]
      : await readDocuments(collections.members(group.id).doc(holderId));
    const parts = planRelease(unit.data, keepPagesRead);
    const units = stageUnitChanges(batch, group, [{ unit, parts }]);
    // A holder who has just left changed the unit too, so its precondition fails.
    if (holder) stageHeldUnitIds(batch, holder, units);
    notifyOfUnits(notify, holderId, {
      type: 'unitReleased',
      group,
      actor: caller,
      units: units.filter(part => part.status === 'free'),
    });
    return { units };
  }),
);
