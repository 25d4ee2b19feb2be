import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { deleteApp, getApps } from 'firebase/app';
import { readLastMail } from '../../../dev/emulators/mailbox';
import { auth, collections, ports } from '../../../dev/testing/admin';
import { callFunction } from '../../../dev/testing/callFunction';
import { createTestUser, createUniqueEmail } from '../../../dev/testing/createTestUser';
import { createWrongCode, readEmailCode } from '../../../dev/testing/readEmailCode';
import { readAll } from '../../../dev/testing/readState';
import { signInClient } from '../../../dev/testing/signInClient';
import { getNetworkId } from '../limits/getNetworkId';
import { getAddressId } from './emailCodeDocument';
import { redeemEmailCode } from './redeemEmailCode';
import { sendEmailCode } from './sendEmailCode';

const MINUTE_MS = 60_000;

let email;

beforeEach(() => {
  email = createUniqueEmail();
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

const getCodeRef = () => collections.emailCodes().doc(getAddressId(email));
const verifyCode = code => callFunction('verifyEmailCode', { email, code });

async function requestCode() {
  await callFunction('requestEmailCode', { email });
  return readEmailCode(email);
}

function setPreviousRequests(count, ageMs) {
  const subjectId = getAddressId(email);
  const eventTimes = Array(count).fill(Date.now() - ageMs);
  return collections.rateLimits().doc(`emailCode_${subjectId}`).set({ subjectId, eventTimes });
}

/** Runs in this process, because the emulator starts a process for each concurrent call. */
async function redeemConcurrently(code, count) {
  const attempts = Array.from({ length: count }, () => redeemEmailCode(email, code));
  return (await Promise.allSettled(attempts)).map(result => result.reason?.reason ?? 'accepted');
}

test('a code for a new address creates a verified account', async () => {
  const result = await verifyCode(await requestCode());
  expect(result).toEqual({ token: expect.any(String), isPasswordRevoked: false });
  expect((await auth.getUserByEmail(email)).emailVerified).toBe(true);
});

test('an address in upper case with spaces and a code in Arabic-Indic digits are accepted', async () => {
  await callFunction('requestEmailCode', { email: ` ${email.toUpperCase()} ` });
  const code = (await readEmailCode(email)).replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});

test('the mail is in the requested language', async () => {
  await callFunction('requestEmailCode', { email, language: 'ar' });
  expect((await readLastMail(ports, email)).subject).toMatch(/^رمزك في حلقة: \d{6}$/);
});

test('only a bcrypt hash is stored, for ten minutes', async () => {
  await requestCode();
  const { expiresAt, ...stored } = (await getCodeRef().get()).data();
  expect(stored).toEqual({ codeHash: expect.stringMatching(/^\$2b\$10\$/), attemptCount: 0 });
  expect((expiresAt.toMillis() - Date.now()) / MINUTE_MS).toBeCloseTo(10, 0);
});

test('an expired code is refused', async () => {
  const code = await requestCode();
  await getCodeRef().update({ expiresAt: Timestamp.now() });
  await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'emailCodeExpired' });
});

test('a code works once, also when it is sent three times concurrently', async () => {
  const results = await redeemConcurrently(await requestCode(), 3);
  expect(results.sort()).toEqual(['accepted', 'emailCodeExpired', 'emailCodeExpired']);
});

test('the right code works after four failures', async () => {
  const code = await requestCode();
  await redeemConcurrently(createWrongCode(code), 4);
  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});

test('of twenty concurrent wrong codes five are compared, and the code is then void', async () => {
  const code = await requestCode();
  const results = await redeemConcurrently(createWrongCode(code), 20);
  expect(results.filter(reason => reason === 'emailCodeWrong')).toHaveLength(5);
  await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'emailCodeExpired' });
});

test('a new code has five attempts again', async () => {
  await requestCode();
  await getCodeRef().update({ attemptCount: 5 });
  await setPreviousRequests(1, 2 * MINUTE_MS);
  await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token');
});

