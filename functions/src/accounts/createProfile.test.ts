import { auth, collections } from '../../../dev/testing/admin';
import { callFunction } from '../../../dev/testing/callFunction';
import { createTestAccount, createTestUser } from '../../../dev/testing/createTestUser';
import { readExisting } from '../../../dev/testing/readState';

const input = { displayName: '  Ayşe   Yılmaz ', language: 'tr', theme: 'dark' };
const readProfile = userId => readExisting(collections.users().doc(userId));

test('stores a cleaned name, the address of the account and no field that the caller adds', async () => {
  const account = await createTestAccount();
  await account.call('createProfile', { ...input, email: 'other@example.com', role: 'admin' });
  expect(await readProfile(account.userId)).toEqual({
    displayName: 'Ayşe Yılmaz',
    language: 'tr',
    theme: 'dark',
    email: account.email,
    pushToken: null,
    isDeleting: false,
    createdAt: expect.anything(),
  });
});

test('leaves an existing profile unchanged', async () => {
  const user = await createTestUser({ displayName: 'Elif' });
  await user.call('createProfile', input);
  expect((await readProfile(user.userId)).displayName).toBe('Elif');
});

test('refuses the token of a deleted account', async () => {
  const account = await createTestAccount();
  await auth.deleteUser(account.userId);
  await expect(account.call('createProfile', input)).rejects.toMatchObject({ reason: 'signedOut' });
  expect((await collections.users().doc(account.userId).get()).exists).toBe(false);
});

test('refuses a signed-out caller', async () => {
  await expect(callFunction('createProfile', input)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test.each([
  [' ', 'nameRequired'],
  ['a'.repeat(41), 'nameTooLong'],
])('refuses the name "%s" with %s', async (displayName, reason) => {
  const account = await createTestAccount();
  await expect(account.call('createProfile', { ...input, displayName })).rejects.toMatchObject({
    code: 'invalid-argument',
    reason,
  });
});
