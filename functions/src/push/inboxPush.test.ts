import { createReaders } from '../../../dev/testing/createTestGroup';
import { readNotifications } from '../../../dev/testing/readState';
import { inboxPush } from './inboxPush';

test('repeated sends with one id store one unread document', async () => {
  const [{ userId }] = createReaders(1);
  const payload = { type: 'roundStarted', groupId: 'series_2' };
  await inboxPush.send(userId, payload, 'round-2');
  await inboxPush.send(userId, payload, 'round-2');
  expect(await readNotifications(userId)).toMatchObject([{ ...payload, readAt: null }]);
});

test('a repeated take is merged once', async () => {
  const [{ userId }] = createReaders(1);
  const payload = { type: 'unitTaken', groupId: 'series_1', actorId: 'elif', unitCount: 1 };
  for (const messageId of ['first', 'first', 'second', 'second']) {
    await inboxPush.send(userId, payload, messageId);
  }
  expect(await readNotifications(userId)).toMatchObject([{ unitCount: 2 }]);
});
