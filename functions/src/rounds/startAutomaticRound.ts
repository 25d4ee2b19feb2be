import type { CalendarDate } from '../../../src/features/dates/calendarDate';
import { advanceDueDate } from '../../../src/features/groups/rounds';
import { commitWithRetry } from '../database/commitWithRetry';
import type { GroupDocument } from '../database/documents';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { inboxPush } from '../push/inboxPush';
import { getGroupParameters } from '../push/notificationParameters';
import { sendOrLogFailure } from '../push/pushService';
import { readLatestRound, readOpenRound } from './readRounds';
import { stageNextRound } from './stageNextRound';

export function isAwaitingNextRound(group: GroupDocument): boolean {
  return group.autoStartNextRound && group.freeUnitCount === 0;
}

function toUtcDate(date: Date): CalendarDate {
  return date.toISOString().slice(0, 10);
}

/** Rounds that fill up before the due date share it, such as all hatims for one night. */
function getDueDate({ dueDate, createdAt }: GroupDocument): CalendarDate | null {
  const today = toUtcDate(new Date());
  if (dueDate === null || dueDate >= today) return dueDate;
  return advanceDueDate({ startDate: toUtcDate(createdAt.toDate()), dueDate }, today);
}

/** Starts a round with only the creator if the series asks for it and has no free unit left. */
export async function startAutomaticRound(seriesId: string): Promise<void> {
  const round = await commitWithRetry(async batch => {
    const [series] = await readDocuments(collections.series().doc(seriesId));
    const [source, openRound] = await Promise.all([
      readLatestRound(seriesId),
      readOpenRound(seriesId),
    ]);
    if (!series || !source || openRound || !isAwaitingNextRound(source.data)) return null;
    const [creator] = await readDocuments(
      collections.members(source.id).doc(source.data.creatorId),
    );
    if (!creator) return null;

    // This write changes no value. It fails if the creator has left since the read.
    batch.update(creator.ref, { role: 'creator' }, creator.precondition);
    return stageNextRound(batch, {
      series,
      source,
      isSourceGuarded: false,
      dueDate: getDueDate(source.data),
      members: [creator.data],
    });
  });

  if (!round) return;
  await sendOrLogFailure(inboxPush, round.data.creatorId, {
    type: 'roundStarted',
    ...getGroupParameters(round),
  });
}
