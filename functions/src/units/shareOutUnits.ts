import { AppError } from '../../../src/features/errors/AppError';
import { shareOutUnitsSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { planShareOut } from '../../../src/features/groups/planShareOut';
import { createCallable } from '../callables/createCallable';
import { readDocuments, readQuery } from '../database/readDocuments';
import { collections, queryFreeUnits } from '../database/references';
import { readGroupAsCreator } from '../groups/readMembership';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { commitAndNotify } from '../push/outbox';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { createTakenUnit } from './unitDocuments';

/** Shares all free units evenly among `userIds`, in their order. */
export const shareOutUnits = createCallable(shareOutUnitsSchema, ({ groupId, userIds }, caller) =>
  commitAndNotify<ChangedUnits>(async (batch, notify) => {
    const group = await readGroupAsCreator(groupId, caller.userId);
    const [freeUnits, members] = await Promise.all([
      readQuery(queryFreeUnits(groupId)),
      readDocuments(...userIds.map(userId => collections.members(groupId).doc(userId))),
    ]);
    if (freeUnits.length === 0) throw new AppError('noFreeUnit');
    if (!members.every(member => member !== null)) throw new AppError('targetNotMember');

    const shares = planShareOut(
      freeUnits.map(unit => unit.data),
      members.map(member => member.data),
    );
    const changes = freeUnits.map((unit, index) => ({
      unit,
      parts: (shares[index] ?? []).map(share =>
        createTakenUnit(groupId, { ...unit.data, ...share }, share.reader),
      ),
    }));
    const units = stageUnitChanges(batch, group, changes);
    for (const member of members) {
      const share = units.filter(unit => unit.holderId === member.id);
      // With more members than free pages, some get none.
      if (share.length === 0) continue;
      stageHeldUnitIds(batch, member, share);
      notifyOfUnits(notify, member.id, {
        type: 'unitAssigned',
        group,
        actor: caller,
        units: share,
      });
    }
    return { units };
  }),
);
