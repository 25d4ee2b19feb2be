import { auth, collections, firestore } from '../dev/testing/admin';
import { createTestUser } from '../dev/testing/createTestUser';
import { openPhone } from './support/openPhone';

let user;

beforeEach(async () => {
  user = await createTestUser({ displayName: 'Elif' });
});

async function openSettings() {
  const phone = await openPhone({ user });
  await phone.press('More', 'tab');
  return phone;
}

async function confirmDeletion(phone) {
  await phone.press('Delete account');
  await phone.waitForText('Your data is erased');
  await phone.press('Delete account');
  await phone.press('Delete for good');
}

async function expectAccountErased(phone) {
  await phone.waitForText('Your account has been deleted.');
  await phone.waitForControl('Create account');
  const keys = await phone.page.evaluate(() => window.halqa.services.storage.getAllKeys());
  expect(keys.filter(key => key.includes(user.userId))).toEqual([]);
  expect((await auth.getUsers([{ uid: user.userId }])).users).toEqual([]);
}

test('a changed name is saved in the profile', async () => {
  const phone = await openSettings();
  await phone.press('Change your name');
  await phone.fill('Your name', ' Elif  Yıldız ');
  await phone.press('Save');

  await phone.waitForText('Your name is saved.');
  expect((await collections.users().doc(user.userId).get()).get('displayName')).toBe('Elif Yıldız');
});

test('the chosen text size enlarges the interface after a restart', async () => {
  const phone = await openSettings();
  await phone.press(/^Text size/);
  await phone.press('Very large', 'radio');
  await phone.restart();
  await phone.press('More', 'tab');

  const fontSize = await phone.page
    .getByText('Text size')
    .evaluate(element => getComputedStyle(element).fontSize);
  expect(fontSize).toBe(`${16 * 1.6}px`);
});

test('feedback that failed to send is kept and can be sent again', async () => {
  const phone = await openSettings();
  await phone.press('Send feedback');
  await phone.fill('Your message', 'Thank you');
  await phone.setOffline(true);
  await phone.press('Send');
  await phone.waitForText(/needs an internet connection/);
  await phone.setOffline(false);
  await phone.press('Send');

  await phone.waitForText('Your message has reached us.');
  const feedback = await firestore.collection('feedback').where('userId', '==', user.userId).get();
  expect(feedback.docs.map(document => document.get('text'))).toEqual(['Thank you']);
});

test('deleting the account erases it from the server and the phone', async () => {
  const phone = await openSettings();
  await confirmDeletion(phone);

  await expectAccountErased(phone);
});

test('an interrupted deletion resumes at the next sign-in', async () => {
  await collections.users().doc(user.userId).update({ isDeleting: true });
  const phone = await openPhone();
  await phone.press('Sign in');
  await phone.fill('E-mail address', user.email);
  await phone.fill('Password', user.password);
  await phone.press('Sign in');

  await expectAccountErased(phone);
});

test('a deletion that never reached the server can be cancelled', async () => {
  const phone = await openSettings();
  await phone.setOffline(true);
  await confirmDeletion(phone);
  await phone.waitForText('The deletion has not finished');
  await phone.press('Keep my account');

  await phone.waitForControl('More', 'tab');
});
