import { Timestamp } from 'firebase-admin/firestore';
import { describeFamilyGroup } from '../../dev/seed/familyGroup';
import { createReaders, createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { collections } from '../../functions/src/database/references';
import { DAY_MS } from '../../functions/src/limits/rateLimit';
import { openPhone } from '../support/openPhone';
import type { Phone } from '../support/Phone';
import type { Capture, Scene } from '../support/scene';

async function capturePartTools(phone: Phone, capture: Capture): Promise<void> {
  await phone.press('Juz 13, Free');
  await capture(phone, 'juz-free');

  await phone.press('Split into page ranges');
  await phone.press('Increase: Number of parts');
  await capture(phone, 'split');
  await phone.press('Split');
  await phone.press('Options: Juz 13 · Pages 249–255');
  await capture(phone, 'part-menu');
  await phone.press('Give to a member');
  await phone.press(/Mehmet Kaya/, 'radio');
  await capture(phone, 'assign');
  await phone.press('Give to Mehmet Kaya');
  await phone.press('Options: Juz 13 · Pages 242–248');
  await phone.press('Give to someone without the app');
  await phone.fill('Their name', 'Aunt Hatice');
  await capture(phone, 'guest');
  await phone.press('Save');
  await phone.waitForControl('+1 page');
  await capture(phone, 'juz-split');
  await phone.press('Options: Juz 13 · Pages 249–255');
  await capture(phone, 'held-part-menu');
  await phone.press('Close');
  await phone.press('Options: Juz 13 · Pages 256–261');
  await phone.press('Take only some pages');
  await capture(phone, 'take-some');
  await phone.press('Close');
  await phone.press('Back');
}

async function captureMemberTools(phone: Phone, capture: Capture): Promise<void> {
  await phone.press('Group options');
  await phone.press('Who is behind');
  await phone.waitForControl(/^Send a reminder/);
  await capture(phone, 'behind');
  await phone.press('Release: Juz 7');
  await capture(phone, 'release-other');
  await phone.press('Cancel');
  await phone.press('Remind all of them');
  await phone.getByRole('button', 'Remind all of them').waitFor({ state: 'hidden' });
  await capture(phone, 'behind-reminded');
  await phone.press('Back');
  await phone.press('Group options');
  await phone.press('Share out evenly');
  await phone.press(/^Everyone without a part/, 'checkbox');
  await capture(phone, 'share-out');
  await phone.press('Back');

  await phone.press('14 members');
  await phone.press(/Elif/);
  await capture(phone, 'member-menu');
  await phone.press('Close');
  await phone.press(/Mehmet Kaya/);
  await phone.press('Remove from the group');
  await capture(phone, 'remove');
  await phone.press('Cancel');
  // Only a member with an account is listed after removal.
  await phone.press(/Hasan/);
  await phone.press('Remove from the group');
  await phone.waitForText('Remove Hasan?');
  await phone.press('Remove from the group');
  await phone.waitForControl('Removed members');
  await capture(phone, 'members');
  await phone.fill('Search by name', 'zz');
  await capture(phone, 'members-no-match');
  await phone.press('Removed members');
  await capture(phone, 'removed-members');
  await phone.press('Close');
  await phone.press('Back');
}

async function captureGroupTools(phone: Phone, capture: Capture): Promise<void> {
  await phone.press('Invite');
  await phone.press('Replace the code');
  await capture(phone, 'reset-code');
  await phone.press('Cancel');
  await phone.press('Back');

  for (const [item, stateName] of [
    ['Leave group', 'leave'],
    ['Delete group', 'delete'],
  ] as const) {
    await phone.press('Group options');
    await phone.press(item);
    await capture(phone, stateName);
    await phone.press('Cancel');
  }

  await phone.press('Group options');
  await phone.press('Edit group');
  await capture(phone, 'edit');
  await phone.press('Limit parts per member', 'switch');
  await phone.press('Increase: Unfinished parts at a time');
  await capture(phone, 'edit-large-groups');
  await phone.press('Save');
  await phone.waitForControl('Group options');
}

/** The creator's tools, from splitting a juz to the next round. */
export const runScene: Scene = async capture => {
  const ayse = await createTestUser({ displayName: 'Ayşe' });
  const elif = await createTestUser({ displayName: 'Elif' });
  const hasan = await createTestUser({ displayName: 'Hasan' });
  const family = describeFamilyGroup(ayse, elif, [hasan]);
  const { groupId } = await createTestGroup({
    ...family,
    members: [elif, hasan, ...createReaders(1, () => 'Yasemin Çelik'), ...(family.members ?? [])],
    createdAt: Date.now() - 6 * DAY_MS,
  });
  const updatedAt = Timestamp.fromMillis(Date.now() - 4 * DAY_MS);
  const unitRefs = await collections.units(groupId).listDocuments();
  await Promise.all(unitRefs.map(unitRef => unitRef.update({ updatedAt })));

  const phone = await openPhone({ user: ayse });
  await phone.openLink(`halqa://groups/${groupId}`);
  await phone.press('Group options');
  await capture(phone, 'menu');
  await phone.press('Close');
  await capturePartTools(phone, capture);
  await captureMemberTools(phone, capture);
  await captureGroupTools(phone, capture);

  const completed = await createTestGroup({
    ...family,
    type: 'jawshan',
    title: 'Friday Jawshan',
    closingHolder: elif,
  });
  await phone.openLink(`halqa://groups/${completed.groupId}/completion`);
  await phone.waitForControl('Start the next round');
  await capture(phone, 'completion');
  await phone.press('Start the next round');
  await capture(phone, 'next-round');
  await phone.press('Start the next round');
  await phone.waitForText('Round 2 · 1 completed so far');
  await capture(phone, 'round-2');
  await phone.press('Group options');
  await phone.press('Who is behind');
  await capture(phone, 'behind-empty');
  await phone.press('Back');
  await phone.press('Section 3, Free');
  await phone.press('Take this and the next sections');
  await capture(phone, 'take-sections');
  await phone.press('Take sections 3–7');
  await phone.waitForControl('Mark as read');
  await capture(phone, 'section');
};
