import { collections, firestore } from '../dev/testing/admin';
import { ALL_PAGES, createTestGroup } from '../dev/testing/createTestGroup';
import { createTestUser } from '../dev/testing/createTestUser';
import { readAll, readGroup } from '../dev/testing/readState';
import { waitUntil } from '../dev/testing/waitUntil';
import { openPhone } from './support/openPhone';

const readLogs = user => readAll(collections.readingLogs().where('userId', '==', user.userId));

async function openJawshan(user) {
  const phone = await openPhone({ user });
  await phone.openLink('halqa://jawshan');
  return phone;
}

function createGroupHoldingSection1(title, holder) {
  return createTestGroup({
    title,
    type: 'jawshan',
    creator: holder,
    getHolding: ({ index }) => (index === 1 ? { holder } : null),
  });
}

test('two members complete a Jawshan group from the reader', async () => {
  const ayse = await createTestUser({ displayName: 'Ayşe' });
  const elif = await createTestUser({ displayName: 'Elif' });
  const { groupId } = await createTestGroup({
    title: 'Family Jawshan',
    type: 'jawshan',
    creator: ayse,
    members: [elif],
    getHolding: ({ index }) => {
      if (index === 1) return { holder: ayse };
      return index <= 3 ? null : { holder: index <= 50 ? ayse : elif, pagesRead: ALL_PAGES };
    },
  });
  const elifPhone = await openPhone({ user: elif });
  await elifPhone.openLink(`halqa://groups/${groupId}`);
  await elifPhone.press('Section 2, Free');
  await elifPhone.press('Take this and the next sections');
  await elifPhone.press('Take sections 2–3');
  await elifPhone.waitForControl('Release');
  await elifPhone.press('Back');

  const aysePhone = await openJawshan(ayse);
  await aysePhone.press('Section 1, Your part · Family Jawshan');
  await aysePhone.press('Mark as read');
  await elifPhone.waitForControl(/^Section 1, Done/);
  await elifPhone.press('Continue: Section 2');
  await elifPhone.press('Mark as read');
  await elifPhone.press('Next section');
  await elifPhone.press('Mark as read');
  await elifPhone.press('Yes, I have read it');

  await elifPhone.waitForText('It is yours, Elif');
  await elifPhone.press('Read the closing prayer');
  await elifPhone.waitForText(/^Allāhumma rabbanā/);
  expect(await readGroup(groupId)).toMatchObject({ status: 'completed', pagesRead: 100 });
});

test('a double tap logs a section for only one of the two groups that it is held in', async () => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const groups = [
    await createGroupHoldingSection1('Family', elif),
    await createGroupHoldingSection1('Mosque', elif),
  ];
  const countReadSections = async () =>
    (await Promise.all(groups.map(({ groupId }) => readGroup(groupId)))).map(
      group => group.pagesRead,
    );
  const phone = await openJawshan(elif);
  await phone.press(/^Section 1, Your part/);

  await phone.getByRole('button', 'Mark as read').dblclick();
  await waitUntil(async () => (await countReadSections()).includes(1));
  await phone.press('Back');

  await phone.waitForControl(/^Section 1, Your part/);
  expect((await countReadSections()).sort()).toEqual([0, 1]);
});

test('undo takes a section back from its group', async () => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const { groupId } = await createGroupHoldingSection1('Family', elif);
  const phone = await openJawshan(elif);
  await phone.press(/^Section 1, Your part/);
  await phone.press('Mark as read');
  await waitUntil(async () => (await readGroup(groupId)).pagesRead === 1);

  await phone.press('Undo');

  await waitUntil(async () => (await readGroup(groupId)).pagesRead === 0);
  await phone.waitForText('Your part in “Family”');
});

test('a section read alone is logged once, also after an undo', async () => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const phone = await openJawshan(elif);
  await phone.press('Start reading');
  await phone.setOffline(true);

  await phone.press('Mark as read');
  await phone.press('Undo');
  await phone.press('Mark as read');
  await phone.setOffline(false);

  await waitUntil(async () => (await readLogs(elif)).length > 0);
  expect(await readLogs(elif)).toMatchObject([{ pages: 1, unitId: null }]);
});

test('another phone continues after the last section read', async () => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const preference = firestore.doc(`users/${elif.userId}/preferences/jawshan`);
  const phone = await openJawshan(elif);
  await phone.press('Section 3');
  await phone.press('Mark as read');
  await waitUntil(async () => (await preference.get()).get('entries.3') > 0);

  const otherPhone = await openJawshan(elif);

  await otherPhone.waitForControl('Section 3, Read');
  await otherPhone.waitForControl('Continue: Section 4');
});

test('sections marked offline on two phones are all kept', async () => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const phones = await Promise.all([openJawshan(elif), openJawshan(elif)]);
  for (const [index, phone] of phones.entries()) {
    await phone.press(`Section ${index + 1}`);
    await phone.setOffline(true);
    await phone.press('Mark as read');
    await phone.press('Back');
  }

  await Promise.all(phones.map(phone => phone.setOffline(false)));

  for (const phone of phones) {
    await phone.waitForControl('Section 1, Read');
    await phone.waitForControl('Section 2, Read');
  }
});
