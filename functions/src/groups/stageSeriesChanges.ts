import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import type { GroupDocument } from '../database/documents';
import { readQuery, type Loaded } from '../database/readDocuments';
import { collections } from '../database/references';
import { queryRounds, readSeries } from '../rounds/readRounds';
import { generateInviteCode } from './inviteCodes';

type SeriesChanges = {
  resetsInviteCode: boolean;
  getRoundChanges?: (round: Loaded<GroupDocument>) => Partial<GroupDocument>;
};

/** Changes all rounds under the series' precondition, so no round starts with stale settings. */
export async function stageSeriesChanges(
  batch: WriteBatch,
  seriesId: string,
  { resetsInviteCode, getRoundChanges }: SeriesChanges,
): Promise<void> {
  const series = await readSeries(seriesId);
  const inviteCode = resetsInviteCode ? generateInviteCode() : series.data.inviteCode;
  if (resetsInviteCode) {
    batch.delete(collections.inviteCodes().doc(series.data.inviteCode));
    batch.create(collections.inviteCodes().doc(inviteCode), { seriesId });
  }
  batch.update(series.ref, { inviteCode, updatedAt: Timestamp.now() }, series.precondition);
  for (const round of await readQuery(queryRounds(seriesId))) {
    batch.update(round.ref, { ...getRoundChanges?.(round), inviteCode });
  }
}
