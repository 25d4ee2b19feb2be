import { randomInt } from 'node:crypto';
import { AppError } from '../../../src/features/errors/AppError';
import {
  takeNextFreeUnitSchema,
  type ChangedUnits,
} from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { HIGH_CONTENTION } from '../database/commitWithRetry';
import type { GroupDocument, UnitDocument } from '../database/documents';
import { readDocuments, readQuery, type Loaded } from '../database/readDocuments';
import { collections, queryFreeUnits } from '../database/references';
import { createMember } from '../groups/groupDocuments';
import { readMembership } from '../groups/readMembership';
import { stageJoin } from '../members/stageJoin';
import { stageLeaveFullRound } from '../members/stageLeaveFullRound';
import { notifyOfUnits } from '../push/notifyOfUnits';
import { commitAndNotify } from '../push/outbox';
import { findOpenRound } from '../rounds/findOpenRound';
import { assertBelowOpenUnitLimit, readOpenUnits } from './openUnitLimit';
import { stageHeldUnitIds, stageUnitChanges } from './stageUnitChanges';
import { createTakenUnit, toUnit } from './unitDocuments';

/** After a conflict, callers choose at random among this many free units, to stop colliding. */
const RETRY_CANDIDATE_COUNT = 30;

type FreeUnit = { group: Loaded<GroupDocument>; unit: Loaded<UnitDocument> };

async function pickFreeUnit(
  group: Loaded<GroupDocument>,
  candidateCount: number,
): Promise<FreeUnit | null> {
  const units = await readQuery(queryFreeUnits(group.id).limit(candidateCount));
  const unit = units[randomInt(Math.max(units.length, 1))];
  return unit ? { group, unit } : null;
}

/** Automatic rounds fill oldest first; otherwise `origin`, the caller's round, comes first. */
async function findFreeUnit(
  origin: Loaded<GroupDocument>,
  candidateCount: number,
): Promise<FreeUnit | null> {
  const { seriesId, autoStartNextRound } = origin.data;
  let free = autoStartNextRound ? null : await pickFreeUnit(origin, candidateCount);
  // Others can fill the open round between the two reads.
  while (!free) {
    const openRound = await findOpenRound(seriesId);
    if (!openRound) return null;
    free = await pickFreeUnit(openRound, candidateCount);
  }
  return free;
}

/** Takes the first free unit of the series, and joins its round if necessary. */
export const takeNextFreeUnit = createCallable(
  takeNextFreeUnitSchema,
  ({ groupId, operationId }, caller) =>
    commitAndNotify<ChangedUnits>(async (batch, notify, attempt) => {
      const { userId } = caller;
      const origin = await readMembership(groupId, userId);
      const { seriesId } = origin.group.data;
      const candidateCount = attempt > 1 ? RETRY_CANDIDATE_COUNT : 1;
      const free = origin.member && (await findFreeUnit(origin.group, candidateCount));
      const [member] =
        free && free.group.id !== groupId
          ? await readDocuments(collections.members(free.group.id).doc(userId))
          : [origin.member];

      // Read after `member`: a concurrent call with this id shows here or fails its precondition.
      const openUnits = await readOpenUnits(seriesId, userId);
      const earlierResult = openUnits.find(unit => unit.recentOperationIds.includes(operationId));
      if (earlierResult) return { units: [toUnit(earlierResult)] };
      if (!origin.member) throw new AppError('notMember');
      if (!free) throw new AppError('noFreeUnit');

      const { group, unit } = free;
      await assertBelowOpenUnitLimit(group.data, userId, 1);
      const takenUnit = {
        ...createTakenUnit(group.id, unit.data, caller),
        recentOperationIds: [operationId],
      };
      const units = stageUnitChanges(batch, group, [{ unit, parts: [takenUnit] }]);
      if (member) {
        stageHeldUnitIds(batch, member, units);
      } else {
        const newMember = { ...createMember(group.id, caller, 'member'), heldUnitIds: [unit.id] };
        await stageJoin(batch, group, newMember);
        stageLeaveFullRound(batch, { origin: origin.group, target: group, member: origin.member });
      }
      notifyOfUnits(notify, group.data.creatorId, {
        type: 'unitTaken',
        group,
        actor: caller,
        units,
      });
      return { units };
    }, HIGH_CONTENTION),
);
