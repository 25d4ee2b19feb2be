import { createTestUser } from '../../dev/testing/createTestUser';
import { createWrongCode, readEmailCode } from '../../dev/testing/readEmailCode';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

export const runScene: Scene = async capture => {
  const { email } = await createTestUser({ displayName: 'Elif' });
  const phone = await openPhone();
  await phone.press('Sign in');
  await phone.press('Sign in with an e-mailed code');
  await phone.fill('E-mail address', email);
  await capture(phone, 'request');

  await phone.press('Send the code');
  await phone.waitForText('Enter your code');
  await capture(phone, 'enter');
  const code = await readEmailCode(email);
  await phone.fill('6-digit code', createWrongCode(code));
  await phone.press('Sign in');
  await phone.waitForText(/That code is wrong/);
  await capture(phone, 'wrong');

  await phone.fill('6-digit code', code);
  await phone.press('Sign in');
  await phone.waitForText('Set a new password?');
  await capture(phone, 'new-password');
};
