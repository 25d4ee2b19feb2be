import { collections } from '../../../dev/testing/admin';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { readGroup, readMembers, readUnits } from '../../../dev/testing/readState';
import { waitUntil } from '../../../dev/testing/waitUntil';

test('a new name reaches the groups, members and units of that user only', async () => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const hasan = await createTestUser({ displayName: 'Hasan' });
  const { groupId } = await createTestGroup({
    creator: elif,
    closingHolder: elif,
    getHolding: ({ index }) => ({ holder: index === 1 ? elif : hasan }),
  });

  await collections.users().doc(elif.userId).update({ displayName: 'Elif Demir' });
  await waitUntil(async () => (await readGroup(groupId)).closingHolderName === 'Elif Demir');

  expect((await readGroup(groupId)).creatorName).toBe('Elif Demir');
  expect(await readMembers(groupId)).toMatchObject([
    { displayName: 'Elif Demir' },
    { displayName: 'Hasan' },
  ]);
  expect((await readUnits(groupId)).slice(0, 2)).toMatchObject([
    { holderName: 'Elif Demir', revision: 2 },
    { holderName: 'Hasan', revision: 1 },
  ]);
});
