import type { SystemAlerts } from '../../dev/preview/alerts';
import { getIstanbulTimestamp, ISTANBUL_PRAYER_STATE } from '../../dev/testing/istanbul';
import type { Credentials } from '../../src/features/accounts/credentials';
import { openPhone } from './openPhone';
import type { Phone } from './Phone';
import { storePrayerLocation } from './storePrayerLocation';

/** Opens the alert settings in İstanbul at 14:00. */
export async function openAlertSettings(user: Credentials): Promise<Phone> {
  const phone = await openPhone({
    timeZone: ISTANBUL_PRAYER_STATE.location.timeZone,
    now: getIstanbulTimestamp('14:00'),
  });
  await storePrayerLocation(phone, ISTANBUL_PRAYER_STATE.location);
  await phone.signIn(user);
  await phone.openLink('halqa://alerts');
  await phone.waitForControl('Will it ring?');
  return phone;
}

/** From the alert settings, makes the alert of `prayerName` an alarm 15 minutes early. */
export async function setEarlyAlarm(phone: Phone, prayerName: string): Promise<void> {
  await phone.press(new RegExp(`^${prayerName} Notification`));
  await phone.press(/^Alarm/, 'radio');
  for (let step = 0; step < 3; step++) await phone.press('Increase: Minutes before');
  await phone.waitForText('Alarm · 15 minutes before');
}

export function getSystemAlerts(phone: Phone): Promise<SystemAlerts> {
  return phone.page.evaluate(() => window.halqa.systemAlerts.getState());
}

/** Changes the system's settings, then returns to the app. */
export async function setSystemAlerts(phone: Phone, changes: Partial<SystemAlerts>): Promise<void> {
  await phone.setForeground(false);
  await phone.page.evaluate(state => window.halqa.systemAlerts.setState(state), changes);
  await phone.setForeground(true);
}

/** Waits until the system holds a trigger with `id`, or no longer holds one. */
export async function waitForTrigger(phone: Phone, id: string, isPending = true): Promise<void> {
  await phone.page.waitForFunction(
    expected =>
      window.halqa.systemAlerts.getState().pendingAlerts.some(alert => alert.id === expected.id) ===
      expected.isPending,
    { id, isPending },
  );
}
