import { getFirestore } from 'firebase-admin/firestore';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { getSeriesId } from '../groups/groupDocuments';
import { queryRounds } from '../rounds/readRounds';
import { stageMemberDeletion } from './stageMemberDeletion';

const PAGE_SIZE = 400;

/** Maps each of `userIds` to the latest round of the series that they are in, if there is one. */
async function findLatestRoundIds(
  seriesId: string,
  userIds: string[],
): Promise<Map<string, string>> {
  const rounds = await queryRounds(seriesId).orderBy('roundNumber', 'desc').select().get();
  const roundIdsByUser = new Map<string, string>();
  for (const round of rounds.docs) {
    const remainingIds = userIds.filter(userId => !roundIdsByUser.has(userId));
    if (remainingIds.length === 0) break;
    const members = await readDocuments(
      ...remainingIds.map(id => collections.members(round.id).doc(id)),
    );
    for (const member of members) {
      if (member) roundIdsByUser.set(member.id, round.id);
    }
  }
  return roundIdsByUser;
}

/** Deletes the members of the deleted group `groupId`, a page at a time. */
export async function purgeMembers(groupId: string): Promise<void> {
  const { docs } = await collections.members(groupId).select().limit(PAGE_SIZE).get();
  if (docs.length === 0) return;
  const userIds = docs.map(({ id }) => id);
  const roundIdsByUser = await findLatestRoundIds(getSeriesId(groupId), userIds);
  const batch = getFirestore().batch();
  for (const userId of userIds) {
    stageMemberDeletion(batch, { groupId, userId, otherRoundId: roundIdsByUser.get(userId) });
  }
  await batch.commit();
  if (docs.length === PAGE_SIZE) await purgeMembers(groupId);
}
