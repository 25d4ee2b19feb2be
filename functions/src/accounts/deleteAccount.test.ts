import { randomUUID } from 'node:crypto';
import { auth, collections, firestore } from '../../../dev/testing/admin';
import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { callInProcess as call } from '../../../dev/testing/callInProcess';
import { ALL_PAGES, createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUser, createTestUsers } from '../../../dev/testing/createTestUser';
import { findDocumentsContaining } from '../../../dev/testing/findDocuments';
import { readGroup, readUnits } from '../../../dev/testing/readState';
import { getAddressId } from '../emailCode/emailCodeDocument';

let user, friend, created, joined, completed;

/** Makes `user` appear in every kind of document that can name a user. */
async function createAccountHistory() {
  const { userId } = user;
  const getHolding = ({ index }) =>
    index <= 2 ? { holder: user, pagesRead: index === 1 ? ALL_PAGES : 5 } : null;
  created = await createTestGroup({ creator: user, members: [friend], getHolding });
  completed = await createTestGroup({ creator: friend, closingHolder: user });
  joined = await createTestGroup({ creator: friend, members: [user] });
  const banned = await createTestGroup({ creator: friend, getHolding });
  const unit = { groupId: joined.groupId, unitId: '1' };

  await call(user, 'createGroup', {
    title: 'Alone',
    type: 'quran',
    visibility: 'private',
    splitMode: 'juz',
  });
  await call(user, 'takeUnit', unit);
  await call(user, 'logPages', {
    ...unit,
    operationId: 'log',
    localDate: '2027-01-10',
    pagesRead: 21,
  });
  await call(friend, 'remindMember', { groupId: joined.groupId, userId });
  await call(friend, 'removeMember', { groupId: banned.groupId, userId, keepFinishedUnits: true });
  await firestore.collection('feedback').add({ userId, text: 'Thank you' });
  await firestore.doc(`users/${userId}/preferences/position`).set({ page: 1 });
  await collections.reports().add({ reporterId: userId });
  await collections.reports().add({ reportedUserId: userId });
  await collections.emailCodes().doc(getAddressId(user.email)).set({ attemptCount: 0 });
  await collections.rateLimits().add({ subjectId: getAddressId(user.email) });
}

async function expectAccountErased() {
  const { userId, displayName, email } = user;
  expect(await findDocumentsContaining(userId, displayName, email, getAddressId(email))).toEqual(
    [],
  );
  expect((await auth.getUsers([{ uid: userId }])).users).toEqual([]);
  for (const { groupId } of [created, joined, completed]) await assertGroupInvariants(groupId);
}

beforeEach(async () => {
  user = await createTestUser({ displayName: randomUUID() });
  [friend] = await createTestUsers(1);
  await createAccountHistory();
});

test('no document holds the id, name or address afterwards', async () => {
  await user.call('deleteAccount', {});
  await expectAccountErased();
});

test('a repeated call with the remaining token succeeds', async () => {
  await user.call('deleteAccount', {});
  await expect(user.call('deleteAccount', {})).resolves.toBeNull();
});

test('the group passes to the oldest member and keeps finished juz without a name', async () => {
  await call(user, 'deleteAccount', {});
  expect((await readGroup(created.groupId)).creatorId).toBe(friend.userId);
  expect((await readUnits(created.groupId)).slice(0, 2)).toMatchObject([
    { status: 'done', holderId: null, holderName: null },
    { status: 'free' },
  ]);
});
