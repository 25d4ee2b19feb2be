import { createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { interruptReads } from '../support/interruptReads';
import { openPhone } from '../support/openPhone';
import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';

/** The buttons that lead from a group to each screen. */
const BUTTONS_BY_SCREEN = {
  members: ['1 member'],
  juz: ['Juz 2, Free'],
  invite: ['Invite'],
  edit: ['Group options', 'Edit group'],
  behind: ['Group options', 'Who is behind'],
  'next-round': ['Group options', 'Start the next round'],
  'part-reader': ['Continue juz 1 · page 1'],
};

/** A group's screens share its data. With another id in its snapshots, they have to load their own. */
async function replaceGroupId(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => {
    const { groups } = window.halqa.services;
    const { watchGroup } = groups;
    groups.watchGroup = (groupId, observer) =>
      watchGroup(groupId, {
        ...observer,
        next(group) {
          observer.next({ ...group, id: 'other_1' });
        },
      });
  });
}

/** Each screen of the groups while its data loads, and after that has failed. */
export const runScene: Scene = async capture => {
  const user = await createTestUser({ displayName: 'Elif' });
  const { groupId, inviteCode } = await createTestGroup({
    creator: user,
    getHolding: ({ index }) => (index === 1 ? { holder: user } : null),
  });

  for (const [outcome, stateName] of [
    ['pending', 'loading'],
    ['failed', 'error'],
  ] as const) {
    const phone = await openPhone();
    await phone.waitForControl('English', 'radio');
    await interruptReads(phone, outcome, [
      'watchMyGroups',
      'watchMembers',
      'watchNotifications',
      'searchGroups',
      'getGroupPreview',
    ]);
    await phone.signIn(user);

    async function captureState(screenName: string): Promise<void> {
      if (outcome === 'failed') await phone.waitForControl('Try again');
      else await phone.getByRole('progressbar').first().waitFor();
      await capture(phone, `${screenName}-${stateName}`);
    }

    await captureState('home');
    await phone.press('Notifications');
    await captureState('inbox');
    await phone.press('Back');
    await phone.press('Groups', 'tab');
    await captureState('list');
    await phone.press('Discover');
    await captureState('discover');
    await phone.openLink(`halqa://join/${inviteCode}`);
    await phone.waitForText('Join a group');
    await captureState('join');

    await replaceGroupId(phone);
    await phone.openLink(`halqa://groups/${groupId}`);
    await phone.waitForControl('1 member');
    await interruptReads(phone, outcome, ['watchGroup', 'watchUnits']);
    for (const [screenName, buttonNames] of Object.entries(BUTTONS_BY_SCREEN)) {
      for (const buttonName of buttonNames) await phone.press(buttonName);
      await captureState(screenName);
      await phone.press('Back');
    }
    await phone.openLink('halqa://groups/other_2');
    await captureState('group');
    await phone.openLink('halqa://groups/other_3/completion');
    await captureState('completion');
  }
};
