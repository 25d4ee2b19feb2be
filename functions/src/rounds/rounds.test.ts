import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { collections } from '../../../dev/testing/admin';
import { callInProcess as call } from '../../../dev/testing/callInProcess';
import { ALL_PAGES, createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import {
  readAll,
  readExisting,
  readGroup,
  readMembers,
  readNotifications,
  readUnits,
} from '../../../dev/testing/readState';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { countDaysBetween } from '../../../src/features/dates/calendarDate';
import { queryMemberships } from '../database/references';
import { completeGroup } from '../groups/completeGroup';
import { inboxPush } from '../push/inboxPush';
import { queryRounds } from './readRounds';

let creator, member, newcomer, groupId, seriesId, inviteCode, secondRoundId;

const startNext = (options = {}) => call(creator, 'startNextRound', { groupId, ...options });
const takeNext = (user, operationId = randomUUID()) =>
  call(user, 'takeNextFreeUnit', { groupId, operationId });
const holdJuzUpTo = lastJuz => range => (range.index <= lastJuz ? { holder: creator } : null);

async function createGroup(options) {
  const group = await createTestGroup({ creator, members: [member], ...options });
  ({ groupId, seriesId, inviteCode } = group);
  secondRoundId = `${seriesId}_2`;
}

beforeEach(async () => {
  [creator, member, newcomer] = await createTestUsers(3);
});

describe('startNextRound', () => {
  beforeEach(() =>
    createGroup({
      closingHolder: creator,
      getHolding: ({ index }) => (index === 30 ? { holder: member } : null),
    }),
  );
  afterEach(() => assertGroupInvariants(secondRoundId));

  test('starts a free round with the same members and code', async () => {
    await startNext({ dueDate: '2099-01-01' });
    expect(await readGroup(secondRoundId)).toMatchObject({
      status: 'active',
      roundNumber: 2,
      memberCount: 2,
      freeUnitCount: 30,
      closingHolderId: null,
      dueDate: '2099-01-01',
      inviteCode,
    });
  });

  test('a double tap starts one round and notifies once', async () => {
    const results = await Promise.all([startNext(), startNext()]);
    expect(results).toEqual([{ groupId: secondRoundId }, { groupId: secondRoundId }]);
    expect(await readNotifications(member.userId)).toMatchObject([{ type: 'roundStarted' }]);
  });

  test('rotatesUnits moves the reader of juz 30 to juz 1', async () => {
    await startNext({ rotatesUnits: true });
    expect((await readUnits(secondRoundId))[0]).toMatchObject({
      endPage: 21,
      holderId: member.userId,
      pagesRead: 0,
    });
  });

  test('rotatesUnits leaves the juz of a former member free', async () => {
    await call(member, 'leaveGroup', { groupId });
    await startNext({ rotatesUnits: true });
    expect((await readUnits(secondRoundId))[0].status).toBe('free');
  });

  test('the same link leads to the new round', async () => {
    await startNext();
    expect(await call(newcomer, 'joinGroup', { inviteCode })).toEqual({ groupId: secondRoundId });
  });
});

describe('takeNextFreeUnit', () => {
  test('takes the first free juz, and the same one after a retry', async () => {
    await createGroup({ getHolding: holdJuzUpTo(4) });
    await takeNext(member, 'operation');
    expect((await takeNext(member, 'operation')).units).toMatchObject([{ index: 5 }]);
  });

  test('a repeat that overtakes the first call takes no second juz', async () => {
    await createGroup();
    await Promise.all([takeNext(member, 'operation'), takeNext(member, 'operation')]);
    expect((await readGroup(groupId)).freeUnitCount).toBe(29);
  });

  test('refuses when every juz is taken', async () => {
    await createGroup({ getHolding: holdJuzUpTo(30) });
    await expect(takeNext(member)).rejects.toMatchObject({ reason: 'noFreeUnit' });
  });
});

describe('with a free juz left in the previous round', () => {
  async function startSecondRound(options) {
    await createGroup({ getHolding: holdJuzUpTo(29), ...options });
    await startNext();
  }
  const takeInSecondRound = async () => {
    const input = { groupId: secondRoundId, operationId: 'operation' };
    return (await call(member, 'takeNextFreeUnit', input)).units;
  };

  test('the link leads to the round that the creator started', async () => {
    await startSecondRound();
    expect(await call(newcomer, 'joinGroup', { inviteCode })).toEqual({ groupId: secondRoundId });
  });

  test("takeNextFreeUnit stays in the caller's round", async () => {
    await startSecondRound();
    expect(await takeInSecondRound()).toMatchObject([{ groupId: secondRoundId }]);
  });

  test("takeNextFreeUnit takes that juz once the caller's round is full", async () => {
    await startSecondRound();
    await call(creator, 'shareOutUnits', { groupId: secondRoundId, userIds: [creator.userId] });
    expect(await takeInSecondRound()).toMatchObject([{ groupId }]);
  });

  test('the link of automatic rounds leads to that juz', async () => {
    await startSecondRound({ autoStartNextRound: true });
    expect(await call(newcomer, 'joinGroup', { inviteCode })).toEqual({ groupId });
  });

  test('takeNextFreeUnit in automatic rounds prefers that juz', async () => {
    await startSecondRound({ autoStartNextRound: true });
    expect(await takeInSecondRound()).toMatchObject([{ groupId }]);
  });
});

describe('autoStartNextRound', () => {
  test('taking the last juz starts a round with only the creator', async () => {
    await createGroup({ autoStartNextRound: true, getHolding: holdJuzUpTo(29) });
    await call(member, 'takeUnit', { groupId, unitId: '582' });
    await waitUntil(async () => (await readMembers(secondRoundId)).length > 0);
    expect(await readMembers(secondRoundId)).toMatchObject([{ userId: creator.userId }]);
  });

  test('the link leads to a new round even before the trigger has started it', async () => {
    await createGroup({ autoStartNextRound: true, getHolding: holdJuzUpTo(30) });
    expect(await call(newcomer, 'joinGroup', { inviteCode })).toEqual({ groupId: secondRoundId });
  });

  test('an overdue weekly series keeps its weekday, whenever its last round started', async () => {
    const dueDate = '2021-01-08';
    const createdAt = Date.parse('2021-01-01T12:00Z');
    await createGroup({
      autoStartNextRound: true,
      getHolding: holdJuzUpTo(30),
      createdAt,
      dueDate,
    });
    await startNext();
    const secondStart = Timestamp.fromMillis(Date.parse('2021-01-06T12:00Z'));
    await collections.groups().doc(secondRoundId).update({ dueDate, createdAt: secondStart });

    await call(creator, 'shareOutUnits', { groupId: secondRoundId, userIds: [creator.userId] });
    const thirdRound = await call(newcomer, 'joinGroup', { inviteCode });

    expect(countDaysBetween(dueDate, (await readGroup(thirdRound.groupId)).dueDate) % 7).toBe(0);
  });

  test('a member who found no part in a full round moves to the next', async () => {
    await createGroup({ autoStartNextRound: true, getHolding: holdJuzUpTo(30) });
    await takeNext(member);
    expect(await readAll(queryMemberships(member.userId))).toMatchObject([
      { groupId: secondRoundId, heldUnitIds: ['1'] },
    ]);
    await assertGroupInvariants(groupId);
  });

  test('a member who has a part in the full round stays in it', async () => {
    await createGroup({ autoStartNextRound: true, getHolding: () => ({ holder: member }) });
    await takeNext(member);
    expect(await readAll(queryMemberships(member.userId))).toHaveLength(2);
  });

  test('a burst of takes overflows into exactly one new round', async () => {
    const members = await createTestUsers(8);
    await createGroup({ members, autoStartNextRound: true, getHolding: holdJuzUpTo(27) });
    await Promise.all(members.map(user => takeNext(user)));
    expect(await readAll(queryRounds(seriesId).orderBy('roundNumber'))).toMatchObject([
      { freeUnitCount: 0 },
      { freeUnitCount: 25, memberCount: 6 },
    ]);
    await assertGroupInvariants(secondRoundId);
  });
});

test('the series counts a completed round once', async () => {
  await createGroup({ getHolding: () => ({ holder: member, pagesRead: ALL_PAGES }) });
  await Promise.all([completeGroup(groupId, inboxPush), completeGroup(groupId, inboxPush)]);
  expect((await readExisting(collections.series().doc(seriesId))).completedRoundCount).toBe(1);
});
