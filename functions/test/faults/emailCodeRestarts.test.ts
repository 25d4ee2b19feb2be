import { deleteApp, getApps } from 'firebase/app';
import { readLastMail } from '../../../dev/emulators/mailbox';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { auth, collections, ports } from '../../../dev/testing/admin';
import { callInProcess } from '../../../dev/testing/callInProcess';
import { createTestUser, createUniqueEmail } from '../../../dev/testing/createTestUser';
import { readEmailCode } from '../../../dev/testing/readEmailCode';
import { signInClient } from '../../../dev/testing/signInClient';
import { EMAIL_CODE_INTERVAL_MS } from '../../../src/features/accounts/emailCode';
import { getAddressId } from '../../src/emailCode/emailCodeDocument';
import { requestEmailCode } from '../../src/emailCode/requestEmailCode';
import { runWithWriteLimit } from './runWithWriteLimit';

jest.mock('firebase-functions/logger');

beforeAll(() => {
  process.env.SMTP_URL = `smtp://${LOOPBACK_HOST}:${ports.smtp}`;
  process.env.SENDER_EMAIL = 'codes@example.com';
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

const requestCode = email => requestEmailCode.run({ data: { email }, rawRequest: new Headers() });

async function verifyLastCode(email) {
  return callInProcess(null, 'verifyEmailCode', { email, code: await readEmailCode(email) });
}

/** The callable converts a stopped mail to the reason 'unavailable'. */
function ignoreMailFailure(error) {
  if (error.details?.reason !== 'unavailable') throw error;
}

async function signInAfterInterval(email) {
  const counters = collections.rateLimits().where('subjectId', '==', getAddressId(email));
  for (const counter of (await counters.get()).docs) {
    const eventTimes = counter.get('eventTimes').map(time => time - EMAIL_CODE_INTERVAL_MS);
    await counter.ref.update({ eventTimes });
  }
  await requestCode(email);
  return verifyLastCode(email);
}

/** Runs `runScenario` without a write limit, then with each limit below the count that it returns. */
async function runWithEachWriteLimit(runScenario) {
  const writeCount = await runScenario(Infinity);
  expect(writeCount).toBeGreaterThan(1);
  await Promise.all(Array.from({ length: writeCount }, (_, limit) => runScenario(limit)));
}

const interruptRequest = (email, limit) =>
  runWithWriteLimit(() => requestCode(email).catch(ignoreMailFailure), limit);

async function interruptVerification(email, limit) {
  await requestCode(email);
  return runWithWriteLimit(() => verifyLastCode(email), limit);
}

test('requestEmailCode, stopped at any point, mails no code that it has not stored', () =>
  runWithEachWriteLimit(async limit => {
    const email = createUniqueEmail();
    const writeCount = await interruptRequest(email, limit);
    if (await readLastMail(ports, email)) {
      await expect(verifyLastCode(email)).resolves.toHaveProperty('token');
    }
    return writeCount;
  }));

test('requestEmailCode, stopped at any point, mails a valid code a minute later', () =>
  runWithEachWriteLimit(async limit => {
    const email = createUniqueEmail();
    const writeCount = await interruptRequest(email, limit);
    await expect(signInAfterInterval(email)).resolves.toHaveProperty('token');
    return writeCount;
  }));

test('verifyEmailCode, stopped at any point, lets a new code create a verified account', () =>
  runWithEachWriteLimit(async limit => {
    const email = createUniqueEmail();
    const writeCount = await interruptVerification(email, limit);
    await expect(signInAfterInterval(email)).resolves.toMatchObject({ isPasswordRevoked: false });
    expect((await auth.getUserByEmail(email)).emailVerified).toBe(true);
    return writeCount;
  }));

test('verifyEmailCode, stopped at any point, lets a new code revoke an unverified password', () =>
  runWithEachWriteLimit(async limit => {
    const user = await createTestUser();
    const writeCount = await interruptVerification(user.email, limit);
    await signInAfterInterval(user.email);
    await expect(signInClient(user)).rejects.toMatchObject({ reason: 'wrongCredentials' });
    return writeCount;
  }));
