import { randomInt } from 'node:crypto';
import { hash } from 'bcryptjs';
import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { createTransport } from 'nodemailer';
import {
  EMAIL_CODE_INTERVAL_MS,
  EMAIL_CODE_LENGTH,
} from '../../../src/features/accounts/emailCode';
import type { Language } from '../../../src/features/accounts/profile';
import { AppError } from '../../../src/features/errors/AppError';
import { commitWithRetry, HIGH_CONTENTION } from '../database/commitWithRetry';
import { collections } from '../database/references';
import { checkRateLimit, DAY_MS, type RateLimit } from '../limits/rateLimit';
import { senderEmail, smtpUrl } from '../settings';
import { composeCodeMail } from './codeMail';
import { getAddressId } from './emailCodeDocument';

const CODE_LIFETIME_MS = 10 * 60_000;
const BCRYPT_COST = 10;

// The longest window comes first, so that a refusal names the longest wait.
const ADDRESS_LIMIT: RateLimit = {
  name: 'emailCode',
  windows: [
    { durationMs: DAY_MS, maxCount: 10, reason: 'emailCodeDayLimit' },
    { durationMs: DAY_MS / 24, maxCount: 5, reason: 'emailCodeHourLimit' },
    { durationMs: EMAIL_CODE_INTERVAL_MS, maxCount: 1, reason: 'emailCodeMinuteLimit' },
  ],
};

// High enough for a congregation that signs up on one Wi-Fi network.
const NETWORK_LIMIT: RateLimit = {
  name: 'emailCodeNetwork',
  windows: [
    { durationMs: DAY_MS, maxCount: 200, reason: 'emailCodeNetworkLimit' },
    { durationMs: DAY_MS / 24, maxCount: 60, reason: 'emailCodeNetworkLimit' },
  ],
};

/** Replaces the code of `email` and mails it. It never looks up an account, so it reveals none. */
export async function sendEmailCode(
  email: string,
  language: Language,
  networkId: string | null,
): Promise<void> {
  const addressId = getAddressId(email);
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const codeHash = await hash(code, BCRYPT_COST);

  await commitWithRetry(async batch => {
    const stageAddressEvent = await checkRateLimit(ADDRESS_LIMIT, addressId);
    stageAddressEvent(batch);
    if (networkId) {
      const stageNetworkEvent = await checkRateLimit(NETWORK_LIMIT, networkId);
      stageNetworkEvent(batch);
    }
    batch.set(collections.emailCodes().doc(addressId), {
      codeHash,
      attemptCount: 0,
      expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MS),
    });
  }, HIGH_CONTENTION);

  try {
    await createTransport(smtpUrl.value()).sendMail({
      from: { name: 'Halqa', address: senderEmail.value() },
      to: email,
      ...composeCodeMail(code, language),
    });
  } catch (error) {
    logger.error('Sending an e-mail code through SMTP_URL failed.', error);
    throw new AppError('unavailable', { cause: error });
  }
}
