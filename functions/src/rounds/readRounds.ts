import type { Query } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/errors/AppError';
import type { GroupDocument, SeriesDocument } from '../database/documents';
import { readDocuments, readQuery, type Loaded } from '../database/readDocuments';
import { collections, queryMemberships } from '../database/references';

export async function readSeries(seriesId: string): Promise<Loaded<SeriesDocument>> {
  const [series] = await readDocuments(collections.series().doc(seriesId));
  if (!series) throw new AppError('groupNotFound');
  return series;
}

export function queryRounds(seriesId: string): Query<GroupDocument> {
  return collections.groups().where('seriesId', '==', seriesId);
}

export async function readLatestRound(seriesId: string): Promise<Loaded<GroupDocument> | null> {
  const [round] = await readQuery(queryRounds(seriesId).orderBy('roundNumber', 'desc').limit(1));
  return round ?? null;
}

/** Returns the oldest round that has a free unit. */
export async function readOpenRound(seriesId: string): Promise<Loaded<GroupDocument> | null> {
  const rounds = await readQuery(queryRounds(seriesId).where('freeUnitCount', '>', 0));
  return rounds.sort((a, b) => a.data.roundNumber - b.data.roundNumber)[0] ?? null;
}

export async function listJoinedRoundIds(seriesId: string, userId: string): Promise<string[]> {
  // A round's id is the series' id, an underscore and digits, all of which sort before a tilde.
  const memberships = await readQuery(
    queryMemberships(userId)
      .where('groupId', '>', `${seriesId}_`)
      .where('groupId', '<', `${seriesId}_~`),
  );
  return memberships.map(({ data }) => data.groupId);
}
