import { collections } from '../../../dev/testing/admin';
import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { createReaders, createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUser, createTestUsers } from '../../../dev/testing/createTestUser';
import { readGroup, readMembers } from '../../../dev/testing/readState';
import { callInProcess } from '../../../dev/testing/callInProcess';

let creator, guest, group;

beforeEach(async () => {
  creator = await createTestUser({ displayName: 'Ayşe' });
  guest = await createTestUser({ displayName: 'Elif' });
  group = await createTestGroup({ creator });
});

test('the preview describes the group without its code or any user id', async () => {
  const preview = await guest.call('getGroupPreview', { inviteCode: group.inviteCode });
  expect(preview).toMatchObject({ id: group.groupId, creatorName: 'Ayşe', isMember: false });
  expect(JSON.stringify(preview)).not.toMatch(new RegExp(`${creator.userId}|${group.inviteCode}`));
});

test('the preview tells a member that they have joined', async () => {
  const preview = await creator.call('getGroupPreview', { inviteCode: group.inviteCode });
  expect(preview.isMember).toBe(true);
});

test.each([
  ['as issued', code => code],
  [
    'typed in lower case with a space',
    code => `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase(),
  ],
  ['inside a chat message', code => `Selam! Join us: https://halqa.example/join/${code} by Friday`],
])('joins with the code %s', async (_, format) => {
  const result = await guest.call('joinGroup', { inviteCode: format(group.inviteCode) });
  expect(result).toEqual({ groupId: group.groupId });
  expect((await readMembers(group.groupId))[1]).toMatchObject({
    userId: guest.userId,
    displayName: 'Elif',
    role: 'member',
  });
});

test('joining again changes neither the count nor the role', async () => {
  await creator.call('joinGroup', { inviteCode: group.inviteCode });
  expect(await readMembers(group.groupId)).toMatchObject([{ role: 'creator' }]);
  await assertGroupInvariants(group.groupId);
});

test('ten users who each tap twice at once are counted once each', async () => {
  const users = await createTestUsers(10);
  await Promise.all(
    [...users, ...users].map(({ userId }) =>
      callInProcess({ userId }, 'joinGroup', { inviteCode: group.inviteCode }),
    ),
  );
  expect((await readGroup(group.groupId)).memberCount).toBe(11);
});

test('a public group is joined by its id', async () => {
  const { groupId } = await createTestGroup({ creator, visibility: 'public' });
  await expect(guest.call('joinGroup', { groupId })).resolves.toEqual({ groupId });
});

test('a private group is not found by its id', async () => {
  await expect(guest.call('joinGroup', { groupId: group.groupId })).rejects.toMatchObject({
    reason: 'groupNotFound',
  });
});

test('a completed group takes no new member', async () => {
  const { inviteCode } = await createTestGroup({ creator, closingHolder: creator });
  await expect(guest.call('joinGroup', { inviteCode })).rejects.toMatchObject({
    reason: 'groupCompleted',
  });
});

test.each(['getGroupPreview', 'joinGroup'])('%s refuses a banned user', async name => {
  await collections.bans(group.seriesId).doc(guest.userId).set({ userId: guest.userId });
  await expect(guest.call(name, { inviteCode: group.inviteCode })).rejects.toMatchObject({
    reason: 'banned',
  });
});

test.each(['getGroupPreview', 'joinGroup'])('%s names a malformed code', async name => {
  await expect(guest.call(name, { inviteCode: 'AB1' })).rejects.toMatchObject({
    reason: 'inviteCodeFormat',
  });
});

test('after 30 wrong codes in previews and joins, even the right code is refused', async () => {
  for (let attempt = 0; attempt < 30; attempt++) {
    const name = attempt % 2 === 0 ? 'getGroupPreview' : 'joinGroup';
    await expect(guest.call(name, { inviteCode: 'AAAAAAAA' })).rejects.toMatchObject({
      reason: 'inviteCodeNotFound',
    });
  }
  await expect(guest.call('joinGroup', { inviteCode: group.inviteCode })).rejects.toMatchObject({
    reason: 'inviteCodeLimit',
  });
});

test('of five users who join at once as the 2,000th member, one succeeds', async () => {
  const { groupId, inviteCode } = await createTestGroup({ creator, members: createReaders(1998) });
  const users = await createTestUsers(5);
  const results = await Promise.allSettled(
    users.map(({ userId }) => callInProcess({ userId }, 'joinGroup', { inviteCode })),
  );
  const reasons = results.flatMap(result => result.reason?.reason ?? []);
  expect(reasons).toEqual(Array(4).fill('groupFull'));
  expect((await readGroup(groupId)).memberCount).toBe(2000);
});
