import { createTestUser } from '../../dev/testing/createTestUser';
import { listDatesBefore, seedReadingDates } from '../../dev/testing/seedReadingDates';
import { toLocalDate } from '../../src/features/dates/calendarDate';
import { DAY_MS } from '../../src/features/location/timeZones';
import { openPhone } from '../support/openPhone';
import type { Capture, Scene } from '../support/scene';
import { scrollTo } from '../support/scrollTo';

/** A phone that has no stored copy of the reading dates and gets none from the server. */
async function captureLoadingAndError(capture: Capture): Promise<void> {
  const phone = await openPhone({ state: { hasNotificationPermission: false } });
  await phone.page.evaluate(() => {
    window.halqa.services.habits.watchHabits = () => () => undefined;
  });
  await phone.signIn(await createTestUser());
  await phone.openLink('halqa://habits');
  await phone.waitForControl('I read from a printed mushaf');
  await capture(phone, 'loading');
  await phone.setOffline(true);
  await phone.waitForControl('Try again');
  await capture(phone, 'error');
  await phone.press(/^Reading reminder/, 'switch');
  await phone.getByRole('alert').last().click();
  await phone.getByRole('button', 'Allow').scrollIntoViewIfNeeded();
  await capture(phone, 'reminder-denied');
}

/** From no reading to the first badge, and a plan from its start to its end. */
export const runScene: Scene = async capture => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const phone = await openPhone({ user: elif });
  await phone.press('0 days Streak');
  await capture(phone, 'empty');

  const dates = listDatesBefore(toLocalDate(Date.now()), 12);
  await seedReadingDates(elif.userId, [...dates.slice(0, 5), ...dates.slice(6)]);
  await phone.waitForText('Best: 6 days');
  await phone.press(/^Make a plan/);
  await phone.press('30 days', 'radio');
  await capture(phone, 'plan-form');
  await phone.press('Back');
  await capture(phone, 'plan-discard');
  await phone.press('Keep editing');
  await phone.press('Start the plan');
  await capture(phone, 'streak');
  await phone.setOffline(true);
  await capture(phone, 'offline');
  await phone.setOffline(false);

  await phone.press('I read from a printed mushaf');
  await phone.fill('Pages read', '700');
  await phone.press('Save');
  await capture(phone, 'log-invalid');
  await phone.fill('Pages read', '8');
  await capture(phone, 'log');
  await phone.press('Save');
  await phone.getByRole('alert').click();
  await capture(phone, 'celebration');
  await phone.press('Alhamdulillah');
  await scrollTo(phone, 'Reading days');
  await capture(phone, 'calendar');
  await phone.getByText('Finish one with a group').scrollIntoViewIfNeeded();
  await capture(phone, 'badges');

  await phone.press('Log pages');
  await phone.press('Save');
  await phone.getByRole('alert').click();
  await capture(phone, 'plan-day-done');
  await phone.setTime(Date.now() + 31 * DAY_MS);
  await phone.waitForText('The date has passed');
  await capture(phone, 'plan-overdue');
  await phone.press('Choose a new date');
  await phone.press('End the plan');
  await capture(phone, 'plan-stop');
  await phone.press('Cancel');
  await phone.fill('Next page to read', '604');
  await phone.press('Save');
  await phone.press('Log pages');
  await phone.press('Save');
  await phone.waitForText('You finished the Quran');
  await capture(phone, 'plan-finished');

  await captureLoadingAndError(capture);
};
