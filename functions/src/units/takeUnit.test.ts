import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { createTestGroup, getJuzUnitId } from '../../../dev/testing/createTestGroup';
import { createTestUser, createTestUsers } from '../../../dev/testing/createTestUser';
import { readGroup, readMembers, readNotifications } from '../../../dev/testing/readState';
import { callInProcess } from '../../../dev/testing/callInProcess';

let creator, member, groupId;

const getJuz = juz => ({ groupId, unitId: getJuzUnitId(juz) });
const takeInProcess = (user, juz) => callInProcess(user, 'takeUnit', getJuz(juz));

beforeEach(async () => {
  [creator, member] = await createTestUsers(2);
  ({ groupId } = await createTestGroup({ creator, members: [member] }));
});

test('returns the taken unit with a higher revision', async () => {
  const { units } = await member.call('takeUnit', getJuz(5));
  expect(units).toMatchObject([
    {
      id: '82',
      index: 5,
      status: 'taken',
      holderId: member.userId,
      holderName: member.displayName,
      revision: 1,
      updatedAt: expect.any(Number),
    },
  ]);
  await assertGroupInvariants(groupId);
});

test('a retry by the holder succeeds, and the creator is notified once', async () => {
  const result = await member.call('takeUnit', getJuz(5));
  expect(await member.call('takeUnit', getJuz(5))).toEqual(result);
  expect(await readNotifications(creator.userId)).toMatchObject([
    { type: 'unitTaken', groupId, actorName: member.displayName, index: 5, endPage: 101 },
  ]);
});

test('the creator is not notified of their own take', async () => {
  await creator.call('takeUnit', getJuz(5));
  expect(await readNotifications(creator.userId)).toEqual([]);
});

test('a held unit is refused with already-exists', async () => {
  await creator.call('takeUnit', getJuz(7));
  await expect(member.call('takeUnit', getJuz(7))).rejects.toMatchObject({
    code: 'already-exists',
    reason: 'alreadyTaken',
  });
});

test('a stranger is refused', async () => {
  const stranger = await createTestUser();
  await expect(stranger.call('takeUnit', getJuz(1))).rejects.toMatchObject({ reason: 'notMember' });
});

test.each([
  ['unitNotFound', { unitId: '605' }],
  ['groupNotFound', { groupId: 'missing_1' }],
])('refuses with %s', async (reason, changes) => {
  await expect(member.call('takeUnit', { ...getJuz(1), ...changes })).rejects.toMatchObject({
    reason,
  });
});

test('one member who takes five juz at once holds all five', async () => {
  await Promise.all([1, 2, 3, 4, 5].map(juz => takeInProcess(member, juz)));
  expect((await readMembers(groupId))[1].heldUnitIds).toHaveLength(5);
  await assertGroupInvariants(groupId);
});

describe('30 members at once', () => {
  let members;

  beforeEach(async () => {
    members ??= await createTestUsers(30);
    ({ groupId } = await createTestGroup({ creator, members }));
  });

  test('each get their own juz', async () => {
    await Promise.all(members.map((user, index) => takeInProcess(user, index + 1)));
    expect((await readGroup(groupId)).freeUnitCount).toBe(0);
    await assertGroupInvariants(groupId);
  });

  test('have one winner for the same juz', async () => {
    const results = await Promise.allSettled(members.map(user => takeInProcess(user, 7)));
    const codes = results.flatMap(result => result.reason?.code ?? []);
    expect(codes).toEqual(Array(29).fill('already-exists'));
    await assertGroupInvariants(groupId);
  });
});
