import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { collections } from '../../../dev/testing/admin';
import { callInProcess as call } from '../../../dev/testing/callInProcess';
import { ALL_PAGES, createReaders, createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import { readAll, readGroup, readNotifications } from '../../../dev/testing/readState';

let creator, member, groupId;

const assignJuz5 = target => call(creator, 'assignUnit', { groupId, unitId: '82', ...target });
const shareOut = readers =>
  call(creator, 'shareOutUnits', { groupId, userIds: readers.map(reader => reader.userId) });

async function createGroup(options = {}) {
  ({ groupId } = await createTestGroup({ creator, members: [member], ...options }));
}

beforeEach(async () => {
  [creator, member] = await createTestUsers(2);
  await createGroup();
});

afterEach(() => assertGroupInvariants(groupId));

describe('assignUnit', () => {
  test('gives a juz to a member, who is notified once', async () => {
    await assignJuz5({ userId: member.userId });
    const { units } = await assignJuz5({ userId: member.userId });
    expect(units).toMatchObject([{ holderId: member.userId, status: 'taken' }]);
    expect(await readNotifications(member.userId)).toMatchObject([{ type: 'unitAssigned' }]);
  });

  test('refuses a user who is not a member', async () => {
    await expect(assignJuz5({ userId: 'stranger' })).rejects.toMatchObject({
      reason: 'targetNotMember',
    });
  });

  test('lets the creator hold a juz for a relative without the app', async () => {
    const { units } = await assignJuz5({ guestName: '  Aunt   Hatice ' });
    expect(units).toMatchObject([{ holderId: creator.userId, guestName: 'Aunt Hatice' }]);
  });

  test("a relative's pages count for the group and not for the creator's streak", async () => {
    await assignJuz5({ guestName: 'Aunt Hatice' });
    const log = { operationId: 'guest', localDate: '2027-01-10', pageDelta: 3 };
    await call(creator, 'logPages', { groupId, unitId: '82', ...log });
    expect((await readGroup(groupId)).pagesRead).toBe(3);
    expect(await readAll(collections.habits(creator.userId))).toEqual([]);
  });
});

describe('shareOutUnits', () => {
  test('shares the free juz in consecutive runs, with one notification each', async () => {
    await createGroup({ getHolding: ({ index }) => (index === 1 ? { holder: creator } : null) });
    await shareOut([creator, member]);
    expect(await readNotifications(member.userId)).toMatchObject([{ index: 17, unitCount: 14 }]);
  });

  test('splits juz when there are more members than juz', async () => {
    const members = createReaders(45);
    await createGroup({ members });
    const { units } = await shareOut(members);
    expect(new Set(units.map(unit => unit.holderId)).size).toBe(45);
  });

  test('changes nothing if one user is not a member', async () => {
    await expect(shareOut([member, { userId: 'stranger' }])).rejects.toMatchObject({
      reason: 'targetNotMember',
    });
    expect((await readGroup(groupId)).freeUnitCount).toBe(30);
  });
});

describe('releaseUnit by the creator', () => {
  const release = () =>
    call(creator, 'releaseUnit', { groupId, unitId: '82', keepPagesRead: true });
  const holdJuz5 = pagesRead =>
    createGroup({
      getHolding: ({ index }) => (index === 5 ? { holder: member, pagesRead } : null),
    });

  test("frees a member's unread pages and tells them", async () => {
    await holdJuz5(12);
    await release();
    expect(await readNotifications(member.userId)).toMatchObject([
      { type: 'unitReleased', startPage: 94, endPage: 101 },
    ]);
  });

  test('changes nothing in a finished juz', async () => {
    await holdJuz5(ALL_PAGES);
    expect((await release()).units).toMatchObject([{ status: 'done', revision: 1 }]);
  });

  test('refuses to reset a finished juz', async () => {
    await holdJuz5(ALL_PAGES);
    await expect(call(creator, 'releaseUnit', { groupId, unitId: '82' })).rejects.toMatchObject({
      reason: 'notHolder',
    });
  });
});
