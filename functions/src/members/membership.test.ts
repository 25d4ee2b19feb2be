import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { collections } from '../../../dev/testing/admin';
import { callInProcess as call } from '../../../dev/testing/callInProcess';
import { ALL_PAGES, createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import {
  readGroup,
  readMembers,
  readNotifications,
  readUnits,
} from '../../../dev/testing/readState';

let creator, first, member, groupId, inviteCode;

const readFirstStatuses = async () =>
  (await readUnits(groupId)).slice(0, 2).map(unit => unit.status);
const remove = (options = {}) =>
  call(creator, 'removeMember', { groupId, userId: member.userId, ...options });
const leave = user => call(user, 'leaveGroup', { groupId });
const rejoin = () => call(member, 'joinGroup', { inviteCode });

beforeEach(async () => {
  [creator, first, member] = await createTestUsers(3);
  ({ groupId, inviteCode } = await createTestGroup({
    creator,
    members: [first],
    getHolding: ({ index }) =>
      index <= 2 ? { holder: member, pagesRead: index === 1 ? ALL_PAGES : 5 } : null,
  }));
});

afterEach(() => assertGroupInvariants(groupId));

describe('removeMember', () => {
  test('frees all units of the member', async () => {
    await remove();
    expect(await readFirstStatuses()).toEqual(['free', 'free']);
  });

  test('keeps the finished units on request', async () => {
    await remove({ keepFinishedUnits: true });
    expect(await readFirstStatuses()).toEqual(['done', 'free']);
  });

  test('notifies the member once, also after a retry', async () => {
    await remove();
    await remove();
    expect(await readNotifications(member.userId)).toMatchObject([{ type: 'removedFromGroup' }]);
  });

  test('bans the member', async () => {
    await remove();
    await expect(rejoin()).rejects.toMatchObject({ reason: 'banned' });
    expect(await call(creator, 'listRemovedMembers', { groupId })).toEqual([
      { userId: member.userId, displayName: member.displayName },
    ]);
  });

  test('readmitMember lets them join again', async () => {
    await remove();
    await call(creator, 'readmitMember', { groupId, userId: member.userId });
    await expect(rejoin()).resolves.toEqual({ groupId });
  });

  test('also removes them from the other active rounds', async () => {
    const nextRound = await call(creator, 'startNextRound', { groupId });
    await remove();
    expect(await readMembers(nextRound.groupId)).toHaveLength(2);
  });

  test('also removes them from a completed round, which holds the current code', async () => {
    ({ groupId } = await createTestGroup({ creator, members: [member], closingHolder: creator }));
    await remove(await call(creator, 'startNextRound', { groupId }));
    expect(await readMembers(groupId)).toMatchObject([{ userId: creator.userId }]);
  });

  test('refuses the creator as the target', async () => {
    await expect(remove({ userId: creator.userId })).rejects.toMatchObject({
      reason: 'invalidInput',
    });
  });
});

describe('leaveGroup', () => {
  test('frees unfinished units and keeps finished ones', async () => {
    await leave(member);
    expect(await readFirstStatuses()).toEqual(['done', 'free']);
  });

  test('passes the creator role to the member who joined first', async () => {
    await leave(creator);
    expect(await readGroup(groupId)).toMatchObject({
      creatorId: first.userId,
      creatorName: first.displayName,
    });
  });

  test('passes the closing prayer to the member who joined first', async () => {
    ({ groupId } = await createTestGroup({ creator, members: [first], closingHolder: member }));
    await leave(member);
    expect((await readGroup(groupId)).closingHolderId).toBe(creator.userId);
  });

  test('leaves one creator when the creator and the successor leave together', async () => {
    await Promise.all([leave(creator), leave(first)]);
    expect((await readGroup(groupId)).creatorId).toBe(member.userId);
  });

  test('deletes the group with its last member', async () => {
    const soloGroup = await createTestGroup({ creator });
    await call(creator, 'leaveGroup', { groupId: soloGroup.groupId });
    expect((await collections.groups().doc(soloGroup.groupId).get()).exists).toBe(false);
  });

  test('a member who returns can undo a page of a juz that they finished', async () => {
    await leave(member);
    await rejoin();
    const log = { operationId: 'undo', localDate: '2027-01-10', pageDelta: -1 };
    await call(member, 'logPages', { groupId, unitId: '1', ...log });
    expect(await readFirstStatuses()).toEqual(['taken', 'free']);
  });
});

test('remindMember notifies a member once a day', async () => {
  const remind = () => call(creator, 'remindMember', { groupId, userId: member.userId });
  await remind();
  await expect(remind()).rejects.toMatchObject({ reason: 'reminderLimit' });
  expect(await readNotifications(member.userId)).toMatchObject([{ type: 'readingReminder' }]);
});
