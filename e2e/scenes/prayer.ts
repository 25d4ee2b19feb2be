import { createTestUser } from '../../dev/testing/createTestUser';
import { choosePrayerLocation } from '../support/choosePrayerLocation';
import { openPhone } from '../support/openPhone';
import type { Phone } from '../support/Phone';
import type { Capture, Scene } from '../support/scene';

const TOAST_TEXT = /^Showing times for/;

async function scrollTo(phone: Phone, text: string | RegExp): Promise<void> {
  await phone
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

async function captureLocationPicker(phone: Phone, capture: Capture): Promise<void> {
  await phone.press('Choose a location');
  await phone.waitForControl('Albania');
  await capture(phone, 'countries');
  await phone.press('Use my location');
  await phone.waitForControl('Open settings');
  await capture(phone, 'location-denied');
  await phone.fill('Search for a town or country', 'zzqq');
  await phone.waitForText(/^No place was found/);
  await capture(phone, 'search-empty');
  await phone.fill('Search for a town or country', 'tur');
  await phone.waitForControl(/^Turin /);
  await capture(phone, 'search');
  await phone.press('Türkiye');
  await phone.waitForControl('Adana');
  await capture(phone, 'provinces');
  await phone.fill('Search in Türkiye', 'istanbul');
  await phone.press('İstanbul');
  await phone.waitForControl('Adalar');
  await capture(phone, 'districts');
  await phone.press('İstanbul');
  await phone.getByText(TOAST_TEXT).waitFor({ state: 'detached' });
}

async function captureSettings(phone: Phone, capture: Capture): Promise<void> {
  await phone.press('Calculation');
  await phone.press(/^Increase: Maghrib/);
  await capture(phone, 'settings');
  await phone.press(/^Method/);
  await capture(phone, 'methods');
  await phone.press('Close');
  await phone.press('Back');
}

async function captureRamadan(phone: Phone, capture: Capture): Promise<void> {
  await phone.press('Ramadan');
  await phone.waitForText('Suhur and iftar');
  await capture(phone, 'ramadan-upcoming');
  await phone.setTime(Date.parse('2027-02-11T16:20+03:00'));
  await phone.waitForText('IFTAR IN');
  await capture(phone, 'ramadan-fasting');
  await scrollTo(phone, 'Suhur and iftar');
  await capture(phone, 'ramadan-table');
  await phone.setTime(Date.parse('2027-03-09T09:00+03:00'));
  await phone.getByText('Eid Mubarak').scrollIntoViewIfNeeded();
  await capture(phone, 'ramadan-eid');
  await phone.press('Back');
}

/** From no location to Ramadan, then a location under the midnight sun. */
export const runScene: Scene = async capture => {
  const phone = await openPhone({
    user: await createTestUser({ displayName: 'Elif' }),
    timeZone: 'Europe/Istanbul',
    now: Date.parse('2027-01-11T13:57+03:00'),
  });
  await phone.openLink('halqa://ramadan');
  await phone.waitForText('28 days to go');
  await capture(phone, 'ramadan-no-location');
  await phone.press('Back');
  await phone.openLink('halqa://prayer');
  await phone.waitForText(/^Choose your town to see/);
  await capture(phone, 'no-location');
  await captureLocationPicker(phone, capture);

  await capture(phone, 'today');
  await scrollTo(phone, 'Voluntary prayers');
  await capture(phone, 'voluntary');
  await phone.press('30 days');
  await phone.waitForControl(/Today/, 'group');
  await capture(phone, 'month');
  await phone.press('Back');
  await phone.press('Home', 'tab');
  await capture(phone, 'home');
  await phone.press('Prayer', 'tab');
  await captureRamadan(phone, capture);

  await phone.setTime(Date.parse('2027-05-10T09:00+03:00'));
  await choosePrayerLocation(phone, 'Tromsø');
  await phone.getByText(TOAST_TEXT).waitFor({ state: 'detached' });
  await captureSettings(phone, capture);
  await phone.page.evaluate(() => {
    window.halqa.services.clock.getTimeZone = () => 'Asia/Riyadh';
  });
  await phone.setForeground(true);
  await scrollTo(phone, 'Prayer times');
  await capture(phone, 'travelled-estimated');
  await phone.press('Ramadan');
  await scrollTo(phone, 'Suhur and iftar');
  await capture(phone, 'ramadan-unmeasured');
};
