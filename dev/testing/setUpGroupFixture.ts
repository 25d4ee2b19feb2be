import { afterEach, beforeEach } from '@jest/globals';
import { assertGroupInvariants } from './assertGroupInvariants';
import { callInProcess, type FunctionName } from './callInProcess';
import { createTestGroup, type TestGroupOptions } from './createTestGroup';
import { createTestUser, type TestUser } from './createTestUser';

export type GroupFixture = {
  groupId: string;
  creator: TestUser;
  member: TestUser;
  /** Replaces the test's group with one that has `options`. */
  replace: (options?: Partial<TestGroupOptions>) => Promise<void>;
  /** Calls a function in this process, with `groupId` added to `input`. */
  call: (caller: TestUser, name: FunctionName, input: object) => Promise<unknown>;
};

/** Gives each test of a file a new group of two users, and checks its invariants afterwards. */
export function setUpGroupFixture(): GroupFixture {
  const fixture = {
    replace: async options => {
      const { creator, member } = fixture;
      fixture.groupId = (await createTestGroup({ creator, members: [member], ...options })).groupId;
    },
    call: (caller, name, input) =>
      callInProcess(caller, name, { groupId: fixture.groupId, ...input }),
  } as GroupFixture;

  beforeEach(async () => {
    [fixture.creator, fixture.member] = await Promise.all([createTestUser(), createTestUser()]);
    await fixture.replace();
  });
  afterEach(() => assertGroupInvariants(fixture.groupId));
  return fixture;
}
