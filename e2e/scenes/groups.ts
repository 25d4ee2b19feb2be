import { describeFamilyGroup } from '../../dev/seed/familyGroup';
import { createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

/** Starting and joining a group. */
export const runScene: Scene = async capture => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const ayse = await createTestUser({ displayName: 'Ayşe' });
  const family = await createTestGroup(describeFamilyGroup(ayse, await createTestUser()));
  const phone = await openPhone({ user: elif, state: { hasNotificationPermission: false } });
  await phone.waitForText('No groups yet');
  await capture(phone, 'home-empty');
  await phone.press('Notifications');
  await phone.waitForText('Nothing new');
  await capture(phone, 'inbox-empty-denied');
  await phone.press('Go to my groups');
  await capture(phone, 'list-empty');

  await phone.press('New group');
  await phone.press('Create group');
  await capture(phone, 'create-invalid');
  await phone.fill('Group name', 'Ramadan hatim');
  await phone.press('By pages', 'radio');
  await phone.press(/^Due date/);
  await phone.press('Done');
  await capture(phone, 'create-filled');
  await phone.press('Back');
  await capture(phone, 'create-discard');
  await phone.press('Keep editing');
  await phone.press('Create group');
  await phone.waitForControl('Copy the link');
  await capture(phone, 'invite');
  await phone.press('Open the group');
  await phone.waitForControl('Juz 1, Free');
  await capture(phone, 'group-new');
  await phone.press('Back');

  await phone.press('Enter a code');
  await phone.fill('Invite code', 'abcd efgh');
  await phone.press('Find the group');
  await phone.waitForText(/No group has this code/);
  await capture(phone, 'code-wrong');
  await phone.fill('Invite code', family.inviteCode);
  await phone.press('Find the group');
  await phone.waitForControl('Join');
  await capture(phone, 'join');
  await phone.press('Join');
  await phone.waitForControl('Juz 13, Free');
  await phone.press('Back');
  await capture(phone, 'list');
  await phone.press('Completed', 'radio');
  await capture(phone, 'list-none-completed');
  const completed = await createTestGroup({
    creator: ayse,
    title: 'Friday Jawshan',
    type: 'jawshan',
    closingHolder: ayse,
  });
  await createTestGroup({ creator: ayse, closingHolder: elif });
  await phone.waitForText('100%');
  await capture(phone, 'list-completed');
  await phone.openLink(`halqa://join/${completed.inviteCode}`);
  await phone.waitForText(/has finished its reading/);
  await capture(phone, 'join-completed');
  await phone.openLink(`halqa://join/${family.inviteCode}`);
  await phone.waitForText(/already a member/);
  await capture(phone, 'join-already-member');
  await phone.press('Back');
  await phone.setOffline(true);
  await phone.press('Active', 'radio');
  await capture(phone, 'list-offline');
  await phone.openLink(`halqa://join/${family.inviteCode}`);
  await phone.waitForText(/needs an internet connection/);
  await capture(phone, 'join-offline');
  await phone.press('Back');
  await phone.setOffline(false);

  await phone.openLink('halqa://join/ABCDEFGH');
  await phone.waitForText(/No group has this code/);
  await capture(phone, 'join-wrong-link');
};
