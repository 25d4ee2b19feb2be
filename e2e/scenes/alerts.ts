import { createTestUser } from '../../dev/testing/createTestUser';
import { getIstanbulTimestamp } from '../../dev/testing/istanbul';
import type { Credentials } from '../../src/features/accounts/credentials';
import { openAlertSettings, setEarlyAlarm, setSystemAlerts } from '../support/alertSteps';
import { choosePrayerLocation } from '../support/choosePrayerLocation';
import { openPhone } from '../support/openPhone';
import type { Capture, Scene } from '../support/scene';
import { scrollTo } from '../support/scrollTo';

/** A phone in Berlin with the times of İstanbul, whose system then refuses the alerts. */
async function captureFailures(user: Credentials, capture: Capture): Promise<void> {
  const phone = await openPhone({
    user,
    timeZone: 'Europe/Berlin',
    now: getIstanbulTimestamp('14:00'),
  });
  await phone.openLink('halqa://alerts');
  await phone.waitForText('No alert is coming up');
  await capture(phone, 'settings-no-location');
  await phone.press('Back');

  await choosePrayerLocation(phone, 'İstanbul');
  await phone.getByRole('alert').click();
  await phone.press(/^Asr alert/);
  await phone.waitForText(/^By your phone’s clock/);
  await capture(phone, 'prayer-alert-other-zone');
  await phone.press('Back');

  await phone.press('Adhan and alerts');
  await phone.page.evaluate(() => {
    window.halqa.services.alerts.applyPlan = () => Promise.reject(new Error('Simulated failure.'));
  });
  await setSystemAlerts(phone, {});
  await phone.waitForText(/^Your alerts could not be updated/);
  await capture(phone, 'settings-failed');

  await phone.setState({ hasNotificationPermission: false });
  await setSystemAlerts(phone, {});
  await phone.waitForText(/^Notifications are off/);
  await capture(phone, 'settings-denied');
}

/** The alert settings, the alert check on both platforms, and a ringing alarm. */
export const runScene: Scene = async capture => {
  const user = await createTestUser();
  const phone = await openAlertSettings(user);
  await setEarlyAlarm(phone, 'Asr');
  await phone.press('Listen: Adhan');
  await capture(phone, 'prayer-alert');
  await scrollTo(phone, 'WHEN');
  await capture(phone, 'prayer-alert-timing');
  await phone.press('Back');
  await capture(phone, 'settings');

  await phone.press(/^Tahajjud/);
  await capture(phone, 'prayer-alert-off');
  await phone.press('Back');

  await phone.press(/^Suhur alarm/, 'switch');
  await phone.press(/^Reading reminder/, 'switch');
  await phone.getByRole('switch', /^Due dates/).scrollIntoViewIfNeeded();
  await capture(phone, 'reminders');

  await setSystemAlerts(phone, { blockers: ['exactTiming', 'battery'] });
  await phone.getByText('NEXT ALERT').scrollIntoViewIfNeeded();
  await capture(phone, 'settings-blocked');
  await phone.press('Will it ring?');
  await phone.waitForText('Battery saving');
  await capture(phone, 'check');
  await phone.press('Back');

  await setSystemAlerts(phone, { platform: 'ios', blockers: [] });
  await setEarlyAlarm(phone, 'Maghrib');
  await phone.getByText(/^An iPhone plays/).scrollIntoViewIfNeeded();
  await capture(phone, 'prayer-alert-ios');
  await phone.press('Back');
  await phone.press('Will it ring?');
  await phone.getByText(/^An iPhone holds/).scrollIntoViewIfNeeded();
  await capture(phone, 'check-ios');

  await phone.setTime(getIstanbulTimestamp('15:17'));
  await phone.waitForControl('Stop');
  await capture(phone, 'alarm');
  await phone.page.evaluate(() => {
    window.halqa.services.alerts.stopAlarm = () => Promise.reject(new Error('Simulated failure.'));
  });
  await phone.press('Stop');
  await phone.waitForText(/^That did not work/);
  await capture(phone, 'alarm-failed');

  await captureFailures(user, capture);
};
