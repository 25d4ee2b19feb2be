import { collections, ports } from '../dev/testing/admin';
import { createTestUser, createUniqueEmail, TEST_PASSWORD } from '../dev/testing/createTestUser';
import { waitUntil } from '../dev/testing/waitUntil';
import { createFamily, createFamilyWithJuz5 } from './support/groupSteps';
import { openPhone } from './support/openPhone';
import { PREVIEW_URL } from './support/Phone';

async function signOut(phone) {
  await phone.press('More', 'tab');
  await phone.press('Sign out');
  await phone.press('Sign out');
  await phone.waitForControl('Create account');
}

async function readPushToken({ userId }) {
  return (await collections.users().doc(userId).get()).get('pushToken');
}

/** Signs in and waits until the phone has saved its push token. */
async function openRegisteredPhone(user) {
  const phone = await openPhone({ user });
  const pushToken = await phone.page.evaluate(() => window.halqa.services.push.register());
  await waitUntil(async () => (await readPushToken(user)) === pushToken);
  return { phone, pushToken };
}

test('acceptance check 1: a new user who picks Turkish lands on a Turkish Home with no groups', async () => {
  const phone = await openPhone();

  await phone.press('Türkçe', 'radio');
  await phone.press('Hesap oluştur');
  await phone.fill('Adınız', 'Zeynep');
  await phone.fill('E-posta adresi', createUniqueEmail());
  await phone.fill('Şifre', TEST_PASSWORD);
  await phone.press('Hesap oluştur');

  await phone.waitForText('Selamün aleyküm, Zeynep');
  await phone.waitForText('Henüz grubunuz yok');
});

test('acceptance check 3, signed out: the invite link resumes after a restart and a sign-up', async () => {
  const { inviteCode } = await createFamily();
  const phone = await openPhone({ link: `${PREVIEW_URL}/join/${inviteCode}` });
  await phone.waitForText(/You have been invited/);
  await phone.restart();

  await phone.press('Create account');
  await phone.fill('Your name', 'Elif');
  await phone.fill('E-mail address', createUniqueEmail());
  await phone.fill('Password', TEST_PASSWORD);
  await phone.press('Create account');
  await phone.press('Join');

  await phone.waitForControl('3 members');
});

test('sign-in offers a retry while Auth is unreachable, and keeps what was typed', async () => {
  const user = await createTestUser({ displayName: 'Elif' });
  const phone = await openPhone();
  await phone.page.route(`**:${ports.auth}/**`, route => route.abort());
  await phone.press('Sign in');
  await phone.fill('E-mail address', ` ${user.email.toUpperCase()} `);
  await phone.fill('Password', user.password);
  await phone.press('Sign in');
  await phone.waitForText(/can’t be reached/);

  await phone.page.unrouteAll();
  await phone.press('Try again');

  await phone.waitForText('Assalamu alaikum, Elif');
});

test('the typed address carries over from sign-up to sign-in', async () => {
  const phone = await openPhone();
  await phone.press('Create account');
  await phone.fill('E-mail address', 'elif@example.com');
  await phone.press('I already have an account');
  await phone.waitForText('Welcome back');

  expect(await phone.getByRole('textbox', 'E-mail address').inputValue()).toBe('elif@example.com');
});

test('signing out leaves nothing of the account on the phone', async () => {
  const { member } = await createFamilyWithJuz5();
  const phone = await openPhone({ user: member });
  await phone.waitForText('0 of 20 pages');

  await signOut(phone);

  const storedText = await phone.page.evaluate(() => JSON.stringify({ ...sessionStorage }));
  expect(storedText).not.toMatch(new RegExp(`${member.userId}|Hasan|Family hatim`));
});

test("signing out clears the phone's push token", async () => {
  const user = await createTestUser();
  const { phone } = await openRegisteredPhone(user);

  await signOut(phone);

  await waitUntil(async () => (await readPushToken(user)) === null);
  expect(await readPushToken(user)).toBeNull();
});

test("signing out keeps the push token of the account's other phone", async () => {
  const user = await createTestUser();
  const first = await openRegisteredPhone(user);
  const second = await openRegisteredPhone(user);
  // The first phone compares its token with that of its own copy of the profile.
  await first.phone.page.waitForFunction(
    pushToken => JSON.stringify({ ...sessionStorage }).includes(pushToken),
    second.pushToken,
  );

  await signOut(first.phone);

  expect(await readPushToken(user)).toBe(second.pushToken);
});

test('choosing Arabic mirrors the layout without a restart', async () => {
  const phone = await openPhone({ user: await createTestUser() });

  await phone.press('More', 'tab');
  await phone.press(/^Language/);
  await phone.press('العربية', 'radio');

  const homeTab = await phone.getByRole('tab', 'الرئيسية').boundingBox();
  const moreTab = await phone.getByRole('tab', 'المزيد').boundingBox();
  expect(homeTab.x).toBeGreaterThan(moreTab.x);
});
