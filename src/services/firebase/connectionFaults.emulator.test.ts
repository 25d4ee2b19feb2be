import { deleteApp, getApps } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { auth, collections, firestore, ports } from '../../../dev/testing/admin';
import { createTestUser, createUniqueEmail } from '../../../dev/testing/createTestUser';
import { startFaultyProxy } from '../../../dev/testing/faultyProxy';
import { readAll, readNotifications } from '../../../dev/testing/readState';
import { createClient, signInClient } from '../../../dev/testing/signInClient';
import { waitUntil } from '../../../dev/testing/waitUntil';

const POSITION = { mode: 'text', surah: 2, verse: 255, page: 42, updatedAt: 1 };
const INBOX_IDS = Array.from({ length: 50 }, (_, index) => `message-${index}`);

let proxies, client, user;

setLogLevel('silent');

function restoreConnection(proxy) {
  proxy.disconnect();
  proxy.setMode('forward');
}

beforeEach(async () => {
  proxies = {
    auth: await startFaultyProxy(ports.auth),
    firestore: await startFaultyProxy(ports.firestore),
  };
  client = createClient({ auth: proxies.auth.port, firestore: proxies.firestore.port });
  user = await createTestUser();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(getApps().map(deleteApp));
  Object.values(proxies).forEach(proxy => proxy.stop());
});

describe.each([
  {
    name: 'updateProfile',
    write: () => client.profiles.updateProfile(user.userId, { displayName: user.userId }),
    countResults: async () =>
      (await readAll(collections.users().where('displayName', '==', user.userId))).length,
  },
  {
    name: 'savePreference',
    write: () => client.preferences.savePreference(user.userId, 'position', POSITION),
    countResults: async () =>
      (await readAll(firestore.collection(`users/${user.userId}/preferences`))).length,
  },
  {
    name: 'markAsRead for a full inbox',
    prepare: () =>
      Promise.all(
        INBOX_IDS.map(id =>
          collections
            .notifications(user.userId)
            .doc(id)
            .set({ createdAt: new Date(), readAt: null }),
        ),
      ),
    write: () => client.inbox.markAsRead(user.userId, INBOX_IDS),
    countResults: async () =>
      Number((await readNotifications(user.userId)).every(({ readAt }) => readAt)),
  },
  {
    name: 'sendFeedback',
    write: () => client.profiles.sendFeedback(user.userId, 'Thank you'),
    countResults: async () =>
      (await readAll(firestore.collection('feedback').where('userId', '==', user.userId))).length,
  },
])('$name', ({ prepare, write, countResults }) => {
  beforeEach(async () => {
    await Promise.all([client.auth.signIn(user), prepare?.()]);
    // Opens the write stream, whose handshake needs a response.
    await client.profiles.updateProfile(user.userId, { theme: 'dark' });
  });

  test('is applied once if it is made twice without a connection', async () => {
    proxies.firestore.setMode('refuse');
    proxies.firestore.disconnect();
    const writes = Promise.all([write(), write()]);
    await client.reconnect();

    restoreConnection(proxies.firestore);
    await writes;

    expect(await countResults()).toBe(1);
  });

  test('succeeds and is applied once if its acknowledgement is lost', async () => {
    proxies.firestore.setMode('dropResponses');
    const pendingWrite = write();
    await waitUntil(async () => (await countResults()) > 0);

    restoreConnection(proxies.firestore);
    await pendingWrite;

    expect(await countResults()).toBe(1);
  });
});

describe('signUp', () => {
  const signUp = credentials => client.auth.signUp(credentials, 'en');
  const hasAccount = async email => (await auth.getUsers([{ email }])).users.length > 0;

  test('without a connection names the cause and creates no account', async () => {
    const credentials = { email: createUniqueEmail(), password: 'a long password' };
    proxies.auth.setMode('refuse');
    await expect(signUp(credentials)).rejects.toMatchObject({ reason: 'unavailable' });
    expect(await hasAccount(credentials.email)).toBe(false);
  });

  test('signs in when it is repeated after a lost response', async () => {
    const credentials = { email: createUniqueEmail(), password: 'a long password' };
    proxies.auth.setMode('dropResponses');
    const firstAttempt = signUp(credentials);
    await waitUntil(() => hasAccount(credentials.email));
    restoreConnection(proxies.auth);
    await expect(firstAttempt).rejects.toMatchObject({ reason: 'unavailable' });

    await signUp(credentials);

    expect(await new Promise(client.auth.watchAccount)).toMatchObject({ email: credentials.email });
  });

  test('with another password says that the address is in use', async () => {
    await expect(signUp({ ...user, password: 'another password' })).rejects.toMatchObject({
      reason: 'emailInUse',
    });
  });
});

test('setPassword succeeds when it is repeated after a failed connection', async () => {
  await client.auth.signIn(user);
  proxies.auth.setMode('refuse');
  proxies.auth.disconnect();
  await expect(client.auth.setPassword('a new password')).rejects.toMatchObject({
    reason: 'unavailable',
  });

  restoreConnection(proxies.auth);
  await client.auth.setPassword('a new password');

  await expect(signInClient({ ...user, password: 'a new password' })).resolves.toBeDefined();
});

describe('a callable whose token has expired', () => {
  const logPage = () =>
    client.groups.logPages({ operationId: 'log', localDate: '2027-01-10', pageDelta: 1 });

  beforeEach(async () => {
    await client.auth.signIn(user);
    const refusal = Response.json({ error: { status: 'UNAUTHENTICATED' } }, { status: 401 });
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(refusal);
  });

  test('is sent again with a new token', async () => {
    await expect(logPage()).resolves.toEqual({ units: [] });
  });

  test('does not ask for a sign-in when only the refresh failed', async () => {
    proxies.auth.setMode('refuse');
    proxies.auth.disconnect();
    await expect(logPage()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  test('ends the session of a disabled account', async () => {
    await auth.updateUser(user.userId, { disabled: true });
    await expect(logPage()).rejects.toMatchObject({ reason: 'accountDisabled' });
    expect(await new Promise(client.auth.watchAccount)).toBeNull();
  });
});
