import { randomUUID } from 'node:crypto';
import { collections } from '../dev/testing/admin';
import { createTestGroup } from '../dev/testing/createTestGroup';
import { createTestUser } from '../dev/testing/createTestUser';
import { openPhone } from './support/openPhone';

let title, group, phone;

beforeEach(async () => {
  const tag = randomUUID().slice(-12);
  title = `RAMAZAN HATMİ ${tag}`;
  const creator = await createTestUser({ displayName: 'Ayşe' });
  group = await createTestGroup({ creator, title, visibility: 'public' });
  phone = await openPhone({ user: await createTestUser({ displayName: 'Elif' }) });
  await phone.press('Groups', 'tab');
  await phone.press('Discover');
  await phone.fill('Search public groups', `hatmi ${tag}`);
});

test('acceptance check 7: a public group is found in Discover, and Join works', async () => {
  await phone.press(`Join: ${title}`);

  await phone.waitForControl('2 members');
});

test('a report from Discover reaches the server', async () => {
  await phone.press(`Details: ${title}`);
  await phone.press('Report or block');
  await phone.press('Spam or a scam', 'radio');
  await phone.press('Send the report');

  await phone.waitForText('Your report has been sent for review.');
  expect((await collections.reports().where('groupId', '==', group.groupId).get()).size).toBe(1);
});

test('blocking a creator hides their group', async () => {
  await phone.press(`Details: ${title}`);
  await phone.press('Report or block');
  await phone.press(/^Block Ayşe/, 'switch');
  await phone.press('Back');
  await phone.press('Back');

  await phone.waitForText('No group found');
});
