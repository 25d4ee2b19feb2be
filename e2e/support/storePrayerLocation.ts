import type { PrayerLocation } from '../../src/features/location/location';
import { DEFAULT_PRAYER_SETTINGS } from '../../src/features/prayerTimes/prayerSettings';
import { PRAYER_STATE_FORMAT } from '../../src/services/prayerTimetable';
import type { Phone } from './Phone';

/** Sets the prayer location without the picker, and restarts the app. */
export async function storePrayerLocation(phone: Phone, location: PrayerLocation): Promise<void> {
  const { key, version } = PRAYER_STATE_FORMAT;
  const value = { location, settings: DEFAULT_PRAYER_SETTINGS, confirmedTimeZone: null };
  await phone.page.evaluate(item => window.halqa.services.storage.setItem(item.key, item.text), {
    key,
    text: JSON.stringify({ version, value }),
  });
  await phone.restart();
}
