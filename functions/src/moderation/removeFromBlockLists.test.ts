import { firestore } from '../../../dev/testing/admin';
import { createTestUsers } from '../../../dev/testing/createTestUser';

test('a deleted account leaves the block lists of other users', async () => {
  const [owner, deleted] = await createTestUsers(2);
  const blockList = firestore.doc(`users/${owner.userId}/preferences/blockedUsers`);
  await blockList.set({
    entries: { [deleted.userId]: 1, other: 1 },
    userIds: [deleted.userId, 'other'],
    displayNames: { [deleted.userId]: deleted.displayName, other: 'Other' },
    updatedAt: 1,
  });

  await deleted.call('deleteAccount', {});

  expect((await blockList.get()).data()).toEqual({
    entries: { [deleted.userId]: expect.any(Number), other: 1 },
    userIds: ['other'],
    displayNames: { other: 'Other' },
    updatedAt: expect.any(Number),
  });
});
