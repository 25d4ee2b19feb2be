import { describeFamilyGroup } from '../../dev/seed/familyGroup';
import { createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { listDatesBefore, seedReadingDates } from '../../dev/testing/seedReadingDates';
import { DEFAULT_PRAYER_SETTINGS } from '../../src/features/prayerTimes/prayerSettings';
import { PRAYER_STATE_FORMAT } from '../../src/services/prayerTimetable';
import { openPhone } from '../support/openPhone';
import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';

const BERLIN = {
  name: 'Berlin',
  region: 'Berlin',
  countryCode: 'DE',
  latitude: 52.52,
  longitude: 13.41,
  timeZone: 'Europe/Berlin',
  diyanetTable: null,
};

async function storeLocation(phone: Phone): Promise<void> {
  const { key, version } = PRAYER_STATE_FORMAT;
  const value = { location: BERLIN, settings: DEFAULT_PRAYER_SETTINGS, confirmedTimeZone: null };
  await phone.page.evaluate(item => window.halqa.services.storage.setItem(item.key, item.text), {
    key,
    text: JSON.stringify({ version, value }),
  });
  await phone.restart();
}

/** Home for a new user, on an ordinary day, on a Friday in Ramadan and with many parts. */
export const runScene: Scene = async capture => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const ayse = await createTestUser({ displayName: 'Ayşe' });
  const now = Date.parse('2027-01-11T12:40+01:00');
  const phone = await openPhone({ user: elif, timeZone: BERLIN.timeZone, now });
  await phone.waitForControl('New group');
  await capture(phone, 'new-user');

  await createTestGroup(describeFamilyGroup(ayse, elif));
  await seedReadingDates(elif.userId, listDatesBefore('2027-01-11', 6));
  await storeLocation(phone);
  await phone.waitForControl('6 days Streak');
  await phone.waitForText('12 of 20 pages');
  await capture(phone, 'ordinary-day');

  await phone.press('Log one page: Juz 5');
  await phone.waitForControl('7 days New badge');
  await capture(phone, 'new-badge');
  await phone.press('7 days New badge');
  await phone.press('Alhamdulillah');
  await phone.press(/^Make a plan/);
  await phone.press('Start the plan');
  await phone.press('Back');

  await phone.setTime(Date.parse('2027-02-12T09:00+01:00'));
  await phone.getByRole('button', /^MY PLAN/).evaluate(card => card.scrollIntoView());
  await capture(phone, 'plan-and-friday');
  await phone.getByRole('button', /^Jawshan al-Kabir/).scrollIntoViewIfNeeded();
  await capture(phone, 'bottom');

  await createTestGroup({
    title: 'Ramadan evenings at the Şehitlik mosque',
    creator: ayse,
    splitMode: 'pageRange',
    pagesPerUnit: 5,
    getHolding: ({ index }) => (index === 12 ? { holder: elif, pagesRead: 2 } : null),
  });
  await phone.getByRole('button', '2 more parts').scrollIntoViewIfNeeded();
  await capture(phone, 'many-parts');
};
