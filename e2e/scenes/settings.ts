import { createTestUser } from '../../dev/testing/createTestUser';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

export const runScene: Scene = async capture => {
  const phone = await openPhone({ user: await createTestUser({ displayName: 'Elif Yıldız' }) });
  await phone.press('More', 'tab');
  await capture(phone, 'more');
  await phone.press('Change your name');
  await capture(phone, 'name');
  await phone.press('Back');

  await phone.press('Send feedback');
  await phone.press('Send');
  await capture(phone, 'feedback-empty');
  await phone.fill('Your message', 'Our family finished its first hatim. Thank you!');
  await capture(phone, 'feedback');
  await phone.press('Send');
  await phone.waitForText('Your message has reached us.');
  await capture(phone, 'feedback-sent');
  await phone.press('Done');

  await phone.getByRole('button', 'Delete account').scrollIntoViewIfNeeded();
  await capture(phone, 'more-end');
  await phone.press('Blocked people');
  await capture(phone, 'blocked-empty');
  await phone.press('Back');

  await phone.press('Delete account');
  await capture(phone, 'delete');
  await phone.press('Delete account');
  await capture(phone, 'delete-confirm');
  await phone.setOffline(true);
  await phone.press('Delete for good');
  await phone.waitForText('The deletion has not finished');
  await capture(phone, 'delete-failed');
  await phone.setOffline(false);
  // The handler never answers, so the request stays pending.
  await phone.page.route('**/deleteAccount', () => {});
  await phone.press('Try again');
  await capture(phone, 'deleting');
};
