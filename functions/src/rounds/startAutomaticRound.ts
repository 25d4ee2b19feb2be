import type { CalendarDate } from '../../../src/features/dates/calendarDate';
import { advanceDueDate } from '../../../src/features/groups/rounds';
import type { GroupDocument } from '../database/documents';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { toUtcDate } from '../dates/serverDates';
import { getGroupParameters } from '../push/notificationParameters';
import { commitAndNotify } from '../push/outbox';
import { readLatestRound, readOpenRound } from './readRounds';
import { stageNextRound } from './stageNextRound';

export function isAwaitingNextRound(group: GroupDocument): boolean {
  return group.autoStartNextRound && group.freeUnitCount === 0;
}

/** Rounds that fill up before the due date share it, such as all hatims for one night. */
function getDueDate({ dueDate, createdAt }: GroupDocument): CalendarDate | null {
  const today = toUtcDate(Date.now());
  if (dueDate === null || dueDate >= today) return dueDate;
  return advanceDueDate({ startDate: toUtcDate(createdAt.toMillis()), dueDate }, today);
}

/** Starts a round with only the creator if the series asks for it and has no free unit left. */
export function startAutomaticRound(seriesId: string): Promise<void> {
  return commitAndNotify(async (batch, notify) => {
    const [series] = await readDocuments(collections.series().doc(seriesId));
    const [source, openRound] = await Promise.all([
      readLatestRound(seriesId),
      readOpenRound(seriesId),
    ]);
    if (!series || !source || openRound || !isAwaitingNextRound(source.data)) return;
    const [creator] = await readDocuments(
      collections.members(source.id).doc(source.data.creatorId),
    );
    if (!creator) return;

    // This write changes no value. It fails if the creator has left since the read.
    batch.update(creator.ref, { role: 'creator' }, creator.precondition);
    const round = stageNextRound(batch, {
      series,
      source,
      isSourceGuarded: false,
      dueDate: getDueDate(source.data),
      members: [creator.data],
    });
    notify([creator.id], { type: 'roundStarted', ...getGroupParameters(round) });
  });
}
