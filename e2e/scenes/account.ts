import { createTestAccount, createTestUser } from '../../dev/testing/createTestUser';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

export const runScene: Scene = async capture => {
  const user = await createTestUser({ displayName: 'Elif' });
  const phone = await openPhone();
  await phone.waitForControl('Create account');
  await capture(phone, 'welcome');

  await phone.press('Create account');
  await capture(phone, 'sign-up');
  await phone.fill('E-mail address', 'elif@');
  await phone.press('Create account');
  await capture(phone, 'sign-up-invalid');

  await phone.press('I already have an account');
  await phone.fill('E-mail address', user.email);
  await phone.fill('Password', 'not-the-password');
  await phone.press('Sign in');
  await phone.waitForText('The e-mail address or password is wrong.');
  await capture(phone, 'sign-in-refused');
  await phone.setOffline(true);
  await phone.press('Sign in');
  await capture(phone, 'sign-in-offline');
  await phone.setOffline(false);

  await phone.press('Forgot your password?');
  await capture(phone, 'reset-password');
  await phone.press('Send the link');
  await phone.waitForText('Check your e-mail');
  await capture(phone, 'reset-password-sent');

  await phone.signIn(user);
  await phone.press('More', 'tab');
  await phone.press(/^Theme/);
  await capture(phone, 'theme');
  await phone.press('Close');
  await phone.press(/^Text size/);
  await capture(phone, 'text-size');
  await phone.press('Close');
  await phone.press('Sign out');
  await capture(phone, 'sign-out');
  await phone.setOffline(true);
  await capture(phone, 'sign-out-offline');
  await phone.setOffline(false);

  const invitedPhone = await openPhone({ link: 'halqa://join/ABCDEFGH' });
  await invitedPhone.waitForText(/You have been invited/);
  await capture(invitedPhone, 'welcome-invited');
  const { email, password } = await createTestAccount();
  await invitedPhone.page.evaluate(credentials => window.halqa.services.auth.signIn(credentials), {
    email,
    password,
  });
  await invitedPhone.waitForText('What should we call you?');
  await capture(invitedPhone, 'name');
};
