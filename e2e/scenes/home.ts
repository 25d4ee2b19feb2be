import { describeFamilyGroup } from '../../dev/seed/familyGroup';
import { createTestGroup, getJuzUnitId } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { BERLIN } from '../../dev/testing/sampleLocations';
import { listDatesBefore, seedReadingDates } from '../../dev/testing/seedReadingDates';
import { openPhone } from '../support/openPhone';
import { waitUntilSynced } from '../support/queueSteps';
import type { Scene } from '../support/scene';
import { storePrayerLocation } from '../support/storePrayerLocation';

/** Home for a new user, on an ordinary day, on a Friday in Ramadan, with many parts and after a release. */
export const runScene: Scene = async capture => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const ayse = await createTestUser({ displayName: 'Ayşe' });
  const now = Date.parse('2027-01-11T12:40+01:00');
  const phone = await openPhone({ user: elif, timeZone: BERLIN.timeZone, now });
  await phone.waitForControl('New group');
  await capture(phone, 'new-user');

  const { groupId } = await createTestGroup(describeFamilyGroup(ayse, elif));
  await seedReadingDates(elif.userId, listDatesBefore('2027-01-11', 6));
  await storePrayerLocation(phone, BERLIN);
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

  await phone.press('Log one page: Juz 5');
  await waitUntilSynced(phone);
  await elif.call('releaseUnit', { groupId, unitId: getJuzUnitId(5) });
  await phone.getByText('No longer open').scrollIntoViewIfNeeded();
  await capture(phone, 'part-released');
};
