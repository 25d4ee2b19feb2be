import {
  addDoc,
  collection,
  doc,
  getDoc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { firestore } from '../../../dev/testing/admin';
import { ROLES, setUpRulesEnvironment, SIGNED_IN } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const { listReaders, listQueryRoles, listSetters, listUpdaters, listDeleters } = rules;
const ownerPath = `users/${rules.userIds.owner}`;

describe('profile', () => {
  test('only the owner reads it', async () => {
    expect(await listReaders(ownerPath)).toEqual(['owner']);
  });

  test('a missing or marked profile is readable by its own account', async () => {
    const roles = await rules.listAllowedRoles((client, id) => getDoc(doc(client, 'users', id)));
    expect(roles).toEqual(ROLES.filter(role => role !== 'signedOut'));
  });

  test('nobody lists profiles', async () => {
    expect(await listQueryRoles(client => collection(client, 'users'))).toEqual([]);
  });

  test.each([
    { displayName: 'ع'.repeat(40) },
    { language: 'ja' },
    { theme: 'dark' },
    { pushToken: 'installation-1' },
    { pushToken: null },
  ])('only the owner sets %j', async changes => {
    expect(await listUpdaters(ownerPath, changes)).toEqual(['owner']);
  });

  test.each([
    { displayName: ' ' },
    { displayName: 'a'.repeat(41) },
    { displayName: 'two\nlines' },
    { displayName: 7 },
    { language: 'fr' },
    { theme: 'sepia' },
    { pushToken: 7 },
    { pushToken: 'a'.repeat(513) },
    { deletionStartedAt: 0 },
    { email: 'other@example.com' },
    { isDeleting: true },
    { role: 'admin' },
  ])('nobody sets %j', async changes => {
    expect(await listUpdaters(ownerPath, changes)).toEqual([]);
  });

  test('a marked profile cannot be changed', async () => {
    expect(await listUpdaters(`users/${rules.userIds.deleting}`, { theme: 'dark' })).toEqual([]);
  });

  test('nobody creates or deletes one', async () => {
    const profile = (await firestore.doc(ownerPath).get()).data();
    const path = `users/${rules.userIds.deleted}`;
    expect(await listSetters(path, { ...profile, createdAt: serverTimestamp() })).toEqual([]);
    expect(await listDeleters(ownerPath)).toEqual([]);
  });
});

describe('preferences', () => {
  const createList = length => Array.from({ length }, (_, index) => index + 1);
  const createMap = size => Object.fromEntries(createList(size).map(key => [key, 1]));
  const PREFERENCES = {
    position: { mode: 'text', surah: 2, verse: 255, page: 42 },
    bookmarks: { entries: { '2:255': 1 } },
    plan: { startDate: '2027-02-08', endDate: '2027-03-08', startPage: 1, nextPage: 605 },
    jawshan: { entries: createMap(101), lastSection: 101 },
    blockedUsers: {
      entries: { someone: 1 },
      userIds: ['someone'],
      displayNames: { someone: 'Name' },
    },
  };
  const getPath = name => `${ownerPath}/preferences/${name}`;
  const listWriters = (name, changes = {}) =>
    listSetters(getPath(name), { ...PREFERENCES[name], updatedAt: Date.now(), ...changes });

  describe.each(Object.keys(PREFERENCES))('%s', name => {
    test('only the owner writes and reads it', async () => {
      expect(await listWriters(name)).toEqual(['owner']);
      expect(await listReaders(getPath(name))).toEqual(['owner']);
    });

    test.each([{ extra: 1 }, { updatedAt: 'now' }])('is refused with %j', async changes => {
      expect(await listWriters(name, changes)).toEqual([]);
    });

    test('is refused without one of its fields', async () => {
      const fields = Object.fromEntries(Object.entries(PREFERENCES[name]).slice(1));
      expect(await listSetters(getPath(name), { ...fields, updatedAt: 1 })).toEqual([]);
    });
  });

  test.each([
    ['position', { mode: 'audio' }],
    ['position', { surah: 115 }],
    ['position', { surah: 1.5 }],
    ['position', { verse: 287 }],
    ['position', { page: 605 }],
    ['bookmarks', { entries: [] }],
    ['bookmarks', { entries: createMap(6237) }],
    ['plan', { endDate: 'soon' }],
    ['plan', { startDate: 20270208 }],
    ['plan', { startPage: 0 }],
    ['plan', { nextPage: 606 }],
    ['jawshan', { entries: [] }],
    ['jawshan', { lastSection: 102 }],
    ['jawshan', { entries: createMap(102) }],
    ['blockedUsers', { userIds: createList(501) }],
    ['blockedUsers', { entries: createMap(5001) }],
    ['blockedUsers', { displayNames: { unlisted: 'Name' } }],
    ['blockedUsers', { entries: [] }],
    ['blockedUsers', { userIds: 'someone' }],
    ['blockedUsers', { displayNames: [] }],
    ['premium', {}],
  ])('%s is refused with an invalid value (case %#)', async (name, changes) => {
    expect(await listWriters(name, changes)).toEqual([]);
  });

  test('jawshan is accepted without a last section', async () => {
    expect(await listWriters('jawshan', { lastSection: null })).toEqual(['owner']);
  });

  test('only the owner stops the plan', async () => {
    expect(await listSetters(getPath('plan'), { updatedAt: 1 })).toEqual(['owner']);
  });

  test('nobody deletes one', async () => {
    expect(await listDeleters(getPath('plan'))).toEqual([]);
  });

  test('a marked or deleted account cannot write its own', async () => {
    const roles = await rules.listAllowedRoles((client, userId) =>
      setDoc(doc(client, `users/${userId}/preferences/blockedUsers`), {
        ...PREFERENCES.blockedUsers,
        updatedAt: 1,
      }),
    );
    expect(roles).toEqual(SIGNED_IN);
  });
});

describe.each([
  'users/{owner}/habits/summary',
  'users/{owner}/habits/badges',
  'users/{owner}/notifications/first',
  'readingLogs/{owner}_first',
])('%s', template => {
  let path, data;

  beforeAll(async () => {
    path = template.replace('{owner}', rules.userIds.owner);
    data = { userId: rules.userIds.owner, createdAt: new Date(), readAt: null };
    await firestore.doc(path).set(data);
  });

  test('only the owner reads it', async () => {
    expect(await listReaders(path)).toEqual(['owner']);
  });

  test('nobody creates, changes or deletes it', async () => {
    expect(await listSetters(`${path}-new`, data)).toEqual([]);
    expect(await listUpdaters(path, { badges: ['streak100'] })).toEqual([]);
    expect(await listDeleters(path)).toEqual([]);
  });
});

test('only the owner lists their reading logs', async () => {
  const roles = await listQueryRoles(client =>
    query(collection(client, 'readingLogs'), where('userId', '==', rules.userIds.owner)),
  );
  expect(roles).toEqual(['owner']);
});

test.each(['habits', 'preferences'])('only the owner lists their %s', async name => {
  expect(await listQueryRoles(client => collection(client, ownerPath, name))).toEqual(['owner']);
});

test('only the owner lists their inbox', async () => {
  const roles = await listQueryRoles(client =>
    query(collection(client, ownerPath, 'notifications'), orderBy('createdAt', 'desc'), limit(50)),
  );
  expect(roles).toEqual(['owner']);
});

test('only the owner sets readAt, and only to the server time', async () => {
  const path = `${ownerPath}/notifications/unread`;
  await firestore.doc(path).set({ readAt: null });
  expect(await listUpdaters(path, { readAt: serverTimestamp() })).toEqual(['owner']);
  expect(await listUpdaters(path, { readAt: new Date(0) })).toEqual([]);
});

describe('feedback', () => {
  const listAuthors = changes =>
    rules.listAllowedRoles((client, userId) =>
      addDoc(collection(client, 'feedback'), {
        userId,
        text: 'ş'.repeat(2000),
        createdAt: serverTimestamp(),
        ...changes,
      }),
    );

  test('every active user sends it, in their own name only', async () => {
    expect(await listAuthors({})).toEqual(SIGNED_IN);
    expect(await listAuthors({ userId: rules.userIds.owner })).toEqual(['owner']);
  });

  test.each([{ text: '' }, { text: 'a'.repeat(2001) }, { createdAt: new Date(0) }, { extra: 1 }])(
    'is refused with an invalid field (case %#)',
    async changes => {
      expect(await listAuthors(changes)).toEqual([]);
    },
  );

  test('only its author repeats the write, and only with the server time', async () => {
    const feedback = { userId: rules.userIds.owner, text: 'Thank you' };
    const { path } = await firestore.collection('feedback').add(feedback);
    expect(await listSetters(path, { ...feedback, createdAt: serverTimestamp() })).toEqual([
      'owner',
    ]);
    expect(await listSetters(path, { ...feedback, createdAt: new Date(0) })).toEqual([]);
  });

  test('nobody reads, changes or deletes it', async () => {
    const { path } = await firestore.collection('feedback').add({ userId: rules.userIds.owner });
    expect(await listReaders(path)).toEqual([]);
    expect(await listUpdaters(path, { text: 'Changed', createdAt: serverTimestamp() })).toEqual([]);
    expect(await listDeleters(path)).toEqual([]);
  });
});
