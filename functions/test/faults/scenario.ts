import { randomUUID } from 'node:crypto';
import {
  ALL_PAGES,
  createTestGroup,
  type Reader,
  type TestGroup,
  type TestGroupOptions,
} from '../../../dev/testing/createTestGroup';
import { createTestProfile } from '../../../dev/testing/createTestUser';

/** `holder` has finished unit 1 and started unit 5. `member` has no unit. Units 9 and 13 are free. */
export type Users = Record<'creator' | 'holder' | 'member' | 'stranger', Reader>;

/** A small group and its users. Every id starts with `seriesId`, so two scenarios are comparable. */
export type Scenario = TestGroup & Users;

const RANGES = [1, 5, 9, 13].map(startPage => ({ index: 1, startPage, endPage: startPage + 3 }));

export function listUsers({ creator, holder, member, stranger }: Users): Reader[] {
  return [creator, holder, member, stranger];
}

export function getEmail({ userId }: Reader): string {
  return `${userId}@example.com`;
}

export async function createScenario(
  getOptions?: (users: Users) => Partial<TestGroupOptions>,
): Promise<Scenario> {
  const seriesId = randomUUID();
  const createUser = (role: string): Reader => ({
    userId: `${seriesId}-${role}`,
    displayName: role,
  });
  const users: Users = {
    creator: createUser('creator'),
    holder: createUser('holder'),
    member: createUser('member'),
    stranger: createUser('stranger'),
  };
  const { creator, holder, member } = users;
  const [group] = await Promise.all([
    createTestGroup({
      seriesId,
      creator,
      members: [holder, member],
      ranges: RANGES,
      getHolding: ({ startPage }) =>
        startPage <= 5 ? { holder, pagesRead: startPage === 1 ? ALL_PAGES : 2 } : null,
      ...getOptions?.(users),
    }),
    ...listUsers(users).map(user => createTestProfile({ ...user, email: getEmail(user) })),
  ]);
  return { ...group, ...users };
}
