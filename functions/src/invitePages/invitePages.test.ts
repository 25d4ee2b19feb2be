import { EMULATOR_REGION } from '../../../dev/emulators/runDirectory';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../../dev/ports';
import { auth, collections, ports } from '../../../dev/testing/admin';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUser, createUniqueEmail } from '../../../dev/testing/createTestUser';
import { createWrongCode, readEmailCode } from '../../../dev/testing/readEmailCode';
import { LANGUAGES } from '../../../src/features/accounts/profile';
import { getAddressId } from '../emailCode/emailCodeDocument';

const BASE_URL = `http://${LOOPBACK_HOST}:${ports.functions}/${EMULATOR_PROJECT_ID}/${EMULATOR_REGION}/invitePages`;

const fetchText = async (path, options?) => (await fetch(BASE_URL + path, options)).text();
const postDeletionForm = fields =>
  fetchText('/delete-account', { method: 'POST', body: new URLSearchParams(fields) });

test('the invite page shows the code, the app link and both stores', async () => {
  const page = await fetchText('/join/abcd2345');
  for (const text of ['ABCD 2345', 'halqa://join/ABCD2345', '/play-store', '/app-store']) {
    expect(page).toContain(text);
  }
});

test('the invite page is the same for a real code and an unknown one', async () => {
  const { inviteCode } = await createTestGroup({ creator: await createTestUser() });
  const fetchWithoutCode = async code =>
    (await fetchText(`/join/${code}`)).replace(
      new RegExp(`${code.slice(0, 4)} ?${code.slice(4)}`, 'g'),
      '',
    );
  expect(await fetchWithoutCode(inviteCode)).toBe(await fetchWithoutCode('ABCD2345'));
});

test.each([
  ['', 'tr-TR,tr;q=0.9,en;q=0.8', 'lang="tr" dir="ltr"'],
  ['', 'fr-FR,ar;q=0.5', 'lang="ar" dir="rtl"'],
  ['', 'fr-FR', 'lang="en" dir="ltr"'],
  ['?lang=ja', 'de', 'lang="ja" dir="ltr"'],
  ['?lang=unknown', 'fr', 'lang="en" dir="ltr"'],
])('the query "%s" with Accept-Language "%s" gives %s', async (query, header, expected) => {
  const page = await fetchText(`/join/ABCD2345${query}`, {
    headers: { 'Accept-Language': header },
  });
  expect(page).toContain(`<html ${expected}>`);
});

test.each(['/privacy', '/terms', '/delete-account'])(
  '%s has its own title and names the publisher in each language',
  async path => {
    const titles = new Set();
    for (const language of LANGUAGES) {
      const page = await fetchText(`${path}?lang=${language}`);
      expect(page).toMatch(/Example Publisher.*mailto:contact@example.com/s);
      titles.add(page.match(/<h1>(.+)<\/h1>/)[1]);
    }
    expect(titles.size).toBe(LANGUAGES.length);
  },
);

test.each(['/unknown', '/join/ABC', '/join/%3Cscript%3E'])('%s is not found', async path => {
  expect((await fetch(BASE_URL + path)).status).toBe(404);
});

test.each([
  [
    'assetlinks.json',
    [
      {
        target: {
          package_name: 'app.halqa',
          sha256_cert_fingerprints: [expect.stringMatching(/^00:/)],
        },
      },
    ],
  ],
  [
    'apple-app-site-association',
    {
      applinks: {
        details: [{ appIDs: ['EXAMPLE000.app.halqa'], components: [{ '/': '/join/*' }] }],
      },
    },
  ],
])('/.well-known/%s names the app in JSON', async (name, expected) => {
  const response = await fetch(`${BASE_URL}/.well-known/${name}`);
  expect(response.headers.get('Content-Type')).toMatch(/^application\/json/);
  expect(await response.json()).toMatchObject(expected);
});

test('the deletion form deletes the account with the mailed code', async () => {
  const { userId, email } = await createTestUser();
  await postDeletionForm({ email });
  const page = await postDeletionForm({ email, code: await readEmailCode(email) });
  expect(page).toContain('Your account has been deleted.');
  expect((await auth.getUsers([{ email }])).users).toEqual([]);
  expect((await collections.users().doc(userId).get()).exists).toBe(false);
});

test('the deletion form keeps the account after a wrong code', async () => {
  const { userId, email } = await createTestUser();
  await postDeletionForm({ email });
  const page = await postDeletionForm({ email, code: createWrongCode(await readEmailCode(email)) });
  expect(page).toContain('That code is wrong.');
  expect((await collections.users().doc(userId).get()).data().isDeleting).toBe(false);
});

test('the deletion form asks for the code after its first step is posted twice', async () => {
  const email = createUniqueEmail();
  await postDeletionForm({ email });
  expect(await postDeletionForm({ email })).toContain('<input name="code"');
});

test('the second step of the deletion form mails a new code to the same address', async () => {
  const email = createUniqueEmail();
  await postDeletionForm({ email, code: '', resend: '' });
  expect(await readEmailCode(email)).toMatch(/^\d{6}$/);
});

test('the deletion form stays usable after an unexpected error', async () => {
  const email = createUniqueEmail();
  await collections.emailCodes().doc(getAddressId(email)).set({ expiresAt: 'not a timestamp' });
  const page = await postDeletionForm({ email, code: '123456' });
  expect(page).toMatch(/Something went wrong.*<input name="code"/s);
});

test('markup typed into the deletion form stays text', async () => {
  const page = await postDeletionForm({ email: '"><script>' });
  expect(page).toContain('value="&#34;&#62;&#60;script&#62;"');
});
