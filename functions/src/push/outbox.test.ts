import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createFakePush } from '../../../dev/fakes/push';
import { collections } from '../../../dev/testing/admin';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import { readNotifications } from '../../../dev/testing/readState';
import { deliverStaleMessage } from './deliverStaleMessages';
import { deliverMessage } from './outbox';

jest.mock('firebase-functions/logger');

let actor, recipient, groupId, message;

const isInOutbox = async () => (await collections.outbox().doc(message.id).get()).exists;

beforeEach(async () => {
  [actor, recipient] = await createTestUsers(2);
  ({ groupId } = await createTestGroup({ creator: actor }));
  const payload = { type: 'readingReminder', groupId, actorId: actor.userId };
  const data = { recipientIds: [recipient.userId], payload, createdAt: Timestamp.now() };
  message = { id: (await collections.outbox().add(data)).id, data };
});

afterEach(() => collections.outbox().doc(message.id).delete());

test('a message reaches its recipient and leaves the outbox', async () => {
  const push = createFakePush(recipient.userId);
  const listener = jest.fn();
  push.onMessage(listener);
  await deliverMessage(message, push);
  expect(listener.mock.calls).toEqual([[expect.objectContaining(message.data.payload)]]);
  expect(await isInOutbox()).toBe(false);
});

test('a failed send is logged, does not reject and stays in the outbox', async () => {
  await deliverMessage(message, Object.assign(createFakePush(), { isFailing: true }));
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining(message.id), expect.any(Error));
  expect(await isInOutbox()).toBe(true);
});

test.each([
  ['group', () => collections.groups().doc(groupId)],
  ['actor', () => collections.users().doc(actor.userId)],
  ['recipient', () => collections.users().doc(recipient.userId)],
])('a stale message is dropped after the deletion of its %s', async (_, getRef) => {
  await getRef().delete();
  await deliverStaleMessage(message);
  expect(await readNotifications(recipient.userId)).toEqual([]);
  expect(await isInOutbox()).toBe(false);
});
