import { createTestGroup, type TestGroupOptions } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { openPhone } from '../support/openPhone';
import type { Scene } from '../support/scene';

export const runScene: Scene = async capture => {
  const user = await createTestUser({ displayName: 'Elif' });
  const creator = await createTestUser({ displayName: 'Yusuf Demir' });
  const createPublicGroup = (
    takenCount: number,
    options: Partial<TestGroupOptions>,
  ): Promise<unknown> =>
    createTestGroup({
      creator,
      visibility: 'public',
      getHolding: ({ index }) =>
        index > takenCount
          ? null
          : { holder: { userId: `reader${index}`, displayName: 'Reader' }, pagesRead: 26 - index },
      ...options,
    });
  await createPublicGroup(6, { title: '東京の家族でクルアーン' });
  await createPublicGroup(30, { title: 'ختمة مسجد النور', members: [user] });
  await createPublicGroup(40, { title: 'Cuma akşamı Cevşen halkası', type: 'jawshan' });
  await createPublicGroup(22, {
    title: 'Ramadan hatim of the Central Mosque',
    description: 'For everyone who has passed away this year. All are welcome.',
  });

  const phone = await openPhone({ user });
  await phone.press('Groups', 'tab');
  await phone.press('Discover');
  await phone.waitForControl(/^Details: Ramadan hatim/);
  await capture(phone, 'list');
  await phone.fill('Search public groups', 'no such title');
  await phone.waitForText('No group found');
  await capture(phone, 'no-match');
  await phone.setOffline(true);
  await phone.waitForText(/needs an internet connection/);
  await capture(phone, 'offline');
  await phone.setOffline(false);

  await phone.fill('Search public groups', 'central mosque');
  await phone.press(/^Details: Ramadan hatim/);
  await capture(phone, 'details');
  await phone.press('Report or block');
  await phone.press('Spam or a scam', 'radio');
  await capture(phone, 'report');
  await phone.press('Send the report');
  await phone.waitForText('Thank you');
  await phone.press(/^Block Yusuf/, 'switch');
  await capture(phone, 'report-sent');

  await phone.press('Done');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press('More', 'tab');
  await phone.press('Blocked people');
  await capture(phone, 'blocked');
};
