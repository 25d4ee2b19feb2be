import { toLocalDate } from '../../src/features/dates/calendarDate';
import { listDatesBefore, seedReadingDates } from '../testing/seedReadingDates';
import { seedGroups } from './seedGroups';
import { seedUsers } from './seedUsers';

const STREAK_DAY_COUNT = 6;

export type TestLogin = {
  displayName: string;
  email: string;
  password: string;
  description: string;
};

/** Gives the user a streak that ended yesterday, so that the next page extends it. */
function seedStreak(userId: string): Promise<void> {
  return seedReadingDates(userId, listDatesBefore(toLocalDate(Date.now()), STREAK_DAY_COUNT));
}

/** Fills freshly started emulators with sample users and groups, and returns the logins. */
export async function seedEmulators(): Promise<TestLogin[]> {
  const users = await seedUsers();
  await Promise.all([seedGroups(users), seedStreak(users.elif.userId)]);
  return Object.values(users).map(({ displayName, email, password, description }) => ({
    displayName,
    email,
    password,
    description,
  }));
}
