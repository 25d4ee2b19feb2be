import { createHash } from 'node:crypto';
import type { Timestamp } from 'firebase-admin/firestore';

/** The document `emailCodes/{addressId}`: the latest code of one address. */
export type EmailCodeDocument = {
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
};

/** Identifies `email` in `emailCodes` and `rateLimits`, so that neither holds an address. */
export function getAddressId(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}
