import { createTestUser } from '../../dev/testing/createTestUser';
import { choosePrayerLocation } from '../support/choosePrayerLocation';
import { openPhone } from '../support/openPhone';
import type { Phone } from '../support/Phone';
import type { Capture, Scene } from '../support/scene';
import { scrollTo } from '../support/scrollTo';

const TOAST_TEXT = /^Showing times for/;

async function captureLocationPicker(phone: Phone, capture: Capture): Promise<void> {
  await phone.press('Choose a location');
  await phone.waitForControl('Albania');
  await capture(phone, 'countries');
  await phone.press('Use my location');
  await phone.waitForControl('Open settings');
  await capture(phone, 'location-denied');
  await phone.page.evaluate(() => {
    window.halqa.services.location.getCurrentPosition = async () => ({ failure: 'unavailable' });
  });
  await phone.press('Use my location');
  await phone.waitForText(/^Your location could not be found/);
  await capture(phone, 'location-unavailable');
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
  await phone.press(/^Calculation/);
  await phone.press(/^Increase: Maghrib/);
  await capture(phone, 'settings');
  await scrollTo(phone, /^MATCH YOUR MOSQUE/);
  await capture(phone, 'adjustments');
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
  await phone.setTime(Date.parse('2027-03-08T20:00+03:00'));
  await phone.getByText('Tomorrow is Eid').scrollIntoViewIfNeeded();
  await capture(phone, 'ramadan-last-evening');
  await phone.setTime(Date.parse('2027-03-09T09:00+03:00'));
  await phone.getByText('Eid Mubarak').scrollIntoViewIfNeeded();
  await capture(phone, 'ramadan-eid');
  await phone.press('Back');
}

/** Chicago at night and at dawn, offline. */
async function captureTwelveHourClock(capture: Capture): Promise<void> {
  const phone = await openPhone({
    user: await createTestUser({ displayName: 'Elif' }),
    timeZone: 'America/Chicago',
    now: Date.parse('2027-02-11T22:10-06:00'),
  });
  await phone.page.evaluate(() => {
    window.halqa.services.locale.uses24HourClock = () => false;
  });
  await phone.setOffline(true);
  await choosePrayerLocation(phone, 'Chicago');
  await phone.getByText(TOAST_TEXT).waitFor({ state: 'detached' });
  await capture(phone, 'twelve-hour-night-offline');
  await phone.press('30 days');
  await phone.waitForControl(/Today/, 'group');
  await capture(phone, 'twelve-hour-month');
  await phone.press('Back');
  await phone.setTime(Date.parse('2027-02-12T06:00-06:00'));
  await phone.press('Home', 'tab');
  await phone.waitForText('FAJR ENDS');
  await capture(phone, 'twelve-hour-home-dawn');
}

async function captureLoadingAndErrors(capture: Capture): Promise<void> {
  const phone = await openPhone({ user: await createTestUser(), timeZone: 'Europe/Istanbul' });
  await phone.press('Prayer', 'tab');
  await phone.page.route('**/towns/countries.json', route => route.fulfill({ status: 404 }));
  await phone.press('Choose a location');
  await phone.waitForControl('Try again');
  await capture(phone, 'countries-error');
  await phone.page.unroute('**/towns/countries.json');
  await phone.press('Try again');
  await phone.press('Back');

  await phone.page.route('**/diyanet/*', () => undefined);
  await phone.press('Choose a location');
  await phone.fill('Search for a town or country', 'Konya');
  await phone
    .getByRole('button', /^Konya /)
    .first()
    .click();
  await phone.getByText(TOAST_TEXT).waitFor({ state: 'detached' });
  await capture(phone, 'today-loading');

  // No input makes the calculation fail, so the cache's write is made to throw.
  await phone.page.evaluate(() => {
    const { storage } = window.halqa.services;
    const { setItem } = storage;
    storage.setItem = (key, text) => {
      if (key === 'prayerDays') throw new Error('Simulated failure.');
      return setItem(key, text);
    };
  });
  await phone.press(/^Location/);
  await phone.fill('Search for a town or country', 'Berlin');
  await phone
    .getByRole('button', /^Berlin /)
    .first()
    .click();
  await phone.waitForControl('Try again');
  await phone.getByText(TOAST_TEXT).waitFor({ state: 'detached' });
  await scrollTo(phone, 'Prayer times');
  await capture(phone, 'today-error');
}

/** From no location to Ramadan, a location under the midnight sun, and the rarer states. */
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

  await captureTwelveHourClock(capture);
  await captureLoadingAndErrors(capture);
};