test.each([
  ['emailCodeMinuteLimit', 1, 0],
  ['emailCodeHourLimit', 5, 30 * MINUTE_MS],
  ['emailCodeDayLimit', 10, 120 * MINUTE_MS],
])('a request is refused with %s, and no mail is sent', async (reason, count, ageMs) => {
  await setPreviousRequests(count, ageMs);
  await expect(requestCode()).rejects.toMatchObject({ reason });
  expect(await readLastMail(ports, email)).toBeNull();
});

test.each([
  [60, 0],
  [200, 120 * MINUTE_MS],
])('a network gets %i codes in its window, for any addresses', async (count, ageMs) => {
  const networkId = randomUUID();
  const eventTimes = Array(count).fill(Date.now() - ageMs);
  await collections.rateLimits().doc(`emailCodeNetwork_${networkId}`).set({ eventTimes });
  await expect(sendEmailCode(email, 'en', networkId)).rejects.toMatchObject({
    reason: 'emailCodeNetworkLimit',
  });
  expect((await getCodeRef().get()).exists).toBe(false);
});

test('a request counts for the network that the front end names', async () => {
  const address = `2001:db8:${randomUUID().slice(9, 18).replace('-', ':')}::1`;
  await callFunction('requestEmailCode', { email }, { 'X-Forwarded-For': address });
  const counters = collections.rateLimits().where('subjectId', '==', getNetworkId(address));
  expect(await readAll(counters)).toMatchObject([{ eventTimes: [expect.any(Number)] }]);
});

test('the mailed code stays valid when the request is repeated after a lost response', async () => {
  const code = await requestCode();
  await expect(requestCode()).rejects.toMatchObject({ reason: 'emailCodeMinuteLimit' });
  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});

test('after a lost verification response, a new code signs in to the same account', async () => {
  await verifyCode(await requestCode());
  const { uid } = await auth.getUserByEmail(email);
  await setPreviousRequests(1, 2 * MINUTE_MS);
  await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token');
  expect((await auth.getUserByEmail(email)).uid).toBe(uid);
});

test('the answers are the same for an address with an account and one without', async () => {
  const listAnswers = async address => {
    const answer = await callFunction('requestEmailCode', { email: address });
    const code = createWrongCode(await readEmailCode(address));
    return [answer, await callFunction('verifyEmailCode', { email: address, code }).catch(String)];
  };
  expect(await listAnswers((await createTestUser()).email)).toEqual(await listAnswers(email));
});

test('the password of an unverified account stops working', async () => {
  const user = await createTestUser({ email });
  expect(await verifyCode(await requestCode())).toMatchObject({ isPasswordRevoked: true });
  expect(await auth.getUser(user.userId)).toMatchObject({ email, emailVerified: true });
  await expect(signInClient(user)).rejects.toMatchObject({ reason: 'wrongCredentials' });
});

test('the password of a verified account keeps working', async () => {
  const user = await createTestUser({ email });
  await auth.updateUser(user.userId, { emailVerified: true });
  expect(await verifyCode(await requestCode())).toMatchObject({ isPasswordRevoked: false });
  await expect(signInClient(user)).resolves.toBeDefined();
});

test('a disabled account gets no token', async () => {
  await auth.createUser({ email, disabled: true });
  await expect(verifyCode(await requestCode())).rejects.toMatchObject({
    reason: 'accountDisabled',
  });
});

test.each([
  ['requestEmailCode', null, 'invalidInput'],
  ['requestEmailCode', { email: 'a@example.com,b@example.com' }, 'emailInvalid'],
  ['requestEmailCode', { email: `${'a'.repeat(100_000)}@example.com` }, 'emailInvalid'],
  ['verifyEmailCode', { email: 'a@example.com', code: '1'.repeat(100_000) }, 'emailCodeFormat'],
  ['verifyEmailCode', { email: 'a@example.com', code: '123456' }, 'emailCodeExpired'],
])('%s refuses bad input (case %#)', async (name, input, reason) => {
  await expect(callFunction(name, input)).rejects.toMatchObject({ reason });
});
