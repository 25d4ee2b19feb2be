import { createTestUser, createUniqueEmail } from '../dev/testing/createTestUser';
import { readEmailCode } from '../dev/testing/readEmailCode';
import { openPhone } from './support/openPhone';

async function signInWithCode(email) {
  const phone = await openPhone();
  await phone.press('Sign in');
  await phone.press('Sign in with an e-mailed code');
  await phone.fill('E-mail address', ` ${email.toUpperCase()} `);
  await phone.press('Send the code');
  await phone.waitForText('Enter your code');
  await phone.fill('6-digit code', (await readEmailCode(email)).replace(/^.../, '$& '));
  await phone.press('Sign in');
  return phone;
}

test('a new user signs in with a code and is asked for a name', async () => {
  const phone = await signInWithCode(createUniqueEmail());
  await phone.fill('Your name', 'Zeynep');
  await phone.press('Continue');

  await phone.waitForText('Assalamu alaikum, Zeynep');
});

test('the owner of an unverified account sets a new password after a code sign-in', async () => {
  const { email } = await createTestUser({ displayName: 'Elif' });
  const phone = await signInWithCode(email);
  await phone.fill('Password', 'a new password');
  await phone.press('Save the password');
  await phone.waitForText('Assalamu alaikum, Elif');

  const otherPhone = await openPhone({ user: { email, password: 'a new password' } });
  await otherPhone.waitForText('Assalamu alaikum, Elif');
});
