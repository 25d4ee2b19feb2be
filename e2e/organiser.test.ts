import { createTestGroup } from '../dev/testing/createTestGroup';
import { createTestUser } from '../dev/testing/createTestUser';
import { createFamily, createFamilyWithJuz5, openGroupAs, openJuzAs } from './support/groupSteps';
import { openPhone } from './support/openPhone';

test('the next free juz opens with its counter', async () => {
  const phone = await openGroupAs((await createFamily()).creator);

  await phone.press('Give me the next free juz');

  await phone.waitForControl('0 of 21 pages');
});

test('a title with markup stays text after an edit and in the shared list', async () => {
  const title = '<script>%s{{x}}';
  const { creator, member, inviteCode } = await createFamilyWithJuz5();
  const phone = await openGroupAs(creator);

  await phone.press('Group options');
  await phone.press('Edit group');
  await phone.fill('Group name', title);
  await phone.press('Save');
  await phone.waitForText(title);
  await phone.press('Group options');
  await phone.press('Share the list');

  const lines = (await phone.getState()).sharedTexts[0].split('\n');
  expect(lines[0]).toBe(`${title} · 0%`);
  expect(lines.slice(5, 7)).toEqual(['⬜ Juz 4: Free', `📖 Juz 5: ${member.displayName}`]);
  expect(lines.at(-1)).toMatch(new RegExp(`/join/${inviteCode}$`));
});

test('a removed member loses the group at once, and their juz is free', async () => {
  const { creator, member } = await createFamilyWithJuz5();
  const memberPhone = await openGroupAs(member);
  const phone = await openGroupAs(creator);

  await phone.press('2 members');
  await phone.press(new RegExp(member.displayName));
  await phone.press('Remove from the group');
  await phone.waitForText(`Remove ${member.displayName}?`);
  await phone.press('Remove from the group');
  await phone.waitForControl('Removed members');
  await phone.press('Back');

  await phone.waitForControl('Juz 5, Free');
  await memberPhone.waitForText('This is no longer available to you.');
});

test.each([
  ['member', 'Leave group'],
  ['creator', 'Delete group'],
])('after the %s chooses "%s", Home has no group', async (role, label) => {
  const phone = await openGroupAs((await createFamilyWithJuz5())[role]);

  await phone.press('Group options');
  await phone.press(label);
  await phone.waitForControl('Cancel');
  await phone.press(label);

  await phone.waitForText('No groups yet');
});

test('the next round moves the creator on by one juz', async () => {
  const creator = await createTestUser();
  const { groupId } = await createTestGroup({
    creator,
    closingHolder: await createTestUser(),
    getHolding: ({ index }) => (index === 5 ? { holder: creator } : null),
  });
  const phone = await openPhone({ user: creator });

  await phone.openLink(`halqa://groups/${groupId}/completion`);
  await phone.press('Start the next round');
  await phone.press(/^Everyone moves on by one/, 'radio');
  await phone.press('Start the next round');

  await phone.waitForControl('Continue juz 6 · page 102');
  await phone.waitForText('Round 2 · 1 completed so far');
});

test('the member list tells the creator who reads what', async () => {
  const phone = await openGroupAs((await createFamilyWithJuz5(12)).creator);

  await phone.press('2 members');

  await phone.waitForControl('Hasan Juz 5 · 12 of 20 pages');
});

test('sharing out to everyone without a part passes over a member who has one', async () => {
  const phone = await openGroupAs((await createFamilyWithJuz5()).creator);

  await phone.press('Group options');
  await phone.press('Share out evenly');
  await phone.press(/^Everyone without a part/, 'checkbox');
  await phone.press('Share out to 1 member');

  await phone.waitForControl('Juz 30, Taken, You');
});

test('parts that the creator shares out to another member stay off the creator’s Home', async () => {
  const { creator } = await createFamily(users => ({
    getHolding: ({ index }) => (index === 5 ? { holder: users.creator } : null),
  }));
  const phone = await openGroupAs(creator);

  await phone.press('Group options');
  await phone.press('Share out evenly');
  await phone.press(/^Everyone without a part/, 'checkbox');
  await phone.press('Share out to 1 member');
  await phone.waitForControl('Juz 30, Taken, Hasan');
  await phone.press('Back');

  await phone.waitForControl(/^Your part/i);
  expect(await phone.getByRole('button', /^Your part/i).allInnerTexts()).toEqual([
    expect.stringContaining('Juz 5'),
  ]);
});

test('the creator joins the ranges of a split juz again', async () => {
  const { creator } = await createFamily(() => ({ splitMode: 'pageRange', pagesPerUnit: 10 }));
  const phone = await openJuzAs(creator, 5);

  await phone.press('Options: Juz 5 · Pages 92–101');
  await phone.press('Join with the free pages beside it');

  await phone.waitForControl('Take: Juz 5');
});
