import { AppError } from '../../../src/features/errors/AppError';
import { shareOutUnitsSchema, type ChangedUnits } from '../../../src/features/groups/groupRequests';
import { planShareOut } from '../../../src/features/groups/planShareOut';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments, readQuery } from '../database/readDocuments';
import { collections } from '../database/references';
import { runInChunks } from '../database/runInChunks';
import { readGroupAsCreator } from '../groups/readMembership';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { createTakenUnit } from './unitDocuments';

/** Shares all free units evenly among `userIds`, in their order. */
export const shareOutUnits = createCallable(
  shareOutUnitsSchema,
  async ({ groupId, userIds }, caller): Promise<ChangedUnits> => {
    const { group, units } = await commitWithRetry(async batch => {
      const group = await readGroupAsCreator(groupId, caller.userId);
      const [freeUnits, members] = await Promise.all([
        readQuery(collections.units(groupId).where('status', '==', 'free').orderBy('startPage')),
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
      for (const member of members) stageHeldUnitIds(batch, member, units);
      return { group, units };
    });

    await runInChunks(userIds, userId =>
      notifyOfUnits(userId, {
        type: 'unitAssigned',
        group,
        actor: caller,
        units: units.filter(unit => unit.holderId === userId),
      }),
    );
    return { units };
  },
);
