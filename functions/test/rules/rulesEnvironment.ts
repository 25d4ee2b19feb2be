import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
  type DocumentData,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../../dev/ports';
import { collections, ports } from '../../../dev/testing/admin';
import { createTestGroup, type Reader, type TestGroup } from '../../../dev/testing/createTestGroup';
import { createTestProfile } from '../../../dev/testing/createTestUser';

/** `owner` is a member who holds juz 1 and owns the personal documents under test. */
export const SIGNED_IN = ['stranger', 'member', 'owner', 'creator'] as const;

/** `deleting` (a marked profile) and `deleted` (none) still have a token and a member document. */
export const ROLES = ['signedOut', ...SIGNED_IN, 'deleting', 'deleted'] as const;

type Role = (typeof ROLES)[number];
type Request<Result> = (client: Firestore, userId: string) => Result;

/** Each `list…` function makes its request once as each role, and returns the allowed roles. */
export type RulesEnvironment = {
  userIds: Record<Role, string>;
  /** Filled before the first test. */
  groups: { private?: TestGroup; public?: TestGroup };
  listAllowedRoles: (request: Request<Promise<unknown>>) => Promise<Role[]>;
  listQueryRoles: (createQuery: Request<Query>) => Promise<Role[]>;
  listReaders: (path: string) => Promise<Role[]>;
  listSetters: (path: string, data: DocumentData) => Promise<Role[]>;
  listUpdaters: (path: string, data: DocumentData) => Promise<Role[]>;
  listDeleters: (path: string) => Promise<Role[]>;
};

async function createDocuments(userIds: Record<Role, string>): Promise<RulesEnvironment['groups']> {
  const getUser = (role: Role): Reader => ({ userId: userIds[role], displayName: role });
  await Promise.all(
    [...SIGNED_IN, 'deleting' as const].map(role => createTestProfile(getUser(role))),
  );
  await collections.users().doc(userIds.deleting).update({ isDeleting: true });
  const createGroup = (visibility: 'private' | 'public'): Promise<TestGroup> =>
    createTestGroup({
      creator: getUser('creator'),
      visibility,
      members: [getUser('member'), getUser('deleting'), getUser('deleted')],
      getHolding: ({ index }) => (index === 1 ? { holder: getUser('owner') } : null),
    });
  return { private: await createGroup('private'), public: await createGroup('public') };
}

function createClient(environment: RulesTestEnvironment, role: Role, userId: string): Firestore {
  const context =
    role === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId);
  // The modular API accepts the compat instance that the testing library returns.
  return context.firestore() as unknown as Firestore;
}

/** Registers the Jest hooks that create and close a client for each role. */
export function setUpRulesEnvironment(): RulesEnvironment {
  const userIds = Object.fromEntries(ROLES.map(role => [role, randomUUID()])) as Record<
    Role,
    string
  >;
  const groups: RulesEnvironment['groups'] = {};
  let environment: RulesTestEnvironment;
  let clients: { role: Role; client: Firestore }[];

  beforeAll(async () => {
    setLogLevel('silent');
    Object.assign(groups, await createDocuments(userIds));
    // Without a `rules` option, the tests run against the rules that the emulator started with.
    environment = await initializeTestEnvironment({
      projectId: EMULATOR_PROJECT_ID,
      firestore: { host: LOOPBACK_HOST, port: ports.firestore },
    });
    clients = ROLES.map(role => ({ role, client: createClient(environment, role, userIds[role]) }));
  });

  afterAll(() => environment.cleanup());

  async function listAllowedRoles(request: Request<Promise<unknown>>): Promise<Role[]> {
    const outcomes = clients.map(async ({ role, client }) => {
      try {
        await request(client, userIds[role]);
        return [role];
      } catch (error) {
        if ((error as { code?: string }).code !== 'permission-denied') throw error;
        return [];
      }
    });
    return (await Promise.all(outcomes)).flat();
  }

  return {
    userIds,
    groups,
    listAllowedRoles,
    listQueryRoles: createQuery =>
      listAllowedRoles((client, id) => getDocs(createQuery(client, id))),
    listReaders: path => listAllowedRoles(client => getDoc(doc(client, path))),
    listSetters: (path, data) => listAllowedRoles(client => setDoc(doc(client, path), data)),
    listUpdaters: (path, data) => listAllowedRoles(client => updateDoc(doc(client, path), data)),
    listDeleters: path => listAllowedRoles(client => deleteDoc(doc(client, path))),
  };
}
