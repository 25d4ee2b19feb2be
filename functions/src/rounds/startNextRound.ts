import { startNextRoundSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { HIGH_CONTENTION } from '../database/commitWithRetry';
import { readQuery } from '../database/readDocuments';
import { collections } from '../database/references';
import { assertDueDateNotPast } from '../dates/serverDates';
import { assertBelowActiveGroupLimit, NEW_GROUP_LIMIT } from '../groups/groupLimits';
import { readGroupAsCreator } from '../groups/readMembership';
import { checkRateLimit } from '../limits/rateLimit';
import { getGroupParameters } from '../push/notificationParameters';
import { commitAndNotify } from '../push/outbox';
import { readLatestRound, readSeries } from './readRounds';
import { stageNextRound } from './stageNextRound';

/** Starts a round with the members of `groupId`. If a later round exists, returns the latest. */
export const startNextRound = createCallable(startNextRoundSchema, async (input, caller) => {
  const { groupId, dueDate = null, rotatesUnits } = input;
  const { seriesId } = (await readGroupAsCreator(groupId, caller.userId)).data;
  assertDueDateNotPast(dueDate);

  return commitAndNotify(async (batch, notify) => {
    const series = await readSeries(seriesId);
    const latestRound = await readLatestRound(seriesId);
    if (latestRound && latestRound.id !== groupId) return { groupId: latestRound.id };

    const source = await readGroupAsCreator(groupId, caller.userId);
    const [members, units, stageNewGroupEvent] = await Promise.all([
      readQuery(collections.members(groupId)),
      rotatesUnits ? readQuery(collections.units(groupId).orderBy('startPage')) : undefined,
      checkRateLimit(NEW_GROUP_LIMIT, caller.userId),
      assertBelowActiveGroupLimit(caller.userId),
    ]);
    stageNewGroupEvent(batch);
    const round = stageNextRound(batch, {
      series,
      source,
      isSourceGuarded: true,
      dueDate,
      members: members.map(member => member.data),
      unitsToRotate: units?.map(unit => unit.data),
    });
    const recipientIds = members.map(member => member.id).filter(id => id !== caller.userId);
    notify(recipientIds, { type: 'roundStarted', ...getGroupParameters(round) });
    return { groupId: round.id };
  }, HIGH_CONTENTION);
});
