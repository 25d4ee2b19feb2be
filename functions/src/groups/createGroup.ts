import { createHash, randomUUID } from 'node:crypto';
import {
  createGroupSchema,
  DEFAULT_GROUP_SETTINGS,
  type CreatedGroup,
} from '../../../src/features/groups/groupRequests';
import { planUnits } from '../../../src/features/groups/planUnits';
import { stageActiveProfile } from '../accounts/stageActiveProfile';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { assertDueDateNotPast } from '../dates/serverDates';
import { checkRateLimit } from '../limits/rateLimit';
import { createFreeUnit } from '../units/unitDocuments';
import {
  createMember,
  createRound,
  getRoundId,
  stageSeries,
  type RoundSettings,
} from './groupDocuments';
import { assertBelowActiveGroupLimit, NEW_GROUP_LIMIT } from './groupLimits';
import { generateInviteCode } from './inviteCodes';

/** A repeated operation derives the same id, and so finds the series that it created. */
function deriveSeriesId(userId: string, operationId: string): string {
  return createHash('sha256').update(`${userId}/${operationId}`).digest('hex').slice(0, 24);
}

export const createGroup = createCallable(createGroupSchema, (input, caller) => {
  const { operationId = randomUUID(), ...chosenSettings } = input;
  const seriesId = deriveSeriesId(caller.userId, operationId);
  const groupId = getRoundId(seriesId, 1);

  return commitWithRetry<CreatedGroup>(async batch => {
    const [series] = await readDocuments(collections.series().doc(seriesId));
    if (series) return { groupId, inviteCode: series.data.inviteCode };

    const settings: RoundSettings = {
      ...DEFAULT_GROUP_SETTINGS,
      ...chosenSettings,
      splitMode: input.type === 'jawshan' ? 'juz' : input.splitMode,
      seriesId,
      roundNumber: 1,
      inviteCode: generateInviteCode(),
      creatorId: caller.userId,
      creatorName: caller.displayName,
    };
    assertDueDateNotPast(settings.dueDate);
    const [stageNewGroupEvent] = await Promise.all([
      checkRateLimit(NEW_GROUP_LIMIT, caller.userId),
      assertBelowActiveGroupLimit(caller.userId),
      stageActiveProfile(batch, caller.userId),
    ]);

    const units = planUnits(settings).map(range => createFreeUnit(groupId, range));
    stageSeries(batch, createRound(settings, [createMember(groupId, caller, 'creator')], units));
    stageNewGroupEvent(batch);
    return { groupId, inviteCode: settings.inviteCode };
  });
});
