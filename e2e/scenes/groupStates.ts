import { createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { interruptReads } from '../support/interruptReads';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

/** Each screen of the groups while its data loads, and after that has failed. */
export const runScene: Scene = async capture => {
  const user = await createTestUser({ displayName: 'Elif' });
  const { groupId, inviteCode } = await createTestGroup({ creator: user });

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
    await phone.openLink(`halqa://groups/${groupId}`);
    await phone.press('1 member');
    await captureState('members');
    await interruptReads(phone, outcome, ['watchGroup', 'watchUnits']);
    await phone.openLink('halqa://groups/other_1');
    await phone.getByText('1 member').waitFor({ state: 'hidden' });
    await captureState('group');
    await phone.openLink('halqa://groups/other_2/completion');
    await captureState('completion');
  }
};
