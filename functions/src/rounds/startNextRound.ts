import { startNextRoundSchema } from '../../../src/features/groups/groupRequests';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry, HIGH_CONTENTION } from '../database/commitWithRetry';
import { readQuery } from '../database/readDocuments';
import { collections } from '../database/references';
import { runInChunks } from '../database/runInChunks';
import { assertDueDateNotPast } from '../groups/dueDate';
import { assertBelowActiveGroupLimit, NEW_GROUP_LIMIT } from '../groups/groupLimits';
import { readGroupAsCreator } from '../groups/readMembership';
import { checkRateLimit } from '../limits/rateLimit';
import { inboxPush } from '../push/inboxPush';
import { getGroupParameters } from '../push/notificationParameters';
import { sendOrLogFailure } from '../push/pushService';
import { readLatestRound, readSeries } from './readRounds';
import { stageNextRound } from './stageNextRound';

/** Starts a round with the members of `groupId`. If a later round exists, returns the latest. */
export const startNextRound = createCallable(startNextRoundSchema, async (input, caller) => {
  const { groupId, dueDate = null, rotatesUnits } = input;
  const { seriesId } = (await readGroupAsCreator(groupId, caller.userId)).data;
  assertDueDateNotPast(dueDate);

  const { round, newMembers } = await commitWithRetry(async batch => {
    const series = await readSeries(seriesId);
    const latestRound = await readLatestRound(seriesId);
    if (latestRound && latestRound.id !== groupId) return { round: latestRound, newMembers: [] };

    const source = await readGroupAsCreator(groupId, caller.userId);
    const [members, units, stageNewGroupEvent] = await Promise.all([
      readQuery(collections.members(groupId)),
      rotatesUnits ? readQuery(collections.units(groupId).orderBy('startPage')) : undefined,
      checkRateLimit(NEW_GROUP_LIMIT, caller.userId),
      assertBelowActiveGroupLimit(caller.userId),
    ]);
    stageNewGroupEvent(batch);
    return {
      newMembers: members.filter(member => member.id !== caller.userId),
      round: stageNextRound(batch, {
        series,
        source,
        isSourceGuarded: true,
        dueDate,
        members: members.map(member => member.data),
        unitsToRotate: units?.map(unit => unit.data),
      }),
    };
  }, HIGH_CONTENTION);

  await runInChunks(newMembers, member =>
    sendOrLogFailure(inboxPush, member.id, { type: 'roundStarted', ...getGroupParameters(round) }),
  );
  return { groupId: round.id };
});
