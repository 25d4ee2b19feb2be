import { AppError } from '../../../src/features/errors/AppError';
import { takeRangeSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { overlaps, splitAround } from '../../../src/features/groups/pageRanges';
import type { PageRange } from '../../../src/features/groups/unitProgress';
import { createCallable } from '../callables/createCallable';
import type { MemberDocument, UnitDocument } from '../database/documents';
import { readGroupAsMember } from '../groups/readMembership';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { commitAndNotify } from '../push/outbox';
import { assertBelowOpenUnitLimit } from './openUnitLimit';
import { readUnitsInRange } from './readUnitsInRange';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { createFreeUnit, createTakenUnit, toUnit } from './unitDocuments';

function planTake(unit: UnitDocument, range: PageRange, holder: MemberDocument): UnitDocument[] {
  return splitAround(unit, range).map(part =>
    overlaps(part, range)
      ? createTakenUnit(unit.groupId, { ...unit, ...part }, holder)
      : createFreeUnit(unit.groupId, { ...unit, ...part }),
  );
}

/** Takes all pages of a range, or none: a part of one free unit, or a run of consecutive units. */
export const takeRange = createCallable(takeRangeSchema, ({ groupId, ...range }, caller) =>
  commitAndNotify<ChangedUnits>(async (batch, notify) => {
    const { group, member } = await readGroupAsMember(groupId, caller.userId);
    if (range.endPage > group.data.totalPages) throw new AppError('invalidRange');
    const current = await readUnitsInRange(groupId, range);
    // A retry after a lost response finds the range held by the caller.
    if (current.every(unit => unit.data.holderId === caller.userId)) {
      return { units: current.map(unit => toUnit(unit.data)) };
    }
    if (current.some(unit => unit.data.status !== 'free')) throw new AppError('alreadyTaken');
    await assertBelowOpenUnitLimit(group.data, caller.userId, current.length);

    const changes = current.map(unit => ({ unit, parts: planTake(unit.data, range, member.data) }));
    const units = stageUnitChanges(batch, group, changes);
    stageHeldUnitIds(batch, member, units);
    notifyOfUnits(notify, group.data.creatorId, {
      type: 'unitTaken',
      group,
      actor: caller,
      units: units.filter(unit => unit.status === 'taken'),
    });
    return { units };
  }),
);
