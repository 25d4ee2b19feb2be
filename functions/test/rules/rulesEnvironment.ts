import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../../dev/ports';
import { collections, ports } from '../../../dev/testing/admin';
import { createTestGroup, type TestGroup } from '../../../dev/testing/createTestGroup';
import { createTestAccount, createTestUser } from '../../../dev/testing/createTestUser';

/**
 * `owner` is a member who holds juz 1 and owns the personal documents under test. `deleting` (a
 * marked profile) and `deleted` (no profile) still have a valid token and a member document.
 */
export const ROLES = [
  'signedOut',
  'stranger',
  'member',
  'owner',
  'creator',
  'deleting',
  'deleted',
] as const;

export type Role = (typeof ROLES)[number];

export type RulesEnvironment = {
  userIds: Record<Exclude<Role, 'signedOut'>, string>;
  privateGroup: TestGroup;
  publicGroup: TestGroup;
  /** Runs `request` once as each role, and returns the roles that the rules allowed. */
  listAllowedRoles: (
    request: (firestore: Firestore, userId: string) => Promise<unknown>,
  ) => Promise<Role[]>;
  stop: () => Promise<void>;
};

export async function createRulesEnvironment(): Promise<RulesEnvironment> {
  setLogLevel('silent');
  const [stranger, member, owner, creator, deleting, deleted] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser(),
    createTestUser(),
    createTestUser(),
    createTestAccount(),
  ]);
  await collections.users().doc(deleting.userId).update({ isDeleting: true });
  const userIds = {
    stranger: stranger.userId,
    member: member.userId,
    owner: owner.userId,
    creator: creator.userId,
    deleting: deleting.userId,
    deleted: deleted.userId,
  };
  const createGroup = (visibility: 'private' | 'public'): Promise<TestGroup> =>
    createTestGroup({
      creator,
      visibility,
      members: [member, deleting, { ...deleted, displayName: 'Deleted' }],
      getHolding: ({ index }) => (index === 1 ? { holder: owner } : null),
    });

  // Without a `rules` option, the tests run against the rules that the emulator started with.
  const environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: ports.firestore },
  });
  const clients = ROLES.map(role => {
    const userId = role === 'signedOut' ? 'nobody' : userIds[role];
    const context =
      role === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId);
    // The modular API accepts the compat instance that the testing library returns.
    return { role, userId, firestore: context.firestore() as unknown as Firestore };
  });

  return {
    userIds,
    privateGroup: await createGroup('private'),
    publicGroup: await createGroup('public'),
    async listAllowedRoles(request) {
      const outcomes = clients.map(async ({ role, userId, firestore }) => {
        try {
          await request(firestore, userId);
          return [role];
        } catch (error) {
          if ((error as { code?: string }).code !== 'permission-denied') throw error;
          return [];
        }
      });
      return (await Promise.all(outcomes)).flat();
    },
    stop: () => environment.cleanup(),
  };
}
