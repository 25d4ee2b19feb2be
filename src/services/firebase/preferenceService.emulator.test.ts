import { deleteApp, getApps } from 'firebase/app';
import { collections, firestore } from '../../../dev/testing/admin';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { signInClient } from '../../../dev/testing/signInClient';
import { waitUntil } from '../../../dev/testing/waitUntil';

afterAll(() => Promise.all(getApps().map(deleteApp)));

test('a preference that is created together with another watched document is reported', async () => {
  const user = await createTestUser();
  const { habits, preferences } = await signInClient(user);
  const names = ['position', 'bookmarks', 'plan', 'jawshan', 'blockedUsers'];
  const valuesByName = new Map();
  habits.watchHabits(user.userId, { next: jest.fn(), error: jest.fn() });
  for (const name of names) {
    preferences.watchPreference(user.userId, name, {
      next: value => valuesByName.set(name, value),
      error: jest.fn(),
    });
  }
  await waitUntil(() => valuesByName.size === names.length);

  await Promise.all([
    collections
      .habits(user.userId)
      .doc('summary')
      .set({ readingDates: ['2027-01-11'] }),
    ...names.map(name =>
      firestore.doc(`users/${user.userId}/preferences/${name}`).set({ updatedAt: 1 }),
    ),
  ]);

  await waitUntil(() => names.every(name => valuesByName.get(name) !== null));
  expect(names.map(name => valuesByName.get(name))).toEqual(
    names.map(id => ({ id, updatedAt: 1 })),
  );
});
