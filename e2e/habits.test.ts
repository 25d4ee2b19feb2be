import { collections, ports } from '../dev/testing/admin';
import { createTestUser } from '../dev/testing/createTestUser';
import { readExisting } from '../dev/testing/readState';
import { listDatesBefore, seedReadingDates } from '../dev/testing/seedReadingDates';
import { waitUntil } from '../dev/testing/waitUntil';
import { addDays } from '../src/features/dates/calendarDate';
import { createFamily, createFamilyWithJuz5 } from './support/groupSteps';
import { openPhone } from './support/openPhone';
import { waitUntilSynced } from './support/queueSteps';

const TIME_ZONE = 'Europe/Istanbul';
const MONDAY = '2027-01-11';
const MONDAY_NOON = Date.parse(`${MONDAY}T12:00+03:00`);
const ADD_PAGE = 'Log one page: Juz 5';

function openPhoneAt(user, now = MONDAY_NOON) {
  return openPhone({ user, timeZone: TIME_ZONE, now });
}

async function createMemberWithStreak(dayCount) {
  const { member } = await createFamilyWithJuz5();
  await seedReadingDates(member.userId, listDatesBefore(MONDAY, dayCount));
  return member;
}

test('acceptance check 12: a page on the day after a streak of 6 gives 7 and the badge', async () => {
  const member = await createMemberWithStreak(6);
  const phone = await openPhoneAt(member, Date.parse(`${addDays(MONDAY, -1)}T20:00+03:00`));
  await phone.waitForControl('6 days Streak');

  await phone.setTime(MONDAY_NOON);
  await phone.press(ADD_PAGE);
  await phone.press('7 days New badge');
  await phone.press('Alhamdulillah');

  await phone.waitForText('Best: 7 days');
  await phone.waitForText(/^Earned \d+ \w+ \d{4}$/);
  const awards = await readExisting(collections.habits(member.userId).doc('badges'));
  expect(Object.keys(awards)).toEqual(['streak7']);
});

test('a page logged offline at 23:50 and synced the next day counts for the day it was read', async () => {
  const member = await createMemberWithStreak(2);
  const phone = await openPhoneAt(member, Date.parse(`${MONDAY}T23:50+03:00`));
  await phone.waitForControl('2 days Streak');
  await phone.waitForControl(ADD_PAGE);
  await phone.setOffline(true);
  await phone.press(ADD_PAGE);
  await phone.waitForControl('3 days Streak');

  await phone.setTime(Date.parse(`${addDays(MONDAY, 1)}T09:00+03:00`));
  await phone.setOffline(false);

  const readDates = async () =>
    (await readExisting(collections.habits(member.userId).doc('summary'))).readingDates;
  await waitUntil(async () => (await readDates()).length > 2);
  expect(await readDates()).toEqual([...listDatesBefore(MONDAY, 2), MONDAY]);
});

test('the streak keeps a confirmed day while no snapshot arrives', async () => {
  const member = await createMemberWithStreak(2);
  const phone = await openPhoneAt(member);
  await phone.waitForControl('2 days Streak');
  await phone.waitForControl(ADD_PAGE);
  await phone.page.route(`**:${ports.firestore}/**`, () => undefined);
  await phone.restart();
  await phone.waitForControl('2 days Streak');

  await phone.press(ADD_PAGE);
  await waitUntilSynced(phone);
  expect(await phone.getByRole('button', '3 days Streak').count()).toBe(1);
});

test('no "+1" button moves when a part is finished or the connection is lost', async () => {
  const pagesReadByJuz = { 4: 19, 5: 9 };
  const { member } = await createFamily(({ member: holder }) => ({
    getHolding: ({ index }) =>
      index in pagesReadByJuz ? { holder, pagesRead: pagesReadByJuz[index] } : null,
  }));
  const phone = await openPhoneAt(member);
  const button = phone.getByRole('button', ADD_PAGE);
  await phone.press(ADD_PAGE);
  const expectedBox = await button.boundingBox();

  await phone.setOffline(true);
  await phone.press('Log one page: Juz 4');
  await phone.waitForText(/^No connection/);
  expect(await button.boundingBox()).toEqual(expectedBox);
});

test('printed pages advance the plan, which follows the account until it is ended', async () => {
  const user = await createTestUser();
  const [phone, otherPhone] = await Promise.all([openPhoneAt(user), openPhoneAt(user)]);
  await phone.press('0 days Streak');
  await phone.press(/^Make a plan/);
  await phone.press('30 days', 'radio');
  await phone.press('Start the plan');
  await phone.press('I read from a printed mushaf');
  await phone.fill('Pages read', '٥');
  await phone.press('Save');

  await otherPhone.waitForText('Today: 5 of 21');
  await otherPhone.waitForControl('1 day Streak');
  await otherPhone.press(/^MY PLAN/);
  await otherPhone.press('End the plan');
  await otherPhone.waitForText('End your plan?');
  await otherPhone.press('End the plan');
  await phone.waitForControl(/^Make a plan/);
});

test('leaving an edited plan asks first and keeps the edits', async () => {
  const phone = await openPhoneAt(await createTestUser());
  await phone.press('0 days Streak');
  await phone.press(/^Make a plan/);
  await phone.fill('Next page to read', '300');
  await phone.press('Back');
  await phone.press('Keep editing');

  await phone.press('Start the plan');
  await phone.waitForControl('Read page 300');
});

test('the Friday message is shared with its verse', async () => {
  const phone = await openPhoneAt(await createTestUser(), Date.parse('2027-01-15T09:00+03:00'));
  await phone.press('Share');
  await waitUntil(async () => (await phone.getState()).sharedTexts.length > 0);
  expect((await phone.getState()).sharedTexts[0]).toMatch(/^Blessed Friday\n\n.+\d+:\d+/s);
});

test.each([
  ['en', 'Next', 'Get started', step => `Step ${step} of 5`],
  ['ar', 'التالي', 'لنبدأ', step => `الخطوة ${step} من 5`],
])(
  'the tour in %s runs through five steps and returns',
  async (language, next, finish, getLabel) => {
    const phone = await openPhone({ user: await createTestUser({ language }) });
    await phone.openLink('halqa://tour');
    // The footer mounts before the slides, and its button needs them.
    await phone.getByRole('heading').waitFor();
    for (const step of [1, 2, 3, 4]) {
      await phone.waitForControl(getLabel(step), 'img');
      await phone.press(next);
    }
    await phone.press(finish);
    await phone.getByRole('tablist').waitFor();
  },
);
