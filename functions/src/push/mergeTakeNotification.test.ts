import { Timestamp } from 'firebase-admin/firestore';
import { collections } from '../../../dev/testing/admin';
import { createReaders } from '../../../dev/testing/createTestGroup';
import { readNotifications } from '../../../dev/testing/readState';
import { inboxPush } from './inboxPush';

let userId;

async function sendTakes(...actorIds) {
  for (const actorId of actorIds) {
    await inboxPush.send(userId, { type: 'unitTaken', groupId: 'series_1', actorId, unitCount: 1 });
  }
}

async function changeOnlyNotification(changes) {
  const { docs } = await collections.notifications(userId).get();
  await docs[0].ref.update(changes);
}

beforeEach(() => {
  [{ userId }] = createReaders(1);
});

test('consecutive takes by one member make one notification', async () => {
  await sendTakes('a', 'a', 'a');
  expect(await readNotifications(userId)).toMatchObject([{ unitCount: 3 }]);
});

test('takes by many members make three notifications', async () => {
  await sendTakes('a', 'b', 'c', 'd', 'e');
  expect(await readNotifications(userId)).toMatchObject([
    { actorId: 'a' },
    { actorId: 'b' },
    { actorId: 'c', unitCount: 1, othersUnitCount: 2 },
  ]);
});

test.each([
  ['read', { readAt: Timestamp.now() }],
  ['older than ten minutes', { createdAt: Timestamp.fromMillis(Date.now() - 11 * 60_000) }],
  ['about another group', { groupId: 'other_1' }],
])('a notification that is %s is left unchanged', async (_, changes) => {
  await sendTakes('a');
  await changeOnlyNotification(changes);
  await sendTakes('a');
  expect(await readNotifications(userId)).toMatchObject([{ unitCount: 1 }, { unitCount: 1 }]);
});
