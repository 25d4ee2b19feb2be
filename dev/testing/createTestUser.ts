import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import type { Caller } from '../../functions/src/callables/createCallable';
import type { Language, ThemePreference } from '../../src/features/accounts/profile';
import { LOOPBACK_HOST } from '../ports';
import { collections, ports } from './admin';
import { callFunction } from './callFunction';

export const TEST_PASSWORD = 'halqa-test';

export type TestAccount = {
  userId: string;
  email: string;
  password: string;
  /** Calls a callable as this user; rejects with a CallableError. */
  call: <Result = unknown>(name: string, input: unknown) => Promise<Result>;
};

export type TestUser = TestAccount & { displayName: string };

type TestUserOptions = {
  displayName?: string;
  language?: Language;
  theme?: ThemePreference;
  email?: string;
};

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

/** Creates an Auth user that has no profile yet. */
export async function createTestAccount(email = createUniqueEmail()): Promise<TestAccount> {
  const origin = `http://${LOOPBACK_HOST}:${ports.auth}`;
  const response = await fetch(
    `${origin}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=dev`,
    {
      method: 'POST',
      // A reused idle socket can be closed by the emulator in the middle of a request.
      headers: { 'Content-Type': 'application/json', Connection: 'close' },
      body: JSON.stringify({ email, password: TEST_PASSWORD, returnSecureToken: true }),
    },
  );
  if (!response.ok) throw new Error(`Sign-up of "${email}" failed: ${await response.text()}`);
  const { localId, idToken } = (await response.json()) as { localId: string; idToken: string };
  return {
    userId: localId,
    email,
    password: TEST_PASSWORD,
    call: (name, input) => callFunction(name, input, { Authorization: `Bearer ${idToken}` }),
  };
}

/** Creates a profile without an Auth user, which is enough for `callInProcess` and the rules. */
export async function createTestProfile(user: TestUserOptions & Caller): Promise<void> {
  const { userId, displayName, language = 'en', theme = 'system' } = user;
  await collections
    .users()
    .doc(userId)
    .create({
      email: user.email ?? createUniqueEmail(),
      displayName,
      language,
      theme,
      pushToken: null,
      createdAt: Timestamp.now(),
      isDeleting: false,
    });
}

/** Creates an Auth user and its profile. The address is unique, so tests can run in parallel. */
export async function createTestUser(options: TestUserOptions = {}): Promise<TestUser> {
  const account = await createTestAccount(options.email);
  const user = { ...account, displayName: options.displayName ?? 'Test Reader' };
  await createTestProfile({ ...options, ...user });
  return user;
}

export function createTestUsers(userCount: number): Promise<TestUser[]> {
  return Promise.all(
    Array.from({ length: userCount }, (_, index) =>
      createTestUser({ displayName: `Reader ${index + 1}` }),
    ),
  );
}
