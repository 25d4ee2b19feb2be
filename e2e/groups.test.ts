import { ALL_PAGES } from '../dev/testing/createTestGroup';
import { createTestUser } from '../dev/testing/createTestUser';
import { readGroup, readUnits } from '../dev/testing/readState';
import { createFamily, createFamilyWithJuz5, openGroupAs, openJuzAs } from './support/groupSteps';
import { openPhone } from './support/openPhone';
import { PREVIEW_URL } from './support/Phone';

test('acceptance check 2: a new private Quran group has 30 free juz and an invite link', async () => {
  const phone = await openPhone({ user: await createTestUser() });

  await phone.press('New group');
  await phone.fill('Group name', 'Ramadan hatim');
  await phone.press('Create group');
  await phone.press('Copy the link');
  await phone.press('Open the group');
  await phone.waitForControl('Juz 30, Free');

  expect((await phone.getState()).clipboardText).toMatch(/\/join\/[A-Z2-9]{8}$/);
  expect(await phone.getByRole('button', /^Juz \d+, Free$/).count()).toBe(30);
});

test('acceptance check 3: a second user joins by link and takes juz 5, and the creator sees it', async () => {
  const { creator, inviteCode } = await createFamily();
  const creatorPhone = await openGroupAs(creator);
  const phone = await openPhone({ user: await createTestUser({ displayName: 'Elif' }) });

  await phone.openLink(`${PREVIEW_URL}/join/${inviteCode}`);
  await phone.press('Join');
  await phone.press('Juz 5, Free');
  await phone.press('Take: Juz 5');
  await phone.waitForControl('+1 page');
  await phone.press('Back');

  await phone.waitForControl('Juz 5, Taken, You');
  await creatorPhone.waitForControl('Juz 5, Taken, Elif');
  await creatorPhone.waitForNotification('Elif took Juz 5');
});

test('acceptance check 4: twenty taps read 20 pages and raise the percent on the other phone', async () => {
  const { creator, member } = await createFamilyWithJuz5();
  const creatorPhone = await openGroupAs(creator);
  const phone = await openJuzAs(member, 5);
  await creatorPhone.waitForText('0%');

  for (let tap = 0; tap < 20; tap++) await phone.press('+1 page');

  await phone.waitForControl('20 of 20 pages');
  await creatorPhone.waitForText('20 of 604');
  await creatorPhone.waitForText('3%');
});

test('acceptance check 5: of two users who take juz 7 together, one is told it is already taken', async () => {
  const { creator, member, groupId } = await createFamily();
  const phones = await Promise.all([openJuzAs(creator, 7), openJuzAs(member, 7)]);
  // Holds both requests until both users have tapped, so neither sees the other's result first.
  const heldRoutes = [];
  for (const { page } of phones) {
    await page.route('**/takeUnit', async route => {
      if (heldRoutes.push(route) === 2) await Promise.all(heldRoutes.map(held => held.continue()));
    });
  }

  const outcomes = await Promise.all(
    phones.map(async phone => {
      await phone.press('Take: Juz 7');
      return phone.getByText(/^(\+1 page|Already taken\..*)$/).textContent();
    }),
  );

  const winnerIndex = outcomes.indexOf('+1 page');
  expect(outcomes[1 - winnerIndex]).toMatch(/^Already taken/);
  expect((await readUnits(groupId))[6].holderId).toBe([creator, member][winnerIndex].userId);
});

test('acceptance check 6: the last page completes the group, and the closing prayer is handed over', async () => {
  const { creator, member, groupId } = await createFamily(users => ({
    getHolding: ({ index }) =>
      index === 30
        ? { holder: users.member, pagesRead: 22 }
        : { holder: users.creator, pagesRead: ALL_PAGES },
  }));
  const creatorPhone = await openGroupAs(creator);
  const phone = await openJuzAs(member, 30);
  await creatorPhone.waitForText('99%');

  await phone.press('+1 page');
  await phone.press('Yes, I have read it');
  await phone.waitForText('It is yours, Hasan');
  await creatorPhone.waitForText('Hatim complete');
  await phone.press('Hand over to another member');
  await phone.press(/Ayşe/, 'radio');
  await phone.press('Hand over to Ayşe');

  await creatorPhone.waitForNotification('Hasan handed the closing prayer to you');
  await creatorPhone.waitForText('It is yours, Ayşe');
  expect(await readGroup(groupId)).toMatchObject({
    status: 'completed',
    closingHolderId: creator.userId,
  });
});

test('an invite pasted inside a whole chat message finds the group', async () => {
  const { inviteCode } = await createFamily();
  const phone = await openPhone({ user: await createTestUser() });

  await phone.press('Enter a code');
  await phone.fill('Invite code', `Dear family, the code is ${inviteCode}. See you Friday!`);
  await phone.press('Find the group');

  await phone.waitForText('Created by Ayşe');
});

test('a number typed in Arabic-Indic digits sets the pages read', async () => {
  const phone = await openJuzAs((await createFamilyWithJuz5(3)).member, 5);

  await phone.press('3 of 20 pages');
  await phone.fill('Pages read', ' ١٢ ');
  await phone.press('Save');

  await phone.waitForControl('12 of 20 pages');
});

test('a release can keep the pages read and free the rest', async () => {
  const phone = await openJuzAs((await createFamilyWithJuz5(12)).member, 5);

  await phone.press('Release');
  await phone.press('Keep my 12 pages, free the other 8');

  await phone.waitForControl('12 of 12 pages');
  await phone.waitForControl('Take: Juz 5 · Pages 94–101');
});
