import { logger } from 'firebase-functions';
import { collections } from '../../../dev/testing/admin';
import { callFunction } from '../../../dev/testing/callFunction';
import { createReaders, createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import { readGroup } from '../../../dev/testing/readState';
import { callInProcess } from '../../../dev/testing/callInProcess';

let creator, members, stranger, group;

const logWarning = jest.spyOn(logger, 'warn').mockImplementation();

beforeEach(async () => {
  logWarning.mockClear();
  [creator, stranger, ...members] = await createTestUsers(5);
  group = await createTestGroup({ creator, members, visibility: 'public' });
});

function sendReport(user, input = {}) {
  return callInProcess(user, 'createReport', {
    groupId: group.groupId,
    reason: 'spam',
    ...input,
  });
}

const readReports = async () =>
  (await collections.reports().where('seriesId', '==', group.seriesId).get()).docs;
const readIsUnderReview = async () => (await readGroup(group.groupId)).isUnderReview;

test('a stranger reports a public group', async () => {
  await stranger.call('createReport', { groupId: group.groupId, reason: 'offensive' });
  expect((await readReports()).map(report => report.data())).toMatchObject([
    { reporterId: stranger.userId, reportedUserId: null, reason: 'offensive' },
  ]);
});

test('a report logs the warning that alerts the publisher', async () => {
  await sendReport(stranger);
  expect(logWarning).toHaveBeenCalledWith('A report awaits review.', {
    groupId: group.groupId,
    reason: 'spam',
  });
});

test('three concurrent reports put the group under review', async () => {
  await Promise.all(members.map(member => sendReport(member)));
  expect(await readIsUnderReview()).toBe(true);
});

test('a repeated report counts once', async () => {
  for (const user of [stranger, stranger, members[0]]) await sendReport(user);
  expect(await readIsUnderReview()).toBe(false);
});

test('reports of a member do not count against the group', async () => {
  await Promise.all(members.map(member => sendReport(member, { userId: creator.userId })));
  await sendReport(stranger);
  expect(await readIsUnderReview()).toBe(false);
});

test('reviewed reports do not hide the group again', async () => {
  await Promise.all(members.map(member => sendReport(member)));
  await Promise.all((await readReports()).map(({ ref }) => ref.update({ isReviewed: true })));
  await collections.groups().doc(group.groupId).update({ isUnderReview: false });
  await Promise.all([...members, stranger].map(user => sendReport(user)));
  expect(await readIsUnderReview()).toBe(false);
});

test('a private group does not exist for a stranger', async () => {
  group = await createTestGroup({ creator });
  await expect(sendReport(stranger)).rejects.toMatchObject({
    reason: 'groupNotFound',
  });
});

test.each([
  [
    'a stranger who reports a member',
    () => sendReport(stranger, { userId: creator.userId }),
    'notMember',
  ],
  [
    'a report of a stranger',
    () => sendReport(creator, { userId: stranger.userId }),
    'targetNotMember',
  ],
  ['a report of oneself', () => sendReport(creator, { userId: creator.userId }), 'invalidInput'],
  ['an unknown reason', () => sendReport(creator, { reason: 'x'.repeat(100_000) }), 'invalidInput'],
])('%s is refused, and nothing is stored', async (_, send, reason) => {
  await expect(send()).rejects.toMatchObject({ reason });
  expect(await readReports()).toEqual([]);
});

test('a signed-out caller is refused', async () => {
  await expect(
    callFunction('createReport', { groupId: group.groupId, reason: 'spam' }),
  ).rejects.toMatchObject({ reason: 'signedOut' });
});

test('the eleventh report in ten minutes is refused', async () => {
  const readers = createReaders(10);
  group = await createTestGroup({ creator, members: readers });
  for (const { userId } of readers) await sendReport(creator, { userId });
  await expect(sendReport(creator)).rejects.toMatchObject({ reason: 'rateLimited' });
});
