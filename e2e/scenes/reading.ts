import { describeFamilyGroup } from '../../dev/seed/familyGroup';
import { createSampleReaders, pickReader } from '../../dev/seed/sampleReaders';
import { ALL_PAGES, createTestGroup, type Reader } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { seedNotifications } from '../../dev/testing/seedNotifications';
import type { NotificationPayload } from '../../src/features/notifications/notification';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

function listSampleNotifications(groupId: string, actor: Reader): NotificationPayload[] {
  const group = { groupId, groupTitle: 'Friday circle', groupType: 'quran' } as const;
  const event = { ...group, actorId: actor.userId, actorName: actor.displayName };
  const part = { ...event, index: 6, startPage: 102, endPage: 108, unitCount: 1 };
  return [
    { ...part, type: 'unitTaken', unitCount: 3, othersUnitCount: 12 },
    { ...event, type: 'readingReminder' },
    { ...part, type: 'unitAssigned' },
    { ...part, type: 'unitReleased' },
    { ...group, type: 'roundStarted' },
    { ...group, type: 'removedFromGroup' },
  ];
}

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
  await phone.waitForText(/^Creator/);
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
  await phone.waitForText('Fatma Doğan');
  await capture(phone, 'juz-page-ranges');
  await phone.press('I finished all of it');
  await capture(phone, 'juz-finished');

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
  await phone.press('Read the closing prayer');
  await phone.waitForText(/^Al-Fatiha/);
  await capture(phone, 'closing-prayer');
  await phone.press('Back');
  await phone.press('Hand over to another member');
  await phone.press(/Ayşe/, 'radio');
  await capture(phone, 'hand-over');
  await phone.press('Hand over to Ayşe');

  const creatorPhone = await openPhone({ user: ayse });
  await creatorPhone.press(/^Notifications, 2 new/);
  await capture(creatorPhone, 'inbox');
  await seedNotifications(ayse.userId, listSampleNotifications(mosque.groupId, elif));
  await creatorPhone.waitForText('A new round has begun');
  await capture(creatorPhone, 'inbox-full');
  await creatorPhone.openLink(`halqa://groups/${lastPage.groupId}`);
  await creatorPhone.waitForControl(/^Juz 30, Done/);
  await capture(creatorPhone, 'group-completed');
  await creatorPhone.openLink('halqa://groups/removed_1');
  await creatorPhone.waitForText('This is no longer available to you.');
  await capture(creatorPhone, 'group-denied');
};
