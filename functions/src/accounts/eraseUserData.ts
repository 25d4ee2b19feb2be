import { FieldValue, getFirestore, type Query } from 'firebase-admin/firestore';
import { deleteMatching } from '../database/deleteMatching';
import { readQuery } from '../database/readDocuments';
import {
  collections,
  queryBans,
  queryHeldUnits,
  queryMemberships,
  queryNotifications,
} from '../database/references';
import { runInChunks } from '../database/runInChunks';
import { purgeGroup } from '../groups/purgeGroup';
import { endMembership } from '../members/endMembership';
import { removeFromBlockLists } from '../moderation/removeFromBlockLists';
import { updateUserReferences } from './updateUserReferences';

/** Repeats, because a round that starts meanwhile copies the membership. */
async function leaveAllGroups(userId: string): Promise<void> {
  const memberships = await readQuery(queryMemberships(userId));
  if (memberships.length === 0) return;
  await runInChunks(memberships, async ({ data: { groupId } }) => {
    const { isGroupDeleted } = await endMembership(groupId, userId, { isLeavingAllRounds: true });
    if (isGroupDeleted) await purgeGroup(groupId);
  });
  await leaveAllGroups(userId);
}

async function anonymizeFinishedUnits(userId: string): Promise<void> {
  await updateUserReferences({ query: queryHeldUnits(userId), idField: 'holderId' }, userId, {
    holderId: null,
    holderName: null,
    guestName: null,
    revision: FieldValue.increment(1),
  });
  const query = collections.groups().where('lastFinisherId', '==', userId);
  await updateUserReferences({ query, idField: 'lastFinisherId' }, userId, {
    lastFinisherId: null,
  });
}

async function listDeletionQueries(userId: string): Promise<Query[]> {
  return [
    ...(await collections.users().doc(userId).listCollections()),
    queryNotifications('actorId', userId),
    queryBans(userId),
    collections.readingLogs().where('userId', '==', userId),
    collections.rateLimits().where('subjectId', '==', userId),
    collections.reports().where('reporterId', '==', userId),
    collections.reports().where('reportedUserId', '==', userId),
    getFirestore().collection('feedback').where('userId', '==', userId),
  ];
}

/** Removes the user from every document except the profile. Each step is idempotent. */
export async function eraseUserData(userId: string): Promise<void> {
  await leaveAllGroups(userId);
  await anonymizeFinishedUnits(userId);
  await removeFromBlockLists(userId);
  await Promise.all((await listDeletionQueries(userId)).map(deleteMatching));
}
