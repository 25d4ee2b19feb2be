import { createTestGroup } from '../dev/testing/createTestGroup';
import { createTestUser } from '../dev/testing/createTestUser';
import { getIstanbulTimestamp } from '../dev/testing/istanbul';
import { TEST_ALERT_ID } from '../src/features/alerts/scheduledAlert';
import {
  getSystemAlerts,
  openAlertSettings,
  setEarlyAlarm,
  setSystemAlerts,
  waitForTrigger,
} from './support/alertSteps';

async function createUserWithDuePart() {
  const user = await createTestUser();
  const { groupId } = await createTestGroup({
    title: 'Family hatim',
    creator: user,
    dueDate: '2027-01-03',
    getHolding: ({ index }) => (index === 5 ? { holder: user, pagesRead: 12 } : null),
  });
  return { user, reminderId: `due/${groupId}/1` };
}

test('acceptance check 9: the Asr alarm rings with its adhan 15 minutes early, and snoozes', async () => {
  const phone = await openAlertSettings(await createTestUser());
  await setEarlyAlarm(phone, 'Asr');
  await phone.waitForText('In maqam Hijaz');
  await waitForTrigger(phone, 'asr/2027-01-01/15');

  await phone.setTime(getIstanbulTimestamp('15:17'));
  await phone.waitForControl('Asr in 15 minutes', 'heading');
  expect((await getSystemAlerts(phone)).playingSound).toBe('asr');

  await phone.press('Snooze 5 minutes');
  await phone.setTime(getIstanbulTimestamp('15:23'));
  await phone.waitForControl('Asr', 'heading');
  await phone.press('Stop');
  expect(await getSystemAlerts(phone)).toMatchObject({ ringingAlarm: null, playingSound: null });
});

test('a denied exact-alarm permission shows a banner until it is granted', async () => {
  const phone = await openAlertSettings(await createTestUser());
  await setSystemAlerts(phone, { blockers: ['exactTiming'] });
  await phone.press('Allow');
  expect((await phone.getState()).settingsOpenCount).toBe(1);

  await setSystemAlerts(phone, { blockers: [] });
  await phone.getByRole('button', 'Allow').waitFor({ state: 'hidden' });
});

test("the test alert rings after 10 seconds with the next alert's sound", async () => {
  const phone = await openAlertSettings(await createTestUser());
  await setEarlyAlarm(phone, 'Asr');
  await phone.press('Back');
  await phone.press('Will it ring?');
  await phone.press('Send a test alert');
  await phone.waitForText(/^The test rings in 10 seconds/);

  const { clockOffsetMs } = await phone.getState();
  await phone.setTime(Date.now() + clockOffsetMs + 10_000);
  await phone.waitForText('This is only a test, not a prayer time.');
  expect((await getSystemAlerts(phone)).playingSound).toBe('asr');
});

test('without the notification permission, the test alert says why it cannot ring', async () => {
  const phone = await openAlertSettings(await createTestUser());
  await phone.press('Will it ring?');
  await phone.setState({ hasNotificationPermission: false });
  await phone.press('Send a test alert');

  await phone
    .getByRole('alert')
    .getByText(/^Notifications are off for Halqa/)
    .waitFor();
  const { pendingAlerts } = await getSystemAlerts(phone);
  expect(pendingAlerts.map(({ id }) => id)).not.toContain(TEST_ALERT_ID);
});

test('a sound preview ends when its screen is left', async () => {
  const phone = await openAlertSettings(await createTestUser());
  await phone.press(/^Fajr Notification/);
  await phone.press('Listen: Adhan');
  await phone.page.waitForFunction(
    () => window.halqa.systemAlerts.getState().playingSound === 'fajr',
  );

  await phone.press('Back');
  await phone.page.waitForFunction(() => !window.halqa.systemAlerts.getState().playingSound);
});

test("logging a page cancels today's reading reminder only", async () => {
  const phone = await openAlertSettings((await createUserWithDuePart()).user);
  await phone.press(/^Reading reminder/, 'switch');
  await waitForTrigger(phone, 'reading/2027-01-01');

  await phone.press('Back');
  await phone.press('Log one page: Juz 5');
  await waitForTrigger(phone, 'reading/2027-01-01', false);
  await waitForTrigger(phone, 'reading/2027-01-02');
});

test('sign-out cancels the reminder of a due part and forgets its group', async () => {
  const { user, reminderId } = await createUserWithDuePart();
  const phone = await openAlertSettings(user);
  await waitForTrigger(phone, reminderId);

  await phone.page.evaluate(() => window.halqa.services.auth.signOut());
  await waitForTrigger(phone, reminderId, false);
  const storedText = await phone.page.evaluate(() => sessionStorage.getItem('accountReminders'));
  expect(storedText).not.toContain('Family hatim');
});
