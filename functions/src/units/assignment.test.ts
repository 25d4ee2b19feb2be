import { collections } from '../../../dev/testing/admin';
import { ALL_PAGES, createReaders } from '../../../dev/testing/createTestGroup';
import { readAll, readGroup, readNotifications } from '../../../dev/testing/readState';
import { setUpGroupFixture } from '../../../dev/testing/setUpGroupFixture';

const group = setUpGroupFixture();

const assignJuz5 = target => group.call(group.creator, 'assignUnit', { unitId: '82', ...target });
const shareOut = readers =>
  group.call(group.creator, 'shareOutUnits', { userIds: readers.map(reader => reader.userId) });

describe('assignUnit', () => {
  test('gives a juz to a member, who is notified once', async () => {
    await assignJuz5({ userId: group.member.userId });
    const { units } = await assignJuz5({ userId: group.member.userId });
    expect(units).toMatchObject([{ holderId: group.member.userId, status: 'taken' }]);
    expect(await readNotifications(group.member.userId)).toMatchObject([{ type: 'unitAssigned' }]);
  });

  test('refuses a user who is not a member', async () => {
    await expect(assignJuz5({ userId: 'stranger' })).rejects.toMatchObject({
      reason: 'targetNotMember',
    });
  });

  test('lets the creator hold a juz for a relative without the app', async () => {
    const { units } = await assignJuz5({ guestName: '  Aunt   Hatice ' });
    expect(units).toMatchObject([{ holderId: group.creator.userId, guestName: 'Aunt Hatice' }]);
  });

  test("a relative's pages count for the group and not for the creator's streak", async () => {
    await assignJuz5({ guestName: 'Aunt Hatice' });
    const log = { operationId: 'guest', localDate: '2027-01-10', pageDelta: 3 };
    await group.call(group.creator, 'logPages', { unitId: '82', ...log });
    expect((await readGroup(group.groupId)).pagesRead).toBe(3);
    expect(await readAll(collections.habits(group.creator.userId))).toEqual([]);
  });
});

describe('shareOutUnits', () => {
  test('shares the free juz in consecutive runs, with one notification each', async () => {
    await group.replace({
      getHolding: ({ index }) => (index === 1 ? { holder: group.creator } : null),
    });
    await shareOut([group.creator, group.member]);
    expect(await readNotifications(group.member.userId)).toMatchObject([
      { index: 17, unitCount: 14 },
    ]);
  });

  test('splits juz when there are more members than juz', async () => {
    const members = createReaders(45);
    await group.replace({ members });
    const { units } = await shareOut(members);
    expect(new Set(units.map(unit => unit.holderId)).size).toBe(45);
  });

  test('changes nothing if one user is not a member', async () => {
    await expect(shareOut([group.member, { userId: 'stranger' }])).rejects.toMatchObject({
      reason: 'targetNotMember',
    });
    expect((await readGroup(group.groupId)).freeUnitCount).toBe(30);
  });
});

describe('releaseUnit by the creator', () => {
  const release = () =>
    group.call(group.creator, 'releaseUnit', { unitId: '82', keepPagesRead: true });
  const holdJuz5 = pagesRead =>
    group.replace({
      getHolding: ({ index }) => (index === 5 ? { holder: group.member, pagesRead } : null),
    });

  test("frees a member's unread pages and tells them", async () => {
    await holdJuz5(12);
    await release();
    expect(await readNotifications(group.member.userId)).toMatchObject([
      { type: 'unitReleased', startPage: 94, endPage: 101 },
    ]);
  });

  test('changes nothing in a finished juz', async () => {
    await holdJuz5(ALL_PAGES);
    expect((await release()).units).toMatchObject([{ status: 'done', revision: 1 }]);
  });

  test('refuses to reset a finished juz', async () => {
    await holdJuz5(ALL_PAGES);
    await expect(group.call(group.creator, 'releaseUnit', { unitId: '82' })).rejects.toMatchObject({
      reason: 'notHolder',
    });
  });
});
