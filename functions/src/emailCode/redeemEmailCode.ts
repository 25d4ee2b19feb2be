import { compare } from 'bcryptjs';
import { AppError } from '../../../src/features/errors/AppError';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { getAddressId } from './emailCodeDocument';

const MAX_ATTEMPT_COUNT = 5;

/** Resolves if `code` is the valid code of `email`, and makes that code void. */
export async function redeemEmailCode(email: string, code: string): Promise<void> {
  const codeRef = collections.emailCodes().doc(getAddressId(email));

  // The attempt is counted before the comparison, so concurrent guesses cannot pass the limit.
  const codeHash = await commitWithRetry(async batch => {
    const [stored] = await readDocuments(codeRef);
    if (
      !stored ||
      stored.data.attemptCount >= MAX_ATTEMPT_COUNT ||
      stored.data.expiresAt.toMillis() <= Date.now()
    ) {
      throw new AppError('emailCodeExpired');
    }
    batch.update(codeRef, { attemptCount: stored.data.attemptCount + 1 }, stored.precondition);
    return stored.data.codeHash;
  });

  if (!(await compare(code, codeHash))) throw new AppError('emailCodeWrong');

  await commitWithRetry(async batch => {
    const [stored] = await readDocuments(codeRef);
    if (stored?.data.codeHash !== codeHash) throw new AppError('emailCodeExpired');
    batch.delete(codeRef, stored.precondition);
  });
}
