import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import { auth, collections, firestore } from '../../../dev/testing/admin';
import { listUsers, type Scenario } from './scenario';

/** Fields that differ between two equal runs, besides every Timestamp. */
const RANDOM_FIELDS = ['inviteCode', 'messageIds'];

/** Matches the documents whose `field` starts with `prefix`. */
function filterByPrefix(query: Query, field: string | FieldPath, prefix: string): Query {
  return query.where(field, '>=', prefix).where(field, '<', `${prefix}~`);
}

function maskField(name: string, value: unknown): unknown {
  if (name === 'eventTimes') return (value as number[]).length;
  return RANDOM_FIELDS.includes(name) || value instanceof Timestamp ? 'masked' : value;
}

export async function listGroupIds({ seriesId }: Scenario): Promise<string[]> {
  const { docs } = await filterByPrefix(collections.groups(), 'creatorId', seriesId).get();
  return docs.map(({ id }) => id);
}

async function listQueries(scenario: Scenario): Promise<Query[]> {
  const { seriesId } = scenario;
  const groupIds = new Set([`${seriesId}_1`, `${seriesId}_2`, ...(await listGroupIds(scenario))]);
  return [
    filterByPrefix(collections.users(), FieldPath.documentId(), seriesId),
    filterByPrefix(collections.series(), FieldPath.documentId(), seriesId),
    filterByPrefix(collections.groups(), 'creatorId', seriesId),
    filterByPrefix(collections.inviteCodes(), 'seriesId', seriesId),
    filterByPrefix(collections.readingLogs(), 'userId', seriesId),
    filterByPrefix(collections.rateLimits(), 'subjectId', seriesId),
    filterByPrefix(collections.reports(), 'seriesId', seriesId),
    filterByPrefix(collections.outbox(), 'payload.groupId', seriesId),
    collections.bans(seriesId),
    ...[...groupIds].flatMap(groupId => [collections.members(groupId), collections.units(groupId)]),
    ...listUsers(scenario).flatMap(({ userId }) =>
      ['notifications', 'habits', 'joinedSeries'].map(name =>
        firestore.collection(`users/${userId}/${name}`),
      ),
    ),
  ];
}

/** Returns a sorted line for each document and Auth user of `scenario`, without ids and times. */
export async function readScenarioState(scenario: Scenario): Promise<string[]> {
  const snapshots = await Promise.all((await listQueries(scenario)).map(query => query.get()));
  const documentLines = snapshots
    .flatMap(snapshot => snapshot.docs)
    .map(document => {
      const fields = Object.entries(document.data())
        .map(([name, value]) => `${name}=${JSON.stringify(maskField(name, value))}`)
        .sort();
      return [document.ref.parent.path, ...fields].join(' ');
    });
  const accounts = await auth.getUsers(listUsers(scenario).map(({ userId }) => ({ uid: userId })));
  return [...documentLines, ...accounts.users.map(({ uid }) => `auth ${uid}`)]
    .map(line => line.replaceAll(scenario.seriesId, 'ID').replace(/[0-9a-f]{24}/g, 'NEW_ID'))
    .sort();
}
