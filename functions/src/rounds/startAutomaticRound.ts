import type { CalendarDate } from '../../../src/features/dates/calendarDate';
import { suggestNextDueDate, type RoundSchedule } from '../../../src/features/groups/rounds';
import type { GroupDocument } from '../database/documents';
import { readDocuments, readQuery } from '../database/readDocuments';
import { collections } from '../database/references';
import { toUtcDate } from '../dates/serverDates';
import { getGroupParameters } from '../push/notificationParameters';
import { commitAndNotify } from '../push/outbox';
import { queryRounds, readLatestRound, readOpenRound } from './readRounds';
import { stageNextRound } from './stageNextRound';

export function isAwaitingNextRound(group: GroupDocument): boolean {
  return group.autoStartNextRound && group.freeUnitCount === 0;
}

function toSchedule(round: GroupDocument): RoundSchedule {
  return { ...round, createdAt: round.createdAt.toMillis() };
}

/** Rounds that fill up before the due date share it, such as all hatims for one night. */
async function readNextDueDate(source: GroupDocument): Promise<CalendarDate | null> {
  const today = toUtcDate(Date.now());
  if (source.dueDate === null || source.dueDate >= today) return source.dueDate;
  const rounds = await readQuery(queryRounds(source.seriesId));
  const schedules = rounds.map(round => toSchedule(round.data));
  return suggestNextDueDate(toSchedule(source), schedules, today);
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
      dueDate: await readNextDueDate(source.data),
      members: [creator.data],
    });
    notify([creator.id], { type: 'roundStarted', ...getGroupParameters(round) });
  });
}
