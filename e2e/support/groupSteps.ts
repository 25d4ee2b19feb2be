import {
  createTestGroup,
  type TestGroup,
  type TestGroupOptions,
} from '../../dev/testing/createTestGroup';
import { createTestUser, type TestUser } from '../../dev/testing/createTestUser';
import { openPhone } from './openPhone';
import type { Phone } from './Phone';

export type Family = TestGroup & { creator: TestUser; member: TestUser };

/** Creates a group by Ayşe with the member Hasan. `describeGroup` adds to its options. */
export async function createFamily(
  describeGroup?: (users: { creator: TestUser; member: TestUser }) => Partial<TestGroupOptions>,
): Promise<Family> {
  const [creator, member] = await Promise.all([
    createTestUser({ displayName: 'Ayşe' }),
    createTestUser({ displayName: 'Hasan' }),
  ]);
  const group = await createTestGroup({
    creator,
    members: [member],
    ...describeGroup?.({ creator, member }),
  });
  return { ...group, creator, member };
}

/** Creates a family in which Hasan holds juz 5 and has read `pagesRead` pages of it. */
export function createFamilyWithJuz5(pagesRead = 0): Promise<Family> {
  return createFamily(({ member }) => ({
    getHolding: ({ index }) => (index === 5 ? { holder: member, pagesRead } : null),
  }));
}

/** Signs `user` in on a new phone and opens their only group from Home. */
export async function openGroupAs(user: TestUser): Promise<Phone> {
  const phone = await openPhone({ user });
  await phone.press(/^Family hatim/);
  await phone.waitForControl(/^Juz 1,/);
  return phone;
}

export async function openJuzAs(user: TestUser, juz: number): Promise<Phone> {
  const phone = await openGroupAs(user);
  await phone.press(new RegExp(`^Juz ${juz},`));
  return phone;
}
