import { randomInt } from 'node:crypto';
import { AppError } from '../../../src/features/errors/AppError';
import {
  takeNextFreeUnitSchema,
  type ChangedUnits,
} from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry, HIGH_CONTENTION } from '../database/commitWithRetry';
import type { GroupDocument, UnitDocument } from '../database/documents';
import { readDocuments, readQuery, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';
import { createMember } from '../groups/groupDocuments';
import { readGroupAsMember } from '../groups/readMembership';
import { stageJoin } from '../members/stageJoin';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { readLatestRound, readOpenRound } from '../rounds/readRounds';
import { startAutomaticRound } from '../rounds/startAutomaticRound';
import { assertBelowOpenUnitLimit, readOpenUnits } from './openUnitLimit';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { createTakenUnit, toUnit } from './unitDocuments';

/** After a conflict, callers choose at random among this many free units, to stop colliding. */
const RETRY_CANDIDATE_COUNT = 30;

/** Each lookup after the first follows a round that others filled in the meantime. */
const MAX_LOOKUP_COUNT = 10;

type FreeUnit = { group: Loaded<GroupDocument>; unit: Loaded<UnitDocument> };

async function findFreeUnit(seriesId: string, candidateCount: number): Promise<FreeUnit> {
  for (let lookup = 1; lookup <= MAX_LOOKUP_COUNT; lookup++) {
    const group = await readOpenRound(seriesId);
    if (group) {
      const freeUnits = collections.units(group.id).where('status', '==', 'free');
      const units = await readQuery(freeUnits.orderBy('startPage').limit(candidateCount));
      const unit = units[randomInt(Math.max(units.length, 1))];
      if (unit) return { group, unit };
    } else if ((await readLatestRound(seriesId))?.data.autoStartNextRound) {
      await startAutomaticRound(seriesId);
    } else {
      throw new AppError('noFreeUnit');
    }
  }
  throw new AppError('unavailable');
}

/** Takes the first free unit of the series' open round, and joins that round if necessary. */
export const takeNextFreeUnit = createCallable(
  takeNextFreeUnitSchema,
  async ({ groupId, operationId }, caller): Promise<ChangedUnits> => {
    const { userId } = caller;
    const { seriesId } = (await readGroupAsMember(groupId, userId)).group.data;
    const openUnits = await readOpenUnits(seriesId, userId);
    const earlierResult = openUnits.find(unit => unit.recentOperationIds.includes(operationId));
    if (earlierResult) return { units: [toUnit(earlierResult)] };

    const { group, units } = await commitWithRetry(async (batch, attempt) => {
      const { group, unit } = await findFreeUnit(seriesId, attempt > 1 ? RETRY_CANDIDATE_COUNT : 1);
      const [member] = await readDocuments(collections.members(group.id).doc(userId));
      await assertBelowOpenUnitLimit(group.data, userId, 1);
      if (!member) {
        const newMember = { ...createMember(group.id, caller, 'member'), heldUnitIds: [unit.id] };
        await stageJoin(batch, group, newMember);
      }

      const takenUnit = {
        ...createTakenUnit(group.id, unit.data, caller),
        recentOperationIds: [operationId],
      };
      const units = stageUnitChanges(batch, group, [{ unit, parts: [takenUnit] }]);
      if (member) stageHeldUnitIds(batch, member, units);
      return { group, units };
    }, HIGH_CONTENTION);

    await notifyOfUnits(group.data.creatorId, { type: 'unitTaken', group, actor: caller, units });
    return { units };
  },
);
