import { addDays, toLocalDate } from '../../src/features/dates/calendarDate';
import { collections } from '../testing/admin';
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
async function seedStreak(userId: string): Promise<void> {
  const today = toLocalDate(Date.now());
  const readingDates = Array.from({ length: STREAK_DAY_COUNT }, (_, index) =>
    addDays(today, index - STREAK_DAY_COUNT),
  );
  await collections.habits(userId).doc('summary').set({ readingDates });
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
