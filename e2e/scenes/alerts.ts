import { createTestUser } from '../../dev/testing/createTestUser';
import { getIstanbulTimestamp } from '../../dev/testing/istanbul';
import { openAlertSettings, setEarlyAlarm, setSystemAlerts } from '../support/alertSteps';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

/** The alert settings, the alert check on both platforms, and a ringing alarm. */
export const runScene: Scene = async capture => {
  const user = await createTestUser();
  const phone = await openAlertSettings(user);
  await setEarlyAlarm(phone, 'Asr');
  await phone.press('Listen: Adhan');
  await capture(phone, 'prayer-alert');
  await phone.press('Back');
  await capture(phone, 'settings');

  await phone.press(/^Tahajjud/);
  await capture(phone, 'prayer-alert-off');
  await phone.press('Back');

  await phone.press(/^Suhur alarm/, 'switch');
  await phone.press(/^Daily reading/, 'switch');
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

  const newPhone = await openPhone({ user });
  await newPhone.openLink('halqa://alerts');
  await newPhone.waitForText('No alert is coming up');
  await capture(newPhone, 'settings-no-location');
};
