import { collections } from '../../../dev/testing/admin';
import { callInProcess as call } from '../../../dev/testing/callInProcess';
import { createReaders, createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import { findDocumentsContaining } from '../../../dev/testing/findDocuments';
import { readAll, readGroup, readMembers } from '../../../dev/testing/readState';
import { waitUntil } from '../../../dev/testing/waitUntil';

let creator, member, removed, groupId, seriesId, inviteCode;

async function deleteAndWaitForPurge(id) {
  await call(creator, 'deleteGroup', { groupId: id });
  await waitUntil(async () => (await readMembers(id)).length === 0);
}

beforeEach(async () => {
  [creator, member, removed] = await createTestUsers(3);
  ({ groupId, seriesId, inviteCode } = await createTestGroup({
    creator,
    members: [member, removed],
  }));
});

test('deleting the only round leaves no document of the series', async () => {
  await call(member, 'takeUnit', { groupId, unitId: '1' });
  await call(creator, 'remindMember', { groupId, userId: member.userId });
  await call(creator, 'removeMember', { groupId, userId: removed.userId });
  await deleteAndWaitForPurge(groupId);
  expect(await findDocumentsContaining(seriesId, inviteCode)).toEqual([]);
});

test('members beyond the first page are purged too', async () => {
  const members = createReaders(401);
  await deleteAndWaitForPurge((await createTestGroup({ creator, members })).groupId);
  expect(await readAll(collections.joinedSeries(members[400].userId))).toEqual([]);
});

test('after deleting the latest round, the series continues with the previous one', async () => {
  const nextRound = await call(creator, 'startNextRound', { groupId });
  await deleteAndWaitForPurge(nextRound.groupId);
  expect((await readGroup(groupId)).isLatestRound).toBe(true);
  expect(await readAll(collections.joinedSeries(member.userId))).toEqual([{ groupId }]);
});

test('the id of a deleted round is not reused', async () => {
  const nextRound = await call(creator, 'startNextRound', { groupId });
  await deleteAndWaitForPurge(nextRound.groupId);
  expect(await call(creator, 'startNextRound', { groupId })).toEqual({ groupId: `${seriesId}_3` });
});
