import { describeWithSources } from '../content/describeWithSources';
import { createTestUser } from '../dev/testing/createTestUser';
import { choosePrayerLocation } from './support/choosePrayerLocation';
import { openPhone } from './support/openPhone';

const ISTANBUL_AFTERNOON = Date.parse('2027-01-11T14:00+03:00');

async function openPhoneIn(timeZone, now = ISTANBUL_AFTERNOON) {
  return openPhone({ user: await createTestUser(), timeZone, now });
}

const readCountdown = phone => phone.getByRole('timer').last().textContent();

// On 16 and 17 January, İstanbul's calculated times equal its table, which a build may lack.
test("acceptance check 8: today's times and the countdown show in airplane mode", async () => {
  const phone = await openPhoneIn('Europe/Istanbul', Date.parse('2027-01-16T14:00+03:00'));
  await choosePrayerLocation(phone, 'İstanbul');
  await phone.setOffline(true);
  await phone.restart();
  await phone.press('Prayer', 'tab');

  for (const time of ['06:50', '08:20', '13:19', '15:45', '18:08', '19:32']) {
    await phone.waitForText(time);
  }
  await phone.waitForText('ASR BEGINS IN');
  expect(await readCountdown(phone)).toMatch(/^1:4\d:\d\d$/);
});

test('the countdown moves to the next prayer at zero, and after a day in the background', async () => {
  const phone = await openPhoneIn('Europe/Istanbul');
  await choosePrayerLocation(phone, 'İstanbul');

  await phone.setTime(Date.parse('2027-01-16T15:44:58+03:00'));
  await phone.waitForText('MAGHRIB BEGINS IN');

  await phone.setTime(Date.parse('2027-01-17T19:05+03:00'));
  await phone.waitForText('ISHA BEGINS IN');
  expect(await readCountdown(phone)).toMatch(/^0:2\d:\d\d$/);
});

test("a phone in New York shows Kabul's date and clock, and says so", async () => {
  const phone = await openPhoneIn('America/New_York', Date.parse('2027-01-11T20:00-05:00'));
  await choosePrayerLocation(phone, 'Kabul');
  await phone.waitForText(/^Tuesday,? 12 January/);
  await phone.waitForText('12:02');
  await phone.waitForText('These are local times in Kabul. Your phone’s clock is different.');
});

test("after Isha, the countdown names tomorrow's Fajr", async () => {
  const phone = await openPhoneIn('Europe/Istanbul', Date.parse('2027-01-16T22:00+03:00'));
  await choosePrayerLocation(phone, 'İstanbul');
  await phone.waitForText('Tomorrow 06:49');
});

test('after the last iftar, the Ramadan screen announces Eid', async () => {
  const phone = await openPhoneIn('Europe/Istanbul', Date.parse('2027-03-08T20:00+03:00'));
  await choosePrayerLocation(phone, 'İstanbul');
  await phone.press('Ramadan');
  await phone.waitForText('Tomorrow is Eid');
});

test('only the first location asks for the notification permission', async () => {
  const phone = await openPhoneIn('Europe/Istanbul');
  await phone.page.evaluate(() => {
    window.requestCount = 0;
    window.halqa.services.notifications.requestPermission = async () => ++window.requestCount > 0;
  });
  await choosePrayerLocation(phone, 'İstanbul');
  await choosePrayerLocation(phone, 'Konya');
  expect(await phone.page.evaluate(() => window.requestCount)).toBe(1);
});

test('a Hijri offset of −1 applies to every screen', async () => {
  const phone = await openPhoneIn('Europe/Istanbul');
  await choosePrayerLocation(phone, 'İstanbul');
  await phone.press('Calculation Diyanet');
  await phone.press('Decrease: 3 Sha‘ban 1448');
  await phone.press('Back');

  await phone.waitForText(/2 Sha‘ban 1448$/);
  await phone.press('30 days');
  await phone.getByRole('group', /Today/).getByText('2 Sha‘ban 1448').waitFor();
  await phone.press('Back');
  await phone.press('Ramadan');
  await phone.waitForText('29 days to go');
  await phone.press('Back');
  await phone.press('Home', 'tab');
  await phone.waitForText(/2 Sha‘ban 1448$/);
});

test('"Use my location" names the nearest town, and a new time zone offers an update', async () => {
  const phone = await openPhoneIn('Europe/Berlin');
  const context = phone.page.context();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 49.7939, longitude: 9.9512 });
  await phone.press('Prayer', 'tab');
  await phone.press('Choose a location');
  await phone.press('Use my location');
  await phone.waitForControl('Location: Würzburg');

  await phone.page.evaluate(() => {
    window.halqa.services.clock.getTimeZone = () => 'Asia/Riyadh';
  });
  await phone.setForeground(true);
  await phone.press('Keep it');
  await phone.getByRole('button', 'Update location').waitFor({ state: 'detached' });
});

describeWithSources(
  ['diyanetTables', 'diyanetDistricts'],
  'without the location permission',
  () => {
    test('the user chooses a country, a province and a district', async () => {
      const phone = await openPhoneIn('Europe/Istanbul');
      await phone.press('Prayer', 'tab');
      await phone.press('Choose a location');
      await phone.press('Use my location');
      await phone.waitForControl('Open settings');

      await phone.press('Türkiye');
      await phone.press('Adana');
      await phone.press('Ceyhan');
      await phone.waitForControl('Location: Ceyhan');
      await phone.waitForControl('Diyanet table');
    });
  },
);
