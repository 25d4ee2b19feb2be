import { randomUUID } from 'node:crypto';
import { collections } from '../../../dev/testing/admin';
import { ALL_PAGES, createReaders, createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUser, createTestUsers } from '../../../dev/testing/createTestUser';
import { createFakePush } from '../../../dev/fakes/push';
import { listDatesBefore, seedReadingDates } from '../../../dev/testing/seedReadingDates';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { completeGroup } from '../groups/completeGroup';
import { awardBadges, awardFirstGroupBadge, getBadgesRef } from './awardBadges';

async function readAwards(userId) {
  return (await getBadgesRef(userId).get()).data();
}

test('a late log that fills a gap earns every badge that the streak reaches', async () => {
  const user = await createTestUser();
  const dates = listDatesBefore('2027-01-10', 30);
  await seedReadingDates(
    user.userId,
    dates.filter(date => date !== dates[15]),
  );
  await user.call('logPages', { operationId: randomUUID(), localDate: dates[15], pageDelta: 1 });
  await waitUntil(async () => Boolean((await readAwards(user.userId))?.streak30));
  expect(Object.keys(await readAwards(user.userId)).sort()).toEqual(['streak30', 'streak7']);
});

test('a repeated award keeps the first time', async () => {
  const { userId } = await createTestUser();
  await awardBadges([userId], ['streak7']);
  const firstAwards = await readAwards(userId);
  await awardBadges([userId], ['streak7', 'streak30']);
  expect(await readAwards(userId)).toEqual({ ...firstAwards, streak30: expect.anything() });
});

test('simultaneous awards are both kept', async () => {
  const { userId } = await createTestUser();
  await Promise.all([awardBadges([userId], ['streak7']), awardBadges([userId], ['firstGroup'])]);
  expect(Object.keys(await readAwards(userId)).sort()).toEqual(['firstGroup', 'streak7']);
});

test('a marked or deleted account gets no document', async () => {
  const userIds = (await createTestUsers(2)).map(user => user.userId);
  await collections.users().doc(userIds[0]).update({ isDeleting: true });
  await collections.users().doc(userIds[1]).delete();
  await awardBadges(userIds, ['firstGroup']);
  expect(await Promise.all(userIds.map(readAwards))).toEqual([undefined, undefined]);
});

test('completing a group earns its members the first-group badge', async () => {
  const [creator, member] = await createTestUsers(2);
  const getHolding = () => ({ holder: member, pagesRead: ALL_PAGES });
  const { groupId } = await createTestGroup({ creator, getHolding });
  await completeGroup(groupId, createFakePush());
  for (const { userId } of [creator, member]) {
    expect(await readAwards(userId)).toEqual({ firstGroup: expect.anything() });
  }
});

test('a member beyond the first batch is awarded too', async () => {
  const [creator, ...members] = createReaders(130);
  const lastUserId = members
    .map(member => member.userId)
    .sort()
    .at(-1);
  await collections.users().doc(lastUserId).set({ isDeleting: false });
  const { groupId } = await createTestGroup({ creator, members });
  await awardFirstGroupBadge(groupId);
  expect(await readAwards(lastUserId)).toEqual({ firstGroup: expect.anything() });
});
