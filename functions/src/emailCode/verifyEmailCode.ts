import { randomBytes } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import {
  verifyEmailCodeSchema,
  type VerifiedEmailCode,
} from '../../../src/features/accounts/emailCode';
import { AppError } from '../../../src/features/errors/AppError';
import { createPublicCallable } from '../callables/createCallable';
import { redeemEmailCode } from './redeemEmailCode';

/**
 * Whoever set the password of an unverified account may not own its address. The password is
 * overwritten, because unlinking the provider would also clear the address.
 */
async function revokePassword(userId: string): Promise<void> {
  // The suffix satisfies any password policy's character classes.
  const password = `${randomBytes(32).toString('base64url')}aA1!`;
  await getAuth().revokeRefreshTokens(userId);
  await getAuth().updateUser(userId, { password, emailVerified: true });
}

/** Signs the owner of `email` in, and creates their account if there is none. */
export const verifyEmailCode = createPublicCallable(
  verifyEmailCodeSchema,
  async ({ email, code }): Promise<VerifiedEmailCode> => {
    await redeemEmailCode(email, code);
    const auth = getAuth();
    const [existingAccount] = (await auth.getUsers([{ email }])).users;
    const account = existingAccount ?? (await auth.createUser({ email, emailVerified: true }));
    if (account.disabled) throw new AppError('accountDisabled');

    const isPasswordRevoked = !account.emailVerified;
    if (isPasswordRevoked) await revokePassword(account.uid);
    return { token: await auth.createCustomToken(account.uid), isPasswordRevoked };
  },
);
