import {
  collection,
  collectionGroup,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { collections, firestore } from '../../../dev/testing/admin';
import { setUpRulesEnvironment, SIGNED_IN } from './rulesEnvironment';

const MEMBERS = ['member', 'owner', 'creator'];

const rules = setUpRulesEnvironment();
const { listReaders, listQueryRoles, listSetters, listUpdaters, listDeleters } = rules;

/** Returns the roles that may overwrite, change or delete `path`, or create a sibling. */
async function listWriters(path, changes) {
  return [
    ...(await listSetters(path, changes)),
    ...(await listSetters(`${path}-new`, changes)),
    ...(await listUpdaters(path, changes)),
    ...(await listDeleters(path)),
  ];
}

describe.each([
  ['private', MEMBERS],
  ['public', SIGNED_IN],
])('a %s group', (name, groupReaders) => {
  const getPath = (suffix = '') => `groups/${rules.groups[name].groupId}${suffix}`;

  test(`is read by ${groupReaders}`, async () => {
    expect(await listReaders(getPath())).toEqual(groupReaders);
  });

  test('shows a member document and a unit to members only', async () => {
    expect(await listReaders(getPath(`/members/${rules.userIds.owner}`))).toEqual(MEMBERS);
    expect(await listReaders(getPath('/units/1'))).toEqual(MEMBERS);
  });

  test('lists its members to members only', async () => {
    const roles = await listQueryRoles(client =>
      query(collection(client, getPath('/members')), orderBy('joinedAt'), limit(50)),
    );
    expect(roles).toEqual(MEMBERS);
  });

  test('lists its units to members only', async () => {
    expect(await listQueryRoles(client => collection(client, getPath('/units')))).toEqual(MEMBERS);
  });

  test('shows its series to members only', async () => {
    expect(await listReaders(`series/${rules.groups[name].seriesId}`)).toEqual(MEMBERS);
  });

  test('nobody writes a counter or the status', async () => {
    expect(await listWriters(getPath(), { pagesRead: 604, status: 'completed' })).toEqual([]);
  });

  test('nobody writes a membership or a role for themselves', async () => {
    const roles = await rules.listAllowedRoles((client, userId) =>
      setDoc(doc(client, getPath(`/members/${userId}`)), { userId, role: 'creator' }),
    );
    expect(roles).toEqual([]);
  });

  test('nobody writes or removes another member', async () => {
    const path = getPath(`/members/${rules.userIds.owner}`);
    expect(await listWriters(path, { role: 'creator' })).toEqual([]);
  });

  test('nobody writes progress, their own or another’s', async () => {
    expect(await listWriters(getPath('/units/1'), { pagesRead: 21 })).toEqual([]);
  });

  test('nobody writes the series', async () => {
    expect(await listWriters(`series/${rules.groups[name].seriesId}`, { inviteCode: 'A' })).toEqual(
      [],
    );
  });
});

describe('queries across groups', () => {
  const queryMemberships = (client, userId) =>
    query(collectionGroup(client, 'members'), where('userId', '==', userId));
  const queryOpenUnits = (client, userId) =>
    query(
      collectionGroup(client, 'units'),
      where('holderId', '==', userId),
      where('status', '==', 'taken'),
    );

  test.each([
    ['memberships', queryMemberships],
    ['open units', queryOpenUnits],
  ])('users list their own %s and nobody else’s', async (_, createQuery) => {
    expect(await listQueryRoles(createQuery)).toEqual(SIGNED_IN);
    const roles = await listQueryRoles(client => createQuery(client, rules.userIds.owner));
    expect(roles).toEqual(['owner']);
  });

  test.each(['groups', 'members', 'units', 'series'])('nobody lists all %s', async name => {
    expect(await listQueryRoles(client => collectionGroup(client, name))).toEqual([]);
  });

  test('signed-in users list public groups', async () => {
    const roles = await listQueryRoles(client =>
      query(collection(client, 'groups'), where('visibility', '==', 'public'), limit(1)),
    );
    expect(roles).toEqual(SIGNED_IN);
  });

  test('nobody lists their own finished units across groups', async () => {
    const roles = await listQueryRoles((client, userId) =>
      query(collectionGroup(client, 'units'), where('holderId', '==', userId)),
    );
    expect(roles).toEqual([]);
  });

  test('nobody finds a private group by querying its invite code', async () => {
    const roles = await listQueryRoles(client =>
      query(
        collection(client, 'groups'),
        where('inviteCode', '==', rules.groups.private.inviteCode),
      ),
    );
    expect(roles).toEqual([]);
  });
});

test.each([
  'inviteCodes/rules-test',
  'emailCodes/{owner}',
  'rateLimits/newGroup_{owner}',
  'series/{series}/bans/{owner}',
  'reports/{owner}',
  'outbox/{owner}',
  'users/{owner}/joinedSeries/another-series',
])('%s is closed to every client', async template => {
  const { owner } = rules.userIds;
  const path = template
    .replace('{owner}', owner)
    .replace('{series}', rules.groups.private.seriesId);
  await firestore.doc(path).set({ userId: owner });
  expect(await listReaders(path)).toEqual([]);
  expect(await listWriters(path, { userId: owner })).toEqual([]);
  await firestore.doc(path).delete();
});

test('a former member reads neither the group nor its series', async () => {
  const { groupId, seriesId } = rules.groups.private;
  const memberRef = collections.members(groupId).doc(rules.userIds.member);
  const member = (await memberRef.get()).data();
  await memberRef.delete();
  expect(await listReaders(`groups/${groupId}`)).toEqual(['owner', 'creator']);
  expect(await listReaders(`series/${seriesId}`)).toEqual(['owner', 'creator']);
  await memberRef.set(member);
});
