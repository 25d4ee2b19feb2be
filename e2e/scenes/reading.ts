import { describeFamilyGroup } from '../../dev/seed/familyGroup';
import { createSampleReaders, pickReader } from '../../dev/seed/sampleReaders';
import { ports } from '../../dev/testing/admin';
import { ALL_PAGES, createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

/** From the first page of a part to the closing prayer. */
export const runScene: Scene = async capture => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const ayse = await createTestUser({ displayName: 'Ayşe' });
  const readers = createSampleReaders(12);
  const mosque = await createTestGroup({
    title: 'Friday circle',
    creator: ayse,
    splitMode: 'pageRange',
    pagesPerUnit: 7,
    getHolding: ({ index, startPage }) => {
      if (startPage === 102) return { holder: elif, pagesRead: 5 };
      return startPage % 3 === 2 && index > 3
        ? null
        : { holder: pickReader(readers, startPage), pagesRead: index < 4 ? ALL_PAGES : 3 };
    },
  });
  await createTestGroup(describeFamilyGroup(ayse, elif));

  const phone = await openPhone({ user: elif });
  await phone.waitForText('12 of 20 pages');
  await capture(phone, 'home');
  await phone.press(/^Family hatim/);
  await phone.waitForControl('Juz 13, Free');
  await capture(phone, 'group');
  await phone.press('13 members');
  await phone.waitForText('Creator');
  await capture(phone, 'members');
  await phone.press('Back');
  await phone.press('Juz 13, Free');
  await capture(phone, 'juz-free');
  await phone.press('Back');

  await phone.press(/^Juz 5,/);
  await phone.press('12 of 20 pages');
  await phone.fill('Pages read', '94');
  await phone.press('Save');
  await capture(phone, 'juz-typed-invalid');
  await phone.press('Close');
  await phone.press('Release');
  await capture(phone, 'juz-release');
  await phone.press('Cancel');

  await phone.setOffline(true);
  await phone.press('+1 page');
  await phone.press('+1 page');
  await capture(phone, 'juz-pending');
  await phone.press('Back');
  await capture(phone, 'group-offline');
  await phone.press('Back');
  await capture(phone, 'home-offline');
  await phone.openLink(`halqa://groups/${mosque.groupId}`);
  await phone.waitForControl('Try again');
  await capture(phone, 'group-never-stored');
  await phone.setOffline(false);

  await phone.waitForControl(/^Juz 6,/);
  await capture(phone, 'group-page-ranges');
  await phone.press(/^Juz 6,/);
  await capture(phone, 'juz-page-ranges');

  const lastPage = await createTestGroup({
    creator: ayse,
    createdAt: Date.now() - 5 * 86_400_000,
    getHolding: ({ index }) =>
      index === 30
        ? { holder: elif, pagesRead: 22 }
        : { holder: pickReader(readers, index), pagesRead: ALL_PAGES },
  });
  await phone.openLink(`halqa://groups/${lastPage.groupId}`);
  await phone.press(/^Juz 30,/);
  await phone.press('+1 page');
  await capture(phone, 'last-page');
  await phone.press('Yes, I have read it');
  await phone.waitForText('It is yours, Elif');
  await capture(phone, 'completion');
  await phone.press('Hand over to another member');
  await phone.press(/Ayşe/, 'radio');
  await capture(phone, 'hand-over');
  await phone.press('Hand over to Ayşe');

  const creatorPhone = await openPhone({ user: ayse });
  await creatorPhone.press(/^Notifications, 2 new/);
  await capture(creatorPhone, 'inbox');
  await creatorPhone.openLink('halqa://groups/removed_1');
  await creatorPhone.waitForText('This is no longer available to you.');
  await capture(creatorPhone, 'group-denied');
  await creatorPhone.press('Back');
  await creatorPhone.page.route(`**:${ports.firestore}/**`, () => undefined);
  await creatorPhone.openLink(`halqa://groups/${mosque.groupId}`);
  await capture(creatorPhone, 'group-loading');
};
