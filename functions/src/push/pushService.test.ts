import * as logger from 'firebase-functions/logger';
import { createFakePush } from '../../../dev/fakes/push';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { readNotifications } from '../../../dev/testing/readState';
import { inboxPush } from './inboxPush';
import { sendOrLogFailure } from './pushService';

jest.mock('firebase-functions/logger');

const payload = {
  type: 'roundStarted',
  groupId: 'series_2',
  groupTitle: 'Family hatim',
  groupType: 'quran',
} as const;

test('a message reaches the listener of its recipient', async () => {
  const push = createFakePush('elif');
  const listener = jest.fn();
  push.onMessage(listener);
  await sendOrLogFailure(push, 'hasan', payload);
  await sendOrLogFailure(push, 'elif', payload);
  expect(listener.mock.calls).toEqual([[expect.objectContaining(payload)]]);
});

test('a failed send is logged and does not reject', async () => {
  const push = Object.assign(createFakePush(), { isFailing: true });
  await expect(sendOrLogFailure(push, 'elif', payload)).resolves.toBeUndefined();
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('elif'), expect.any(Error));
});

test('the inbox stores one unread document for repeated sends with one id', async () => {
  const { userId } = await createTestUser();
  await inboxPush.send(userId, payload, 'round-2');
  await inboxPush.send(userId, payload, 'round-2');
  expect(await readNotifications(userId)).toMatchObject([{ ...payload, readAt: null }]);
});
